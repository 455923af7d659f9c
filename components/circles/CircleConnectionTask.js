import { useEffect } from 'react';
import { useStores } from '../../contexts/StoresContext';
import { useAccount } from '../../stores/account/useAccount';
import { useHasCircles } from '../../stores/circles/circleHooks';
import { useIsAppActive, useIsOffline } from '../../stores/deviceHooks';

export function CircleConnectionTask() {
  const { circleChatStore } = useStores();
  const { isSessionExpired } = useAccount();
  const hasCircles = useHasCircles();
  const isAppActive = useIsAppActive();
  const isOffline = useIsOffline();
  const shouldConnect = hasCircles && isAppActive && !isOffline && !isSessionExpired;

  useEffect(
    () => (shouldConnect ? circleChatStore.getState().startConnection() : undefined),
    [shouldConnect, circleChatStore],
  );
  return null;
}
