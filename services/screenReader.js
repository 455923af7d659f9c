import { AccessibilityInfo } from 'react-native';

export function createScreenReaderService() {
  return {
    // Without `queue`, each breathing cue would cut off the control that VoiceOver is reading.
    announceText: (text) =>
      AccessibilityInfo.announceForAccessibilityWithOptions(text, { queue: true }),

    /** Moves the screen reader's focus to a host `element`, which is null once it has unmounted. */
    focusElement(element) {
      if (element) AccessibilityInfo.sendAccessibilityEvent(element, 'focus');
    },
  };
}
