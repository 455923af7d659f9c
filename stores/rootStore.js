import { createStore } from 'zustand';
import { assertSaved } from './account/errors';
import { finishGuestMerge } from './account/guestMerge';
import { createStores } from './createStores';
import { loadDevice } from './device';

/** Keeps an open Panic Flow running across an account switch. */
function transferFlow({ previousStores, stores }) {
  const { flow } = previousStores.panicFlowStore.getState();
  const { restoreFlow, closeFlow } = stores.panicFlowStore.getState();
  restoreFlow();
  if (flow) {
    stores.panicFlowStore.setState({ flow });
    stores.recordStore.getState().saveRecord('flowSessions', flow.session);
  } else {
    closeFlow();
  }
}

/** Holds the stores of the active account, which are null until `launchApp` resolves. */
export function createRootStore(services) {
  return createStore((set, get) => {
    // Loads only what the first screen needs. The history follows after that screen has rendered.
    async function loadStores(device, accountId) {
      const stores = createStores({ services, accountId, device, switchAccount });
      const { loadCollection } = stores.recordStore.getState();
      await Promise.all([
        stores.valueStore.getState().loadValues(),
        loadCollection('profiles'),
        loadCollection('preferences'),
      ]);
      return stores;
    }

    /**
     * Replaces the stores with those of `accountId`. The optional `eraseData()` runs once nothing
     * can write, and `prepareStores(stores)` before any screen sees the new stores. If either
     * rejects, the current account stays open.
     */
    async function switchAccount({ accountId, eraseData, prepareStores }) {
      const previousStores = get().stores;
      const { device, persistenceStore } = previousStores;
      const isSaved = await persistenceStore.getState().closeNamespace();
      try {
        if (eraseData) await eraseData();
        else assertSaved(isSaved);

        const stores = await loadStores(device, accountId);
        await prepareStores(stores);
        await device.valueStore.getState().setValue('accountId', accountId);
        await finishGuestMerge(stores);
        transferFlow({ previousStores, stores });
        set({ stores });
      } catch (error) {
        persistenceStore.getState().reopenNamespace();
        throw error;
      }
    }

    return {
      stores: null,

      async launchApp() {
        const device = await loadDevice(services);
        const { accountId = null } = device.valueStore.getState().values;
        const stores = await loadStores(device, accountId);
        await finishGuestMerge(stores);
        stores.panicFlowStore.getState().restoreFlow();
        set({ stores });
        return stores;
      },
    };
  });
}
