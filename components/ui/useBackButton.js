import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';

/** Calls `onPress` in place of the Android back button's default while the screen has focus. */
export function useBackButton(onPress) {
  const isFocused = useIsFocused();
  const handlePress = useEffectEvent(onPress);

  useEffect(() => {
    if (!isFocused || Platform.OS !== 'android') return undefined;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      handlePress();
      return true;
    });
    return () => subscription.remove();
  }, [isFocused]);
}
