import { BillingError, PRODUCT_IDS } from '@leeward/domain/billing';
import { requireNativeModule } from 'expo';
import { Platform } from 'react-native';
import { createAppStoreBilling } from './appStoreBilling';
import { createPlayBilling } from './playBilling';

const getNativeModule = () => requireNativeModule('StoreBilling');

/**
 * The phone's store. A purchase is `{ receipt, isFinished }`, and grants nothing until the server
 * has verified its receipt. A failure of the store rejects with a BillingError.
 *
 * - `store` is "apple" or "google".
 * - `getProducts()` resolves to `[{ productId, price, displayPrice, trialDayCount }]`.
 * - `purchase({ productId, accountId })` resolves to `{ status, purchases }`, where `status` is
 *   "purchased", "pending" or "cancelled".
 * - `getEntitlement()` resolves to `{ purchases }` that are current or unfinished. It never prompts.
 * - `restore()` does the same after contacting the store, or resolves to `{ isCancelled: true }`.
 * - `finishPurchase(purchase)` tells the store that the server has accepted it.
 * - `subscribe(listener)` reports purchases that complete outside `purchase`.
 */
export function createBillingService() {
  const storeBilling =
    Platform.OS === 'ios'
      ? createAppStoreBilling(getNativeModule)
      : createPlayBilling(getNativeModule);
  return {
    ...storeBilling,

    async getProducts() {
      const productIds = Object.values(PRODUCT_IDS);
      const products = await storeBilling.getProducts(productIds);
      if (products.length === 0) {
        throw new BillingError('store_unavailable', `the store offers none of ${productIds}`);
      }
      return products.sort((first, second) => first.price - second.price);
    },

    subscribe(listener) {
      const subscription = getNativeModule().addListener('onPurchasesChanged', listener);
      return () => subscription.remove();
    },
  };
}
