import { InvalidReceiptError, StoreUnavailableError } from '@leeward/server/billing/errors';

function parseReceipt(receipt) {
  try {
    return { ...JSON.parse(receipt), isSandbox: true };
  } catch {
    throw new InvalidReceiptError('receipt must be the JSON that buildFakeReceipt returns');
  }
}

/** Accepts the receipts of the fake billing service, and remembers the latest of each subscription. */
export function createFakeReceiptVerifier() {
  const subscriptionsById = new Map();
  return {
    async verifyReceipt(receipt) {
      const subscription = parseReceipt(receipt);
      subscriptionsById.set(subscription.subscriptionId, subscription);
      return subscription;
    },

    async fetchSubscription({ subscriptionId }) {
      if (!subscriptionsById.has(subscriptionId)) throw new StoreUnavailableError('apple');
      return subscriptionsById.get(subscriptionId);
    },

    readNotificationReceipt: async (signedPayload) => signedPayload,
  };
}
