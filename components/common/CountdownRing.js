import { useDeferredValue } from 'react';
import { StyleSheet, View } from 'react-native';
import { CountdownCircleTimer } from 'react-native-countdown-circle-timer';
import { useAppearance } from '../ui';

/** A ring around `children` that fills as `countdown`, a result of useTimer, runs. */
export function CountdownRing({ countdown, size, children }) {
  const { colors } = useAppearance();
  const { durationSec, remainingSec } = countdown;
  // The deferred value lets the exercise render before the ring's library loads.
  const isRingShown = useDeferredValue(true, false);
  return (
    <View aria-hidden style={{ width: size, height: size }}>
      {/* The library's own clock stops while the phone is locked, so it only draws the given time. */}
      {isRingShown && (
        <CountdownCircleTimer
          key={`${durationSec}-${remainingSec}`}
          isGrowing
          rotation="counterclockwise"
          duration={durationSec}
          initialRemainingTime={remainingSec}
          // The native Svg truncates a fractional size, which would clip the ring.
          size={Math.round(size)}
          strokeWidth={3}
          trailStrokeWidth={1.5}
          colors={colors.accent}
          trailColor={colors.border}
        />
      )}
      <View style={styles.content}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  content: { position: 'absolute', inset: 0, alignItems: 'center', justifyContent: 'center' },
});
