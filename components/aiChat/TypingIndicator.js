import { useTranslation } from 'react-i18next';
import Animated, { useReducedMotion } from 'react-native-reanimated';
import { RADIUS, Row, SPACING, useStyles } from '../ui';

const DOT_DELAYS_MS = [0, 200, 400];
const PULSE_ANIMATION = {
  animationName: { '0%': { opacity: 0.3 }, '40%': { opacity: 1 }, '100%': { opacity: 0.3 } },
  animationDuration: 1400,
  animationIterationCount: 'infinite',
};

export function TypingIndicator() {
  const { t } = useTranslation('aiChat');
  const styles = useStyles(buildStyles);
  const isMotionReduced = useReducedMotion();
  return (
    <Row accessible role="progressbar" aria-label={t('typing')} style={styles.bubble}>
      {DOT_DELAYS_MS.map((animationDelay) => (
        <Animated.View
          key={animationDelay}
          style={[styles.dot, !isMotionReduced && { ...PULSE_ANIMATION, animationDelay }]}
        />
      ))}
    </Row>
  );
}

const buildStyles = (colors) => ({
  bubble: {
    alignSelf: 'flex-start',
    gap: 6,
    marginBottom: SPACING.xs,
    padding: 19,
    borderRadius: RADIUS.card,
    backgroundColor: colors.surface,
  },
  dot: { width: 8, height: 8, borderRadius: RADIUS.full, backgroundColor: colors.textSecondary },
});
