import { BillingError, PRODUCT_IDS } from '@leeward/domain/billing';
import { addMilliseconds, DAY_MS } from '@leeward/domain/localDate';

/** The key is outside the app's namespaces, as a store account is outside the app. */
export const STORE_ACCOUNT_KEY = 'store/purchase';

const TRIAL_DAY_COUNT = 7;
const PRODUCTS = [
  { productId: PRODUCT_IDS.monthly, price: 7.99, displayPrice: '£7.99' },
  { productId: PRODUCT_IDS.yearly, price: 49.99, displayPrice: '£49.99' },
];
const PERIOD_DAY_COUNTS = { [PRODUCT_IDS.monthly]: 30, [PRODUCT_IDS.yearly]: 365 };

/** Returns a receipt that only the fake verifier accepts: the subscription itself, as JSON. */
export function buildFakeReceipt({
  now,
  productId = PRODUCT_IDS.yearly,
  inTrial = false,
  ...overrides
}) {
  const dayCount = inTrial ? TRIAL_DAY_COUNT : PERIOD_DAY_COUNTS[productId];
  return JSON.stringify({
    productId,
    inTrial,
    status: 'active',
    expiresAt: addMilliseconds(now, dayCount * DAY_MS),
    renewalProductId: productId,
    ...overrides,
  });
}

export function createFakeBillingService({ storage, clock, random }) {
  const listeners = new Set();
  let isReachable = true;
  let purchaseResult = 'purchased';

  const readPurchase = async () => JSON.parse(await storage.getItem(STORE_ACCOUNT_KEY));
  const writePurchase = (purchase) => storage.setItem(STORE_ACCOUNT_KEY, JSON.stringify(purchase));

  async function assertReachable() {
    if (!(await isReachable)) throw new BillingError('store_unavailable', 'isReachable is false');
  }

  async function isTrialEligible(productId) {
    return productId === PRODUCT_IDS.monthly && (await readPurchase()) === null;
  }

  async function recordPurchase(subscription) {
    const subscriptionId = (await readPurchase())?.subscriptionId ?? random.createUuid();
    const receipt = buildFakeReceipt({ now: clock.getNow(), subscriptionId, ...subscription });
    await writePurchase({ subscriptionId, receipt, isFinished: false });
  }

  async function getEntitlement() {
    await assertReachable();
    const purchase = await readPurchase();
    return { purchases: purchase ? [purchase] : [] };
  }

  /** Changes the subscription in the store, and notifies the app. */
  async function setSubscription(subscription) {
    await recordPurchase(subscription);
    for (const listener of listeners) listener();
  }

  return {
    store: 'apple',
    getEntitlement,
    restore: getEntitlement,
    finishPurchase: (purchase) => writePurchase({ ...purchase, isFinished: true }),

    async getProducts() {
      await assertReachable();
      return Promise.all(
        PRODUCTS.map(async (product) => ({
          ...product,
          trialDayCount: (await isTrialEligible(product.productId)) ? TRIAL_DAY_COUNT : 0,
        })),
      );
    },

    async purchase({ productId, accountId }) {
      await assertReachable();
      const status = await purchaseResult;
      if (status === 'failed')
        throw new BillingError('purchase_failed', 'purchaseResult is "failed"');
      if (status !== 'purchased') return { status };

      const inTrial = await isTrialEligible(productId);
      await recordPurchase({ productId, inTrial, accountToken: accountId });
      return { status, ...(await getEntitlement()) };
    },

    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },

    setSubscription,

    setPremium(isPremium) {
      const expiry = { status: 'expired', expiresAt: clock.getNow(), renewalProductId: null };
      return setSubscription(isPremium ? {} : expiry);
    },

    /** A pending promise keeps every store call waiting. */
    setReachable(value) {
      isReachable = value;
    },

    /** `value` is "purchased", "pending", "cancelled" or "failed", or a promise of one. */
    setPurchaseResult(value) {
      purchaseResult = value;
    },
  };
}
