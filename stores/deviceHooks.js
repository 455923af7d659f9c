import { getLocalDate, MINUTE_MS } from '@leeward/domain/localDate';
import { useCallback, useEffect, useState, useSyncExternalStore } from 'react';
import { useStore } from 'zustand';
import { useServices } from '../contexts/ServicesContext';
import { useStores } from '../contexts/StoresContext';

export function useIsOffline() {
  const { network } = useServices();
  return useSyncExternalStore(network.subscribe, network.isOffline);
}

export function useIsAppActive() {
  const { appState } = useServices();
  return useSyncExternalStore(appState.subscribe, appState.getStatus) === 'active';
}

export function useIsAppLocked() {
  return useStore(useStores().device.appLockStore, (state) => state.isLocked);
}

/** Returns the current instant, refreshed on each minute boundary and on return to the foreground. */
export function useNow() {
  const { appState, clock } = useServices();
  const [now, setNow] = useState(clock.getNow);

  useEffect(() => {
    const refreshNow = () => setNow(clock.getNow());
    const timeoutId = setTimeout(refreshNow, MINUTE_MS - (Date.parse(now) % MINUTE_MS));
    const unsubscribe = appState.subscribe(refreshNow);
    return () => {
      clearTimeout(timeoutId);
      unsubscribe();
    };
  }, [appState, clock, now]);

  return now;
}

/** Returns today's `YYYY-MM-DD` date, which rolls over at local midnight. */
export function useLocalDate() {
  return getLocalDate(useNow());
}

/** Returns `showToast(message)`, which briefly confirms an action. */
export function useToast() {
  const { toastStore } = useStores().device;
  return useCallback((message) => toastStore.setState({ toast: { message } }), [toastStore]);
}
