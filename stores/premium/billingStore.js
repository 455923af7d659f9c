import { BillingError, FREE_ENTITLEMENT, isEntitlementActive } from '@leeward/domain/billing';
import { createStore } from 'zustand';

export const ENTITLEMENT_VALUE_NAME = 'entitlement';

const ENTITLEMENT_PATH = '/v1/entitlement';
// The server waits for the store, so this is longer than the default timeout.
const DELIVERY_TIMEOUT_MS = 30_000;
const FINAL_ERROR_CODES = ['invalid_receipt', 'purchase_owned_by_other_account'];

/**
 * Carries purchases from the store to the server, and keeps the entitlement that the server returns.
 * The store lists a purchase as unfinished until the server has accepted it, so it is the queue.
 */
export function createBillingStore({ services: { billing, clock }, accountId, api, valueStore }) {
  let deliveryCount = 0;

  function saveEntitlement(entitlement) {
    return valueStore.getState().setValue(ENTITLEMENT_VALUE_NAME, entitlement);
  }

  function isPremium() {
    const entitlement = valueStore.getState().values[ENTITLEMENT_VALUE_NAME] ?? FREE_ENTITLEMENT;
    return isEntitlementActive(entitlement, clock.getNow());
  }

  async function fetchEntitlement() {
    const initialDeliveryCount = deliveryCount;
    const { entitlement, configuredStores } = await api.sendRequest({ path: ENTITLEMENT_PATH });
    billingStore.setState({ isStoreConfigured: configuredStores.includes(billing.store) });
    // A delivery that completed during the request has saved a newer entitlement.
    if (deliveryCount === initialDeliveryCount) await saveEntitlement(entitlement);
  }

  async function deliverPurchase(purchase, allowTransfer) {
    const { entitlement } = await api.sendRequest({
      method: 'POST',
      path: ENTITLEMENT_PATH,
      body: { store: billing.store, receipt: purchase.receipt, allowTransfer },
      timeoutMs: DELIVERY_TIMEOUT_MS,
    });
    deliveryCount += 1;
    await saveEntitlement(entitlement);
    if (!purchase.isFinished) await billing.finishPurchase(purchase);
  }

  /** Tries each of `purchases`, then throws the first failure unless another one gave Premium. */
  async function deliverPurchases(purchases, { allowTransfer = false } = {}) {
    const failures = [];
    for (const purchase of purchases) {
      await deliverPurchase(purchase, allowTransfer).catch((error) =>
        failures.push({ purchase, error }),
      );
    }
    const hasUndeliveredPurchase = failures.some(
      ({ purchase, error }) => !purchase.isFinished && !FINAL_ERROR_CODES.includes(error.code),
    );
    billingStore.setState({ hasUndeliveredPurchase });

    const wasPremiumConfirmed = failures.length < purchases.length && isPremium();
    if (failures.length > 0 && !wasPremiumConfirmed) throw failures[0].error;
  }

  async function deliverStorePurchases(shouldVerifyAll) {
    const { purchases } = await billing.getEntitlement();
    await deliverPurchases(
      purchases.filter(({ isFinished }) => shouldVerifyAll || !isFinished || !isPremium()),
    );
  }

  /** Rejects only if the server did not answer, which leaves the saved entitlement as it is. */
  async function refreshEntitlement({ shouldVerifyAll }) {
    const [fetchResult] = await Promise.allSettled([
      fetchEntitlement(),
      deliverStorePurchases(shouldVerifyAll),
    ]);
    if (fetchResult.status === 'rejected') throw fetchResult.reason;
  }

  /** Resolves to "purchased", "pending" or "cancelled". */
  async function purchaseProduct(productId) {
    if (!billingStore.getState().isStoreConfigured) {
      const message = `the server cannot verify receipts of store "${billing.store}"`;
      throw new BillingError('store_not_configured', message);
    }
    const { status, purchases } = await billing.purchase({ productId, accountId });
    if (status !== 'purchased') return status;

    await deliverPurchases(purchases);
    return isPremium() ? 'purchased' : 'pending';
  }

  /** Resolves to "restored", "nothing_to_restore" or "cancelled". */
  async function restorePurchases({ allowTransfer }) {
    const { isCancelled, purchases } = await billing.restore();
    if (isCancelled) return 'cancelled';

    // Without a purchase in this store, the account can still have one from the other store.
    if (purchases.length === 0) await fetchEntitlement();
    else await deliverPurchases(purchases, { allowTransfer });
    return isPremium() ? 'restored' : 'nothing_to_restore';
  }

  const billingStore = createStore(() => ({
    hasUndeliveredPurchase: false,
    // A purchase is refused only after the server has said that it cannot verify one.
    isStoreConfigured: true,
    refreshEntitlement,
    purchaseProduct,
    restorePurchases,
  }));
  return billingStore;
}
