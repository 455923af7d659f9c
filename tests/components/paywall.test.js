import { FREE_ENTITLEMENT } from '@leeward/domain/billing';
import { MINUTE_MS } from '@leeward/domain/localDate';
import { screen } from '@testing-library/react-native';
import { createDeferred } from '../support/account';
import { renderBillingApp } from '../support/billing';
import { pressButtonTwice } from '../support/pressButtonTwice';
import { advanceTime, pressButton, pressControl, runAction } from '../support/renderApp';

const TRIAL_LABEL = 'Start my 7-day free trial';

function renderPaywall({ feature, ...options } = {}) {
  return renderBillingApp({ route: ['Paywall', { feature }], ...options });
}

/** Opens the paywall after `arrangeStore(billing)` has prepared the fake store. */
async function renderPaywallAfter(arrangeStore, options) {
  const app = await renderBillingApp(options);
  await runAction(() => arrangeStore(app.billing));
  await runAction(() => app.navigationRef.navigate('Paywall'));
  await advanceTime(1);
  return app;
}

async function purchaseWhileServerIsDown() {
  const app = await renderPaywall({ server: { isDown: true } });
  await pressButton(TRIAL_LABEL);
  return app;
}

const queryHeading = (name) => screen.queryByRole('heading', { name });
const listPurchases = async (billing) => (await billing.getEntitlement()).purchases;

describe('the paywall', () => {
  it.each([
    [undefined, 'More help, for the long run.'],
    ['ai', 'Keep talking to your companion.'],
    ['stats', 'See your stats beyond 7 days.'],
    ['risk_windows', 'Know your risk windows.'],
    ['guidance', 'Get guidance for every stage.'],
    ['tools', 'Open all four recovery tools.'],
  ])('names feature %s as "%s"', async (feature, expected) => {
    await renderPaywall({ feature });

    expect(queryHeading(expected)).toBeOnTheScreen();
  });

  it.each(['Monthly, £7.99 a month, First 7 days free', 'Yearly, £49.99 a year, Save 47%'])(
    'offers "%s"',
    async (name) => {
      await renderPaywall();

      expect(screen.getByRole('radio', { name })).toBeOnTheScreen();
    },
  );

  it('offers no trial to a former subscriber', async () => {
    await renderPaywallAfter((billing) => billing.setPremium(false));

    expect(screen.getByRole('button', { name: 'Subscribe monthly' })).toBeOnTheScreen();
  });

  it('points to a subscription whose payment failed', async () => {
    await renderPaywallAfter((billing) => billing.setSubscription({ status: 'on_hold' }));

    expect(screen.getByText(/^Your last payment didn’t go through/)).toBeOnTheScreen();
  });

  it('loads the plans on a retry after the store was unreachable', async () => {
    const { billing } = await renderPaywallAfter((store) => store.setReachable(false));
    billing.setReachable(true);

    await pressButton('Try again');

    expect(screen.getByRole('button', { name: TRIAL_LABEL })).toBeOnTheScreen();
  });

  it.each([
    ['Terms', 'terms'],
    ['Privacy', 'privacy'],
  ])('opens the %s document', async (label, document) => {
    const { navigationRef } = await renderPaywall();

    await pressButton(label);

    expect(navigationRef.getCurrentRoute()).toMatchObject({ name: 'Legal', params: { document } });
  });
});

describe('a purchase', () => {
  it('of the monthly plan states when the trial ends', async () => {
    await renderPaywall();

    await pressButton(TRIAL_LABEL);

    expect(screen.getByText(/^Your free trial ends on 29 Mar 2027/)).toBeOnTheScreen();
  });

  it('of the yearly plan states when it renews', async () => {
    await renderPaywall();

    await pressControl('radio', /^Yearly/);
    await pressButton('Subscribe yearly');

    expect(screen.getByText('Your plan renews on 21 Mar 2028.')).toBeOnTheScreen();
  });

  it('starts once on a double tap', async () => {
    const { billing } = await renderPaywall();
    jest.spyOn(billing, 'purchase');

    await pressButtonTwice(TRIAL_LABEL);

    expect(billing.purchase).toHaveBeenCalledTimes(1);
  });

  it('is finished once the server has accepted it', async () => {
    const { billing } = await renderPaywall();

    await pressButton(TRIAL_LABEL);

    expect(await listPurchases(billing)).toMatchObject([{ isFinished: true }]);
  });

  it.each([
    ['cancelled', /You haven’t been charged/],
    ['pending', /waiting for approval/],
    ['failed', /The payment didn’t go through/],
  ])('that is %s says so', async (result, expected) => {
    const { billing } = await renderPaywall();
    billing.setPurchaseResult(result);

    await pressButton(TRIAL_LABEL);

    expect(screen.getByText(expected)).toBeOnTheScreen();
  });

  it('that is approved outside the app switches Premium on', async () => {
    const { billing } = await renderPaywall();

    await runAction(() => billing.setPremium(true));

    expect(queryHeading('Welcome to Premium.')).toBeOnTheScreen();
  });

  it('with a receipt that the server refuses shows the refusal', async () => {
    await renderPaywall({ server: { refusalCode: 'invalid_receipt' } });

    await pressButton(TRIAL_LABEL);

    expect(screen.getByText(/^The store couldn’t confirm that purchase/)).toBeOnTheScreen();
  });

  it('takes no payment when the server is not configured for the store', async () => {
    const { billing } = await renderPaywall({ server: { configuredStores: [] } });

    await pressButton(TRIAL_LABEL);

    expect(await listPurchases(billing)).toEqual([]);
  });

  it('says when the server is not configured for the store', async () => {
    await renderPaywall({ server: { configuredStores: [] } });

    await pressButton(TRIAL_LABEL);

    expect(screen.getByText(/^Premium isn’t set up for this store/)).toBeOnTheScreen();
  });

  it('is not undone by the late response to an earlier refresh', async () => {
    const refresh = createDeferred();
    await renderPaywall({ handlers: { 'GET /v1/entitlement': () => refresh.promise } });
    await pressButton(TRIAL_LABEL);

    await runAction(() =>
      refresh.resolve({ entitlement: FREE_ENTITLEMENT, configuredStores: ['apple'] }),
    );

    expect(queryHeading('Welcome to Premium.')).toBeOnTheScreen();
  });
});

describe('a purchase while the server is down', () => {
  it('replaces the offer with a reassurance', async () => {
    await purchaseWhileServerIsDown();

    expect(queryHeading('Your purchase is safe')).toBeOnTheScreen();
  });

  it('stays unfinished in the store', async () => {
    const { billing } = await purchaseWhileServerIsDown();

    expect(await listPurchases(billing)).toMatchObject([{ isFinished: false }]);
  });

  it('is delivered without a tap once the server is back', async () => {
    const { server } = await purchaseWhileServerIsDown();
    await advanceTime(MINUTE_MS);
    server.isDown = false;

    await advanceTime(MINUTE_MS);

    expect(queryHeading('Welcome to Premium.')).toBeOnTheScreen();
  });
});

describe('Restore purchases', () => {
  it('says when there is nothing to restore', async () => {
    await renderPaywall();

    await pressButton('Restore purchases');

    expect(screen.getByText(/^We found no active subscription/)).toBeOnTheScreen();
  });

  it('reports an unreachable store as a failure to check', async () => {
    const { billing } = await renderPaywall();
    billing.setReachable(false);

    await pressButton('Restore purchases');

    expect(screen.getByText(/^We couldn’t reach the store/)).toBeOnTheScreen();
  });

  it('moves the subscription of another account after a confirmation', async () => {
    const server = { refusalCode: 'purchase_owned_by_other_account' };
    await renderPaywallAfter((billing) => billing.setPremium(true), { server });

    await pressButton('Restore purchases');
    await pressButton('Move Premium here');

    expect(queryHeading('Premium is restored.')).toBeOnTheScreen();
  });
});
