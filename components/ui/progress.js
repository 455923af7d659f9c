import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useAppearance } from '../../contexts/AppearanceContext';
import { RADIUS } from './theme';
import { useStyles } from './useStyles';

/** `ratio` runs from 0 to 1, and `color` is a colour token. */
export function ProgressBar({ label, ratio, color = 'success' }) {
  const styles = useStyles(buildStyles);
  const { colors } = useAppearance();
  const percent = Math.round(Math.min(Math.max(ratio, 0), 1) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${percent}%`, backgroundColor: colors[color] }]} />
    </View>
  );
}

export function StepProgress({ stepIndex, stepCount }) {
  const { t } = useTranslation();
  const styles = useStyles(buildStyles);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('stepProgress', { number: stepIndex + 1, total: stepCount })}
      style={styles.steps}
    >
      {Array.from({ length: stepCount }, (_, index) => (
        <View key={index} style={[styles.step, index <= stepIndex && styles.reachedStep]} />
      ))}
    </View>
  );
}

const buildStyles = (colors) => ({
  track: { height: 6, borderRadius: RADIUS.full, backgroundColor: colors.surfaceSecondary },
  fill: { height: 6, borderRadius: RADIUS.full },
  steps: { flexDirection: 'row', gap: 6, paddingHorizontal: 4 },
  step: { flex: 1, height: 4, borderRadius: RADIUS.full, backgroundColor: colors.border },
  reachedStep: { backgroundColor: colors.accent },
});
