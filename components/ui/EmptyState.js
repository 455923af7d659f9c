import { StyleSheet } from 'react-native';
import { Column } from './layout';
import { LineIllustration } from './LineIllustration';
import { Text } from './Text';
import { SPACING } from './theme';
import { useIsTallWindow } from './useIsTallWindow';

/** An empty, locked, denied or failed state. `children` are its buttons. */
export function EmptyState({ drawing, title, message, children }) {
  const illustrationSize = useIsTallWindow() ? 132 : 72;
  return (
    <Column gap="xl" style={styles.container}>
      <LineIllustration drawing={drawing} size={illustrationSize} style={styles.illustration} />
      <Column gap="sm">
        <Text variant="title" role="heading" isCentered>
          {title}
        </Text>
        <Text color="textSecondary" isCentered>
          {message}
        </Text>
      </Column>
      {children && <Column gap="md">{children}</Column>}
    </Column>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, justifyContent: 'center', paddingVertical: SPACING.lg },
  illustration: { alignSelf: 'center' },
});
