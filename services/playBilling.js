import { BillingError, getPeriodDayCount } from '@leeward/domain/billing';

// Values of BillingClient.BillingResponseCode and Purchase.PurchaseState.
const RESPONSE_CODES = {
  serviceDisconnected: -1,
  ok: 0,
  userCanceled: 1,
  serviceUnavailable: 2,
  itemAlreadyOwned: 7,
  networkError: 12,
};
const PURCHASED_STATE = 1;

const PURCHASE_ERROR_CODES = {
  [RESPONSE_CODES.serviceDisconnected]: 'store_unavailable',
  [RESPONSE_CODES.serviceUnavailable]: 'store_unavailable',
  [RESPONSE_CODES.networkError]: 'store_unavailable',
  [RESPONSE_CODES.itemAlreadyOwned]: 'already_owned',
};
const MICROS_PER_UNIT = 1_000_000;

function assertResponseOk(responseCode, errorCode) {
  if (responseCode === RESPONSE_CODES.ok) return;
  throw new BillingError(errorCode, `Play Billing returned responseCode ${responseCode}`);
}

const hasFreeTrial = ({ pricingPhases }) => pricingPhases[0].priceAmountMicros === 0;

// Play lists only the offers for which the user is eligible. The base plan has no offerId.
function selectOffer({ offers }) {
  return offers.find(hasFreeTrial) ?? offers.find(({ offerId }) => !offerId);
}

function buildProduct(productDetails) {
  const offer = selectOffer(productDetails);
  const recurringPhase = offer.pricingPhases.at(-1);
  return {
    productId: productDetails.productId,
    price: recurringPhase.priceAmountMicros / MICROS_PER_UNIT,
    displayPrice: recurringPhase.formattedPrice,
    trialDayCount: hasFreeTrial(offer)
      ? getPeriodDayCount(offer.pricingPhases[0].billingPeriod)
      : 0,
  };
}

function selectPaidPurchases(purchases) {
  return purchases
    .filter(({ purchaseState }) => purchaseState === PURCHASED_STATE)
    .map(({ purchaseToken, isAcknowledged }) => ({
      receipt: purchaseToken,
      isFinished: isAcknowledged,
    }));
}

/** The Play Billing side of the billing service. */
export function createPlayBilling(getNativeModule) {
  async function queryProducts(productIds) {
    const { responseCode, products } = await getNativeModule().queryProducts(productIds);
    assertResponseOk(responseCode, 'store_unavailable');
    return products;
  }

  async function getEntitlement() {
    const { responseCode, purchases } = await getNativeModule().queryPurchases();
    assertResponseOk(responseCode, 'store_unavailable');
    return { purchases: selectPaidPurchases(purchases) };
  }

  return {
    store: 'google',
    getEntitlement,
    restore: getEntitlement,
    getProducts: async (productIds) => (await queryProducts(productIds)).map(buildProduct),

    async purchase({ productId, accountId }) {
      // Play refuses stale product details, so they are queried for each purchase.
      const [productDetails] = await queryProducts([productId]);
      if (!productDetails)
        throw new BillingError('store_unavailable', `Play does not offer productId "${productId}"`);

      const { offerToken } = selectOffer(productDetails);
      const { responseCode, purchases } = await getNativeModule().launchBillingFlow(
        productId,
        offerToken,
        accountId,
      );
      if (responseCode === RESPONSE_CODES.userCanceled) return { status: 'cancelled' };
      assertResponseOk(responseCode, PURCHASE_ERROR_CODES[responseCode] ?? 'purchase_failed');

      const paidPurchases = selectPaidPurchases(purchases);
      return paidPurchases.length > 0
        ? { status: 'purchased', purchases: paidPurchases }
        : { status: 'pending' };
    },

    // The server acknowledges a Play purchase when it accepts the receipt.
    async finishPurchase() {},
  };
}
