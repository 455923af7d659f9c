import { createStore } from 'zustand';
import { DEVICE_NAMESPACE } from './namespacedStorage';
import { createPersistenceStore } from './persistenceStore';
import { createValueStore } from './valueStore';

/** Loads the state of this installation, which outlives any account. */
export async function loadDevice(services) {
  const persistenceStore = createPersistenceStore({ services, namespace: DEVICE_NAMESPACE });
  const valueStore = createValueStore({ persistenceStore });
  await valueStore.getState().loadValues();

  const isNewInstallation = !valueStore.getState().values.deviceId;
  if (isNewInstallation) valueStore.getState().setValue('deviceId', services.random.createUuid());
  const { deviceId, isAppLockEnabled = false } = valueStore.getState().values;

  return {
    deviceId,
    isNewInstallation,
    persistenceStore,
    valueStore,
    appLockStore: createStore(() => ({ isLocked: isAppLockEnabled })),
    toastStore: createStore(() => ({ toast: null })),
  };
}
