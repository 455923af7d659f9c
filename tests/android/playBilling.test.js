import { createBillingService } from '../../services/billingService';

let mockNativeModule;

jest.mock('expo', () => ({
  requireNativeModule: (name) => ({ StoreBilling: mockNativeModule })[name],
}));

const REQUEST = { productId: 'leeward_premium_monthly', accountId: 'account-1' };
const PAID_PHASE = { priceAmountMicros: 7_990_000, formattedPrice: '£7.99', billingPeriod: 'P1M' };
const FREE_PHASE = { priceAmountMicros: 0, formattedPrice: 'Free', billingPeriod: 'P1W' };
const BASE_OFFER = { offerId: null, offerToken: 'base', pricingPhases: [PAID_PHASE] };
const TRIAL_OFFER = {
  offerId: 'trial',
  offerToken: 'trial',
  pricingPhases: [FREE_PHASE, PAID_PHASE],
};
const PAID_PURCHASE = { purchaseToken: 'paid', purchaseState: 1, isAcknowledged: false };
const PENDING_PURCHASE = { purchaseToken: 'pending', purchaseState: 2, isAcknowledged: false };

function createService({
  offers = [BASE_OFFER],
  purchases = [PAID_PURCHASE],
  queryResponseCode = 0,
  flowResponseCode = 0,
} = {}) {
  const products = [{ productId: REQUEST.productId, offers }];
  mockNativeModule = {
    queryProducts: async () => ({ responseCode: queryResponseCode, products }),
    queryPurchases: async () => ({ responseCode: queryResponseCode, purchases }),
    launchBillingFlow: jest.fn(async () => ({ responseCode: flowResponseCode, purchases })),
  };
  return createBillingService();
}

describe('the billing service on Android', () => {
  it.each([
    [7, [BASE_OFFER, TRIAL_OFFER]],
    [0, [BASE_OFFER]],
  ])('gives the recurring price with a trial of %i days', async (trialDayCount, offers) => {
    expect(await createService({ offers }).getProducts()).toEqual([
      { productId: 'leeward_premium_monthly', price: 7.99, displayPrice: '£7.99', trialDayCount },
    ]);
  });

  it.each([
    ['trial', [BASE_OFFER, TRIAL_OFFER]],
    ['base', [BASE_OFFER]],
  ])('buys the %s offer when it is the best eligible one', async (expected, offers) => {
    await createService({ offers }).purchase(REQUEST);

    expect(mockNativeModule.launchBillingFlow).toHaveBeenCalledWith(
      'leeward_premium_monthly',
      expected,
      'account-1',
    );
  });

  it.each([
    [{}, { status: 'purchased', purchases: [{ receipt: 'paid', isFinished: false }] }],
    [{ purchases: [PENDING_PURCHASE] }, { status: 'pending' }],
    [{ flowResponseCode: 1 }, { status: 'cancelled' }],
  ])('maps the billing flow result %j to %j', async (result, expected) => {
    expect(await createService(result).purchase(REQUEST)).toEqual(expected);
  });

  it.each([
    [3, 'purchase_failed'],
    [7, 'already_owned'],
    [12, 'store_unavailable'],
  ])('maps responseCode %i of a purchase to %s', async (flowResponseCode, code) => {
    await expect(createService({ flowResponseCode }).purchase(REQUEST)).rejects.toMatchObject({
      code,
    });
  });

  it('restores only paid purchases', async () => {
    const billing = createService({
      purchases: [PENDING_PURCHASE, { ...PAID_PURCHASE, isAcknowledged: true }],
    });

    expect(await billing.restore()).toEqual({ purchases: [{ receipt: 'paid', isFinished: true }] });
  });

  it.each(['getProducts', 'getEntitlement', 'restore'])(
    'rejects %s when Play is disconnected',
    async (method) => {
      const billing = createService({ queryResponseCode: -1 });

      await expect(billing[method]()).rejects.toMatchObject({ code: 'store_unavailable' });
    },
  );
});
