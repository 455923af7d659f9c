import { createStore } from 'zustand';
import { createStores } from './createStores';
import { loadDevice } from './device';

/** Holds the stores of the active account, which are null until `launchApp` resolves. */
export function createRootStore(services) {
  return createStore((set) => {
    // Loads only what the first screen needs. The history follows after that screen has rendered.
    async function openStores(device, accountId) {
      async function switchAccount(nextAccountId) {
        await device.valueStore.getState().setValue('accountId', nextAccountId);
        return openStores(device, nextAccountId);
      }

      const stores = createStores({ services, accountId, device, switchAccount });
      const { loadCollection } = stores.recordStore.getState();
      await Promise.all([
        stores.valueStore.getState().loadValues(),
        loadCollection('profiles'),
        loadCollection('preferences'),
      ]);
      stores.panicFlowStore.getState().restoreFlow();
      set({ stores });
      return stores;
    }

    return {
      stores: null,

      async launchApp() {
        const device = await loadDevice(services);
        return openStores(device, device.valueStore.getState().values.accountId ?? null);
      },
    };
  });
}
