import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';
import { allowScreenCaptureAsync, preventScreenCaptureAsync } from 'expo-screen-capture';
import { Platform } from 'react-native';
import { runOptionalEffect } from './optionalEffect';

const CANCELLATION_ERRORS = ['user_cancel', 'system_cancel', 'app_cancel'];

export function createAppLockService() {
  return {
    /**
     * Shows the system's biometric or passcode prompt. Resolves to "authenticated", "cancelled",
     * "failed", or "not_enrolled" when the phone has no passcode.
     */
    async authenticateUser({ promptMessage }) {
      try {
        const securityLevel = await getEnrolledLevelAsync();
        if (securityLevel === SecurityLevel.NONE) return 'not_enrolled';

        const { success, error } = await authenticateAsync({ promptMessage });
        if (success) return 'authenticated';
        return CANCELLATION_ERRORS.includes(error) ? 'cancelled' : 'failed';
      } catch {
        // Android rejects when its activity is destroyed during the prompt.
        return 'failed';
      }
    },

    /** Android captures its app switcher thumbnail before JavaScript can cover the screen. */
    async setWindowSecure(isSecure) {
      if (Platform.OS !== 'android') return;
      await runOptionalEffect(isSecure ? preventScreenCaptureAsync : allowScreenCaptureAsync);
    },
  };
}
