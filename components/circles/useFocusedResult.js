import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';

/**
 * Calls `leaveScreen(result)` once `mutation` has succeeded and the screen has focus. Navigating any
 * sooner could close a Panic Flow that the user opened during the request.
 */
export function useFocusedResult(mutation, leaveScreen) {
  const isReady = useIsFocused() && mutation.isSuccess;
  const handleResult = useEffectEvent(() => leaveScreen(mutation.data));
  useEffect(() => {
    if (isReady) handleResult();
  }, [isReady]);
}
