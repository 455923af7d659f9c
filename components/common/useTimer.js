import { SECOND_MS } from '@leeward/domain/localDate';
import { getTimerElapsedMs, isTimerPaused } from '@leeward/domain/timer';
import { useIsFocused } from '@react-navigation/native';
import { useCallback, useEffect, useEffectEvent, useSyncExternalStore } from 'react';
import { useServices } from '../../contexts/ServicesContext';
import { useIsAppActive } from '../../stores/deviceHooks';

/**
 * Renders once a second for a timer from domain/, and calls `onEnd` when its time is up.
 * `isPlaying` is false while the timer is paused or has ended, or the screen is out of view.
 */
export function useTimer(timer, onEnd) {
  const { clock } = useServices();
  const isFocused = useIsFocused();
  const isVisible = useIsAppActive() && isFocused;
  const isPaused = isTimerPaused(timer);

  const subscribeToTicks = useCallback(
    (onTick) => {
      let timeoutId;
      function scheduleTick() {
        const delayMs = SECOND_MS - (getTimerElapsedMs(timer, clock.getNow()) % SECOND_MS);
        timeoutId = setTimeout(() => {
          scheduleTick();
          onTick();
        }, delayMs);
      }
      if (isVisible && !isPaused) scheduleTick();
      return () => clearTimeout(timeoutId);
    },
    [clock, timer, isVisible, isPaused],
  );
  const elapsedSec = useSyncExternalStore(subscribeToTicks, () =>
    Math.floor(getTimerElapsedMs(timer, clock.getNow()) / SECOND_MS),
  );

  const durationSec = timer.durationMs / SECOND_MS;
  const hasEnded = elapsedSec >= durationSec;
  const handleEnd = useEffectEvent(onEnd);
  useEffect(() => {
    if (hasEnded && isVisible) handleEnd();
  }, [hasEnded, isVisible]);

  return {
    durationSec,
    elapsedSec,
    remainingSec: durationSec - elapsedSec,
    hasEnded,
    isPaused,
    isPlaying: isVisible && !isPaused && !hasEnded,
  };
}
