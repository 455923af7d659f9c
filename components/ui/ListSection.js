import { Children } from 'react';
import { View } from 'react-native';
import { Text } from './Text';
import { SPACING } from './theme';
import { useStyles } from './useStyles';

export function Divider() {
  const styles = useStyles(buildStyles);
  return <View style={styles.divider} />;
}

export function Overline({ children, ...props }) {
  return (
    <Text variant="overline" color="accentText" {...props}>
      {children}
    </Text>
  );
}

/** Rows with a hairline between them, under an optional `title`. */
export function ListSection({ title, children }) {
  const styles = useStyles(buildStyles);
  return (
    <View>
      {title && (
        <Overline role="heading" style={styles.title}>
          {title}
        </Overline>
      )}
      {Children.toArray(children).map((child, index) => (
        <View key={child.key}>
          {index > 0 && <Divider />}
          {child}
        </View>
      ))}
    </View>
  );
}

const buildStyles = (colors) => ({
  divider: { height: 1, backgroundColor: colors.border },
  title: { marginTop: SPACING.sm, marginBottom: 2 },
});
