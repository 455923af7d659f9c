import { createBillingService } from '../../services/billingService';

let mockNativeModule;

jest.mock('expo', () => ({
  requireNativeModule: (name) => ({ StoreBilling: mockNativeModule })[name],
}));

const MONTHLY = { productId: 'leeward_premium_monthly', price: 7.99, displayPrice: '7,99 €' };
const YEARLY = { productId: 'leeward_premium_yearly', price: 49.99, displayPrice: '49,99 €' };
const TRANSACTION = { transactionId: '1', receipt: 'signed-1' };
const REQUEST = { productId: MONTHLY.productId, accountId: 'account-1' };

const rejectCall = () => Promise.reject(new Error('networkError'));

function createService(nativeFunctions) {
  mockNativeModule = Object.assign(new globalThis.expo.EventEmitter(), {
    getCurrentTransactions: async () => [TRANSACTION],
    getUnfinishedTransactions: async () => [],
    purchaseProduct: jest.fn(async () => ({ status: 'purchased', transaction: TRANSACTION })),
    syncTransactions: jest.fn(async () => true),
    finishTransaction: jest.fn(),
    ...nativeFunctions,
  });
  return createBillingService();
}

describe('the billing service on iOS', () => {
  it('lists the monthly plan first, with the prices of the store', async () => {
    const billing = createService({ getProducts: async () => [YEARLY, MONTHLY] });

    expect(await billing.getProducts()).toEqual([
      { ...MONTHLY, trialDayCount: 0 },
      { ...YEARLY, trialDayCount: 0 },
    ]);
  });

  it.each([
    [true, 7],
    [false, 0],
  ])('maps trial eligibility %s to %i days', async (isEligibleForIntroOffer, expected) => {
    const product = { ...MONTHLY, freeTrialPeriod: 'P1W', isEligibleForIntroOffer };
    const billing = createService({ getProducts: async () => [product] });

    expect(await billing.getProducts()).toMatchObject([{ trialDayCount: expected }]);
  });

  it.each([
    ['fails', rejectCall],
    ['has no products', async () => []],
  ])('reports store_unavailable when the store %s', async (description, getProducts) => {
    await expect(createService({ getProducts }).getProducts()).rejects.toMatchObject({
      code: 'store_unavailable',
    });
  });

  it('passes the account id with a purchase', async () => {
    await createService().purchase(REQUEST);

    expect(mockNativeModule.purchaseProduct).toHaveBeenCalledWith(
      'leeward_premium_monthly',
      'account-1',
    );
  });

  it('returns a new purchase unfinished', async () => {
    expect(await createService().purchase(REQUEST)).toEqual({
      status: 'purchased',
      purchases: [{ ...TRANSACTION, isFinished: false }],
    });
  });

  it.each(['pending', 'cancelled'])('returns status "%s" without a purchase', async (status) => {
    const billing = createService({ purchaseProduct: async () => ({ status }) });

    expect(await billing.purchase(REQUEST)).toEqual({ status });
  });

  it('reports purchase_failed when StoreKit throws', async () => {
    const billing = createService({ purchaseProduct: rejectCall });

    await expect(billing.purchase(REQUEST)).rejects.toMatchObject({ code: 'purchase_failed' });
  });

  it('lists a transaction once when it is both current and unfinished', async () => {
    const billing = createService({ getUnfinishedTransactions: async () => [TRANSACTION] });

    expect(await billing.getEntitlement()).toEqual({
      purchases: [{ ...TRANSACTION, isFinished: false }],
    });
  });

  it.each([
    ['getEntitlement', 0],
    ['restore', 1],
  ])('lets %s prompt for a password %i times', async (method, expected) => {
    await createService()[method]();

    expect(mockNativeModule.syncTransactions).toHaveBeenCalledTimes(expected);
  });

  it('reports a dismissed password prompt as a cancelled restore', async () => {
    const billing = createService({ syncTransactions: async () => false });

    expect(await billing.restore()).toEqual({ isCancelled: true });
  });

  it('finishes a purchase by its transaction id', async () => {
    await createService().finishPurchase(TRANSACTION);

    expect(mockNativeModule.finishTransaction).toHaveBeenCalledWith('1');
  });

  it('reports a transaction update to its subscriber', () => {
    const listener = jest.fn();
    createService().subscribe(listener);

    mockNativeModule.emit('onPurchasesChanged');

    expect(listener).toHaveBeenCalledTimes(1);
  });
});
