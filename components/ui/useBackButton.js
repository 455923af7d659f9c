import { useIsFocused } from '@react-navigation/native';
import { use, useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';
import { ScreenVisibilityContext } from './SheetHost';

/** Calls `onPress` in place of the Android back button's default while the screen is in view. */
export function useBackButton(onPress) {
  const isFocused = useIsFocused();
  const isActive = use(ScreenVisibilityContext) && isFocused;
  const handlePress = useEffectEvent(onPress);

  useEffect(() => {
    if (!isActive || Platform.OS !== 'android') return undefined;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      handlePress();
      return true;
    });
    return () => subscription.remove();
  }, [isActive]);
}
