import { View } from 'react-native';
import { LANDSCAPE_PALETTES, RADIUS, SPACING, Sphere, useStyles } from '../ui';
import { PreviewText, SkyGradient } from './previewParts';

export function WatchPreview({ isRound }) {
  const styles = useStyles(buildStyles);
  return (
    <View style={styles.strap}>
      <View style={[styles.watchCase, isRound && styles.roundCase]}>
        <View style={styles.crown} />
        <View style={[styles.display, isRound && styles.roundDisplay]}>
          <SkyGradient />
          <View style={styles.ring}>
            <Sphere size={58} />
          </View>
          <PreviewText variant="heading" textKey="preview.watchCue" />
        </View>
      </View>
    </View>
  );
}

const buildStyles = (colors) => ({
  strap: {
    flex: 1,
    width: 96,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: LANDSCAPE_PALETTES.shore.layers[0],
  },
  watchCase: {
    width: 160,
    height: 188,
    padding: 9,
    borderRadius: 46,
    backgroundColor: colors.background,
  },
  roundCase: { width: 188, borderRadius: RADIUS.full },
  crown: {
    position: 'absolute',
    top: 78,
    right: -7,
    width: 14,
    height: 32,
    borderRadius: 5,
    backgroundColor: colors.background,
  },
  display: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    borderRadius: 37,
    overflow: 'hidden',
  },
  roundDisplay: { borderRadius: RADIUS.full },
  ring: {
    padding: SPACING.md,
    borderRadius: RADIUS.full,
    borderWidth: 2,
    borderColor: colors.accent,
    backgroundColor: colors.surface,
  },
});
