import { setStringAsync } from 'expo-clipboard';
import { Share } from 'react-native';

export function createSharingService() {
  return {
    /** Opens the system's share sheet. */
    shareText: (message) => Share.share({ message }),
    copyText: (text) => setStringAsync(text),
  };
}
