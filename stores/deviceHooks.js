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

/** Returns `subscribe(listener)` for each minute boundary and each change of app state. */
function useClockSubscription() {
  const { appState, clock } = useServices();
  return useCallback(
    (listener) => {
      let timeoutId;
      function scheduleTick() {
        const delayMs = MINUTE_MS - (Date.parse(clock.getNow()) % MINUTE_MS);
        timeoutId = setTimeout(() => {
          scheduleTick();
          listener();
        }, delayMs);
      }
      scheduleTick();
      const unsubscribe = appState.subscribe(listener);
      return () => {
        clearTimeout(timeoutId);
        unsubscribe();
      };
    },
    [appState, clock],
  );
}

/** Returns the current instant, refreshed on each minute boundary and on return to the foreground. */
export function useNow() {
  const { clock } = useServices();
  const subscribe = useClockSubscription();
  const [now, setNow] = useState(clock.getNow);
  useEffect(() => subscribe(() => setNow(clock.getNow())), [subscribe, clock]);
  return now;
}

/** Returns today's `YYYY-MM-DD` date, and renders again only when that changes. */
export function useLocalDate() {
  const { clock } = useServices();
  return useSyncExternalStore(useClockSubscription(), () => getLocalDate(clock.getNow()));
}

/** Returns `showToast(message)`, which briefly confirms an action. */
export function useToast() {
  const { toastStore } = useStores().device;
  return useCallback((message) => toastStore.setState({ toast: { message } }), [toastStore]);
}
