import {
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
} from 'expo-haptics';
import { runOptionalEffect } from './optionalEffect';

// The breath phases differ in rhythm and strength, so that they can be told apart with eyes closed.
const HAPTIC_EFFECTS = {
  inhale: () => notificationAsync(NotificationFeedbackType.Success),
  hold: () => impactAsync(ImpactFeedbackStyle.Light),
  exhale: () => impactAsync(ImpactFeedbackStyle.Heavy),
  step: () => impactAsync(ImpactFeedbackStyle.Soft),
  success: () => notificationAsync(NotificationFeedbackType.Success),
};

export function createHapticsService() {
  return { playHaptic: (cue) => runOptionalEffect(HAPTIC_EFFECTS[cue]) };
}
