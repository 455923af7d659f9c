import { useEffect, useEffectEvent } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  cancelAnimation,
  Easing,
  ReduceMotion,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { Icon, RADIUS, Sphere, Text, useAppearance } from '../ui';
import { CountdownRing } from './CountdownRing';

const TARGET_EXPANSIONS = { inhale: 1, hold: 1, exhale: 0, natural: 0.4 };

export function BreathingCircle({ phase, countdown, size }) {
  const { colors } = useAppearance();
  const isMotionReduced = useReducedMotion();
  const expansion = useSharedValue(0);
  const phaseRemainingSec = phase.startSec + phase.durationSec - countdown.elapsedSec;

  const animateToPhaseEnd = useEffectEvent(() => {
    // With reduced motion this value drives a fade, which must still run.
    const config = {
      duration: phaseRemainingSec * 1000,
      easing: Easing.inOut(Easing.sin),
      reduceMotion: ReduceMotion.Never,
    };
    expansion.set(withTiming(TARGET_EXPANSIONS[phase.name], config));
  });
  useEffect(() => {
    if (countdown.isPlaying) animateToPhaseEnd();
    return () => cancelAnimation(expansion);
  }, [countdown.isPlaying, phase.name, phase.startSec, expansion]);

  const animatedStyle = useAnimatedStyle(() =>
    isMotionReduced
      ? { opacity: 0.2 + 0.8 * expansion.get() }
      : { transform: [{ scale: 0.66 + 0.34 * expansion.get() }] },
  );
  const sphere = <Sphere size={size * 0.64} />;

  const countStyle = { fontSize: size * 0.24, lineHeight: size * 0.3, paddingTop: size * 0.03 };
  return (
    <CountdownRing countdown={countdown} size={size}>
      <Animated.View
        style={[styles.layer, styles.outerHalo, { backgroundColor: colors.surface }, animatedStyle]}
      >
        <View style={[styles.layer, styles.innerHalo, { backgroundColor: colors.surface }]}>
          {!isMotionReduced && sphere}
        </View>
      </Animated.View>
      {isMotionReduced && <View style={styles.layer}>{sphere}</View>}
      {phase.name === 'natural' ? (
        <Icon name="wind" size={size * 0.16} color="onPrimary" />
      ) : (
        <Text variant="display" color="onPrimary" allowFontScaling={false} style={countStyle}>
          {phaseRemainingSec}
        </Text>
      )}
    </CountdownRing>
  );
}

const styles = StyleSheet.create({
  layer: {
    position: 'absolute',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.full,
  },
  outerHalo: { inset: '5%' },
  innerHalo: { inset: '7%' },
});
