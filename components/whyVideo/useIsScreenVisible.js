import { useIsFocused } from '@react-navigation/native';
import { useIsAppActive, useIsAppLocked } from '../../stores/deviceHooks';

/** Returns false while another screen, another app or the app lock covers the calling screen. */
export function useIsScreenVisible() {
  const isFocused = useIsFocused();
  const isAppActive = useIsAppActive();
  const isAppLocked = useIsAppLocked();
  return isFocused && isAppActive && !isAppLocked;
}
