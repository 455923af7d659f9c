import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import * as SplashScreen from 'expo-splash-screen';
import { Appearance } from 'react-native';
import { runOptionalEffect } from './optionalEffect';

export function createDisplayService() {
  SplashScreen.preventAutoHideAsync();
  return {
    hideSplashScreen: () => SplashScreen.hide(),

    /** Applies "system", "light" or "dark" to native views, such as the share sheet. */
    setColorScheme: (scheme) =>
      Appearance.setColorScheme(scheme === 'system' ? 'unspecified' : scheme),

    acquireWakeLock: (tag) => runOptionalEffect(() => activateKeepAwakeAsync(tag)),
    releaseWakeLock: (tag) => runOptionalEffect(() => deactivateKeepAwake(tag)),
  };
}
