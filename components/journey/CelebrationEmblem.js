import { StyleSheet, View } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';
import Svg, { Circle, G, Path } from 'react-native-svg';
import { Sphere, useAppearance } from '../ui';

const SIZE = 132;
const RAY_COUNT = 24;
const ENTRANCE_ANIMATION = {
  animationName: {
    from: { opacity: 0, transform: [{ scale: 0.5 }, { rotate: '-30deg' }] },
    to: { opacity: 1, transform: [{ scale: 1 }, { rotate: '0deg' }] },
  },
  animationDuration: 1100,
  animationTimingFunction: 'ease-out',
};

function Rays() {
  const { colors } = useAppearance();
  return (
    <Svg width={SIZE} height={SIZE} viewBox="-66 -66 132 132">
      <Circle r={44} fill={colors.accent} opacity={0.2} />
      <G stroke={colors.accent} strokeWidth={2} strokeLinecap="round">
        {Array.from({ length: RAY_COUNT }, (_, index) => (
          <Path
            key={index}
            d={index % 2 === 0 ? 'M0 51v12' : 'M0 53v2'}
            transform={`rotate(${(360 * index) / RAY_COUNT})`}
          />
        ))}
      </G>
    </Svg>
  );
}

/** A lit disc with rays that open once. `children` are drawn at its centre. */
export function CelebrationEmblem({ children }) {
  const isMotionReduced = useReducedMotion();
  return (
    <View aria-hidden style={styles.emblem}>
      <Animated.View style={[styles.layer, !isMotionReduced && ENTRANCE_ANIMATION]}>
        <Rays />
      </Animated.View>
      <View style={styles.layer}>
        <Sphere size={74} />
      </View>
      <View style={styles.layer}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  emblem: { width: SIZE, height: SIZE, alignSelf: 'center' },
  layer: { position: 'absolute', inset: 0, alignItems: 'center', justifyContent: 'center' },
});
