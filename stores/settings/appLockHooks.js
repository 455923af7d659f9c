import { hasAppLockTimeoutExpired } from '@leeward/domain/appLock';
import { useEffect, useState } from 'react';
import { useServices } from '../../contexts/ServicesContext';
import { useStores } from '../../contexts/StoresContext';
import { useDeviceValue } from '../valueHooks';

/** `lastResult` is the latest result of `appLock.authenticateUser` in this component, or null. */
export function useAppLock() {
  const { appLock } = useServices();
  const { appLockStore } = useStores().device;
  const [isEnabled, setIsEnabled] = useDeviceValue('isAppLockEnabled', false);
  const [lastResult, setLastResult] = useState(null);

  async function unlockApp(promptMessage) {
    const result = await appLock.authenticateUser({ promptMessage });
    setLastResult(result);
    // Only someone who knows the passcode can remove it, and without one nobody could ever unlock.
    if (result === 'not_enrolled') setIsEnabled(false);
    if (result === 'authenticated' || result === 'not_enrolled') {
      // Android's passcode screen backgrounds the app. That time must not lock it again.
      appLockStore.setState({ isLocked: false, backgroundedAt: null });
    }
    return result;
  }

  async function toggleAppLock(promptMessage) {
    const result = await unlockApp(promptMessage);
    if (result === 'authenticated') setIsEnabled(!isEnabled);
  }

  return { isEnabled, lastResult, unlockApp, toggleAppLock };
}

/** Locks the app when it returns from the background after APP_LOCK_TIMEOUT_SEC. */
export function useAppLockTimeout() {
  const { appState, clock } = useServices();
  const { appLockStore } = useStores().device;

  useEffect(() => {
    function handleStatusChange() {
      const status = appState.getStatus();
      const now = clock.getNow();
      const { isLocked, backgroundedAt } = appLockStore.getState();
      if (status === 'background' && !backgroundedAt) {
        appLockStore.setState({ backgroundedAt: now });
      } else if (status === 'active' && backgroundedAt) {
        appLockStore.setState({
          isLocked: isLocked || hasAppLockTimeoutExpired({ backgroundedAt, now }),
          backgroundedAt: null,
        });
      }
    }
    handleStatusChange();
    return appState.subscribe(handleStatusChange);
  }, [appState, clock, appLockStore]);
}
