import * as Haptics from 'expo-haptics';
import { runOptionalEffect } from './optionalEffect';

// The breath phases differ in rhythm and strength, so that they can be told apart with eyes closed.
const HAPTIC_EFFECTS = {
  inhale: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
  hold: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light),
  exhale: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Heavy),
  step: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Soft),
  success: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
};

export function createHapticsService() {
  return { playHaptic: (cue) => runOptionalEffect(HAPTIC_EFFECTS[cue]) };
}
