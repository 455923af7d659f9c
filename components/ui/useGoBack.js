import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { useProfile } from '../../stores/recordHooks';

export function useRootRouteName() {
  return useProfile().onboardingCompletedAt ? 'Tabs' : 'Welcome';
}

/** Returns a function that leaves the screen. A screen that a link opened has no route below it. */
export function useGoBack() {
  const navigation = useNavigation();
  const rootRouteName = useRootRouteName();
  return useCallback(() => {
    if (navigation.canGoBack()) navigation.goBack();
    else navigation.reset({ routes: [{ name: rootRouteName }] });
  }, [navigation, rootRouteName]);
}
