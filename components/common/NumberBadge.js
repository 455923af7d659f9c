import { View } from 'react-native';
import { RADIUS, SPACING, Text, useStyles } from '../ui';

export function NumberBadge({ number }) {
  const styles = useStyles(buildStyles);
  return (
    <View style={styles.badge}>
      <Text variant="captionStrong" color="accentText" isCentered>
        {number}
      </Text>
    </View>
  );
}

const buildStyles = (colors) => ({
  badge: {
    minWidth: 26,
    padding: SPACING.xs,
    borderRadius: RADIUS.full,
    backgroundColor: colors.accentSurface,
  },
});
