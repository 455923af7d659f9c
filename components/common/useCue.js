import { useCallback } from 'react';
import { useServices } from '../../contexts/ServicesContext';
import { usePreferences } from '../../stores/recordHooks';

/**
 * Returns `playCue(cue)`, which plays the haptic and the tone that the user's settings allow.
 * `cue` is "inhale", "hold", "exhale", "step" or "success".
 */
export function useCue() {
  const services = useServices();
  const { sound, haptics } = usePreferences();
  return useCallback(
    (cue) => {
      if (haptics) services.haptics.playHaptic(cue);
      if (sound) services.tones.playTone(cue);
    },
    [services, sound, haptics],
  );
}
