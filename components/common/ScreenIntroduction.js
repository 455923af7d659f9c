import { StyleSheet } from 'react-native';
import { Column, LineIllustration, SPACING, Text, useIsTallWindow } from '../ui';

/** The top of a screen. A short window leaves the drawing out, to keep room for a keyboard. */
export function ScreenIntroduction({ drawing, title, message }) {
  const isTall = useIsTallWindow();
  return (
    <Column gap="sm" style={styles.container}>
      {isTall && <LineIllustration drawing={drawing} size={88} style={styles.illustration} />}
      <Text variant="title" role="heading">
        {title}
      </Text>
      <Text color="textSecondary">{message}</Text>
    </Column>
  );
}

const styles = StyleSheet.create({
  container: { marginVertical: SPACING.sm },
  illustration: { marginBottom: SPACING.sm },
});
