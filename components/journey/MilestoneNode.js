import { View } from 'react-native';
import { RADIUS, Text, useStyles } from '../ui';

const TEXT_COLORS = { reached: 'onPrimary', retained: 'accentText', upcoming: 'text' };

/** A numbered disc. `status` is "reached", "retained" or "upcoming". Its parent labels it. */
export function MilestoneNode({ threshold, status, size = 36, style }) {
  const styles = useStyles(buildStyles);
  return (
    <View aria-hidden style={[styles.node, styles[status], { width: size, height: size }, style]}>
      <Text variant="captionStrong" color={TEXT_COLORS[status]} maxFontSizeMultiplier={1}>
        {threshold}
      </Text>
    </View>
  );
}

const buildStyles = (colors) => ({
  node: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.full,
    backgroundColor: colors.background,
  },
  reached: { backgroundColor: colors.accentText },
  retained: { borderWidth: 2.5, borderColor: colors.accent },
  upcoming: { borderWidth: 1, borderColor: colors.border },
});
