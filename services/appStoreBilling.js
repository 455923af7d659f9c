import { BillingError, getPeriodDayCount } from '@leeward/domain/billing';

/** Resolves as `nativeCall` does, and replaces its rejection with a BillingError of `code`. */
async function mapNativeError(code, nativeCall) {
  try {
    return await nativeCall;
  } catch (error) {
    throw new BillingError(code, `StoreKit failed: ${error.message}`);
  }
}

function buildProduct({
  productId,
  price,
  displayPrice,
  freeTrialPeriod,
  isEligibleForIntroOffer,
}) {
  const hasTrial = freeTrialPeriod && isEligibleForIntroOffer;
  return {
    productId,
    price,
    displayPrice,
    trialDayCount: hasTrial ? getPeriodDayCount(freeTrialPeriod) : 0,
  };
}

/** The StoreKit 2 side of the billing service. */
export function createAppStoreBilling(getNativeModule) {
  async function getEntitlement() {
    const unfinished = await getNativeModule().getUnfinishedTransactions();
    const current = await getNativeModule().getCurrentTransactions();
    const unfinishedIds = new Set(unfinished.map(({ transactionId }) => transactionId));
    const finished = current.filter(({ transactionId }) => !unfinishedIds.has(transactionId));
    return {
      purchases: [
        ...unfinished.map((transaction) => ({ ...transaction, isFinished: false })),
        ...finished.map((transaction) => ({ ...transaction, isFinished: true })),
      ],
    };
  }

  return {
    store: 'apple',
    getEntitlement,

    async getProducts(productIds) {
      const products = await mapNativeError(
        'store_unavailable',
        getNativeModule().getProducts(productIds),
      );
      return products.map(buildProduct);
    },

    async purchase({ productId, accountId }) {
      const { status, transaction } = await mapNativeError(
        'purchase_failed',
        getNativeModule().purchaseProduct(productId, accountId),
      );
      return transaction
        ? { status, purchases: [{ ...transaction, isFinished: false }] }
        : { status };
    },

    // Synchronising asks for the Apple Account's password, so only Restore does it.
    async restore() {
      const isSynced = await mapNativeError(
        'store_unavailable',
        getNativeModule().syncTransactions(),
      );
      return isSynced ? getEntitlement() : { isCancelled: true };
    },

    finishPurchase: ({ transactionId }) => getNativeModule().finishTransaction(transactionId),
  };
}
