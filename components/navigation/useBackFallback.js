import { useNavigation } from '@react-navigation/native';
import { useEffectEvent, useLayoutEffect } from 'react';
import { BackHandler, Platform } from 'react-native';
import { useGoBack } from '../ui';

const ROOT_ROUTE_NAMES = ['Tabs', 'Welcome'];

/** Makes the Android back button lead into the app from a screen that has no route below it. */
export function useBackFallback() {
  const navigation = useNavigation();
  const goBack = useGoBack();

  const handlePress = useEffectEvent(() => {
    if (ROOT_ROUTE_NAMES.includes(navigation.getRootState().routes[0].name)) return false;
    goBack();
    return true;
  });

  // The newest handler runs first. A layout effect registers this one before every other.
  useLayoutEffect(() => {
    if (Platform.OS !== 'android') return undefined;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => handlePress());
    return () => subscription.remove();
  }, []);
}
