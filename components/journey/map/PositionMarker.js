import { useIsFocused } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';
import { RADIUS, Text, useStyles } from '../../ui';

const FRAME_SIZE = 100;
const LABEL_HEIGHT = 22;
const DOT_SIZE = 14;
const PULSE_ANIMATION = {
  animationName: { to: { transform: [{ scale: 1.25 }], opacity: 0.4 } },
  animationDuration: 2400,
  animationDirection: 'alternate',
  animationIterationCount: 'infinite',
  animationTimingFunction: 'ease-in-out',
};

/** The user's position. With `isOnNode` it surrounds that node and has no dot of its own. */
export function PositionMarker({ x, y, labelSide, isOnNode }) {
  const { t } = useTranslation('journey');
  const styles = useStyles(buildStyles);
  const isFocused = useIsFocused();
  const isPulsing = !useReducedMotion() && isFocused;
  const haloSize = isOnNode ? 50 : 30;
  const labelDistance = (haloSize + LABEL_HEIGHT) / 2 + 2;
  const labelOffset = labelSide === 'above' ? -labelDistance : labelDistance;

  return (
    <View aria-hidden style={[styles.frame, { left: x - FRAME_SIZE / 2, top: y - FRAME_SIZE / 2 }]}>
      <Animated.View
        style={[styles.halo, { width: haloSize, height: haloSize }, isPulsing && PULSE_ANIMATION]}
      />
      {!isOnNode && <View style={styles.dot} />}
      <View style={[styles.label, { transform: [{ translateY: labelOffset }] }]}>
        <View style={[styles.pointer, labelSide === 'above' ? { bottom: -3 } : { top: -3 }]} />
        <Text variant="captionStrong" color="onPrimary" maxFontSizeMultiplier={1}>
          {t('map.you')}
        </Text>
      </View>
    </View>
  );
}

const buildStyles = (colors) => ({
  frame: {
    position: 'absolute',
    width: FRAME_SIZE,
    height: FRAME_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
  halo: { position: 'absolute', borderRadius: RADIUS.full, backgroundColor: colors.border },
  dot: {
    width: DOT_SIZE,
    height: DOT_SIZE,
    borderRadius: RADIUS.full,
    backgroundColor: colors.primary,
  },
  label: {
    position: 'absolute',
    height: LABEL_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 9,
    borderRadius: RADIUS.full,
    backgroundColor: colors.primary,
  },
  pointer: {
    position: 'absolute',
    width: 8,
    height: 8,
    backgroundColor: colors.primary,
    transform: [{ rotate: '45deg' }],
  },
});
