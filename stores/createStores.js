import { createAccountStores } from './account/createAccountStores';
import { createAiChatStore } from './aiChat/aiChatStore';
import { createCircleChatStore } from './circles/circleChatStore';
import { createPanicFlowStore } from './panicFlowStore';
import { createPersistenceStore } from './persistenceStore';
import { createBillingStore } from './premium/billingStore';
import { createQueryClient } from './queryClient';
import { createRecordStore } from './recordStore';
import { createReminderStore } from './reminders/reminderStore';
import { createValueStore } from './valueStore';

/**
 * Creates the stores of `accountId`, or of the guest when it is null. `switchAccount(accountId)`
 * replaces them with new stores and resolves to those.
 */
export function createStores({ services, accountId, device, switchAccount }) {
  const persistenceStore = createPersistenceStore({ services, namespace: accountId ?? 'guest' });
  const localStores = {
    services,
    accountId,
    device,
    persistenceStore,
    valueStore: createValueStore({ persistenceStore }),
    recordStore: createRecordStore({ services, persistenceStore }),
    queryClient: createQueryClient(),
  };
  const coreStores = { ...localStores, ...createAccountStores({ ...localStores, switchAccount }) };

  return {
    ...coreStores,
    panicFlowStore: createPanicFlowStore(coreStores),
    reminderStore: createReminderStore(coreStores),
    billingStore: createBillingStore(coreStores),
    aiChatStore: createAiChatStore(coreStores),
    circleChatStore: createCircleChatStore(coreStores),
  };
}
