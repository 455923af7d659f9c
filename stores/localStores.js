import { GUEST_NAMESPACE } from './namespacedStorage';
import { createPersistenceStore } from './persistenceStore';
import { createRecordStore } from './recordStore';
import { createValueStore } from './valueStore';

/** Creates the stores over what this phone holds for `accountId`, or for the guest if it is null. */
export function createLocalStores({ services, accountId, device }) {
  const namespace = accountId ?? GUEST_NAMESPACE;
  const persistenceStore = createPersistenceStore({ services, namespace });
  return {
    persistenceStore,
    valueStore: createValueStore({ persistenceStore }),
    recordStore: createRecordStore({ services, device, persistenceStore }),
  };
}
