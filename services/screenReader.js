import { AccessibilityInfo } from 'react-native';

export function createScreenReaderService() {
  return {
    isEnabled: () => AccessibilityInfo.isScreenReaderEnabled(),
    announceText: (text) => AccessibilityInfo.announceForAccessibility(text),
  };
}
