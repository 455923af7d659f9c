import { createAccountStores } from './account/createAccountStores';
import { createAiChatStore } from './aiChat/aiChatStore';
import { createCircleChatStore } from './circles/circleChatStore';
import { createLocalStores } from './localStores';
import { createPanicFlowStore } from './panicFlowStore';
import { createBillingStore } from './premium/billingStore';
import { createQueryClient } from './queryClient';
import { createReminderStore } from './reminders/reminderStore';

/** Creates the stores of `accountId`, or of the guest when it is null. */
export function createStores({ services, accountId, device, switchAccount }) {
  const localStores = {
    services,
    accountId,
    device,
    ...createLocalStores({ services, accountId, device }),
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
