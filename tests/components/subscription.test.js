import { PRODUCT_IDS } from '@leeward/domain/billing';
import { MINUTE_MS } from '@leeward/domain/localDate';
import { screen } from '@testing-library/react-native';
import { buildEntitlement } from '../../domain/tests/entitlementBuilder';
import { renderBillingApp } from '../support/billing';
import { advanceTime, pressButton, renderApp, runAction } from '../support/renderApp';

const IN_FIVE_MINUTES = new Date('2027-03-22T12:05:00').toISOString();
const IN_ONE_MONTH = new Date('2027-04-22T12:00:00').toISOString();

function renderSubscription(overrides, server) {
  const entitlement = buildEntitlement({ expiresAt: IN_ONE_MONTH, ...overrides });
  return renderBillingApp({
    route: ['Subscription'],
    values: { entitlement },
    server: { entitlement, ...server },
  });
}

const queryHeading = (name) => screen.queryByRole('heading', { name });

describe('the Subscription screen', () => {
  it.each([
    [{}, 'Your plan renews on 22 Apr 2027.'],
    [{ inTrial: true }, /^Your free trial ends on 22 Apr 2027/],
    [{ renewalProductId: null }, 'You have Premium until 22 Apr 2027. It won’t renew.'],
    [{ renewalProductId: PRODUCT_IDS.monthly }, 'Your plan changes to monthly on 22 Apr 2027.'],
    [{ status: 'grace' }, /Update it by 22 Apr 2027 to keep Premium/],
    [{ tier: 'free', status: 'on_hold' }, /Update it to get Premium back/],
    [{ tier: 'free', status: 'refunded' }, 'Your subscription was refunded.'],
  ])('describes the entitlement %j', async (overrides, expected) => {
    await renderSubscription(overrides);

    expect(screen.getByText(expected)).toBeOnTheScreen();
  });

  it.each([
    ['apple', 'https://apps.apple.com/account/subscriptions'],
    ['google', 'https://play.google.com/store/account/subscriptions'],
  ])('manages a subscription of store %s at %s', async (store, expected) => {
    const { services } = await renderSubscription({ store });

    await pressButton(/^Manage subscription/);

    expect(services.links.openedUrls).toEqual([expected]);
  });

  it('says when the plan could not be checked', async () => {
    await renderSubscription({}, { isDown: true });

    expect(screen.getByText(/^We couldn’t check your plan/)).toBeOnTheScreen();
  });

  it('restores a subscription that was bought in the other store', async () => {
    await renderSubscription({ store: 'google' });

    await pressButton(/^Restore purchases/);

    expect(screen.getByText('Premium is restored.')).toBeOnTheScreen();
  });

  it('leads a guest from Restore to sign-in', async () => {
    const { navigationRef } = await renderApp({ route: ['Subscription'] });

    await pressButton(/^Restore purchases/);

    expect(navigationRef.getCurrentRoute().name).toBe('SignIn');
  });
});

describe('the entitlement', () => {
  it.each([
    [4, 'Premium yearly'],
    [5, 'Free plan'],
  ])(
    'with 5 minutes left and no server is, after %i minutes, "%s"',
    async (minuteCount, expected) => {
      await renderSubscription({ expiresAt: IN_FIVE_MINUTES }, { isDown: true });

      for (let minute = 0; minute < minuteCount; minute += 1) await advanceTime(MINUTE_MS);

      expect(queryHeading(expected)).toBeOnTheScreen();
    },
  );

  it('is refreshed when a renewal falls due', async () => {
    const { server } = await renderSubscription({
      expiresAt: new Date('2027-03-22T12:01:00').toISOString(),
    });
    server.entitlement = buildEntitlement({ expiresAt: IN_ONE_MONTH });

    await advanceTime(MINUTE_MS);

    expect(screen.getByText('Your plan renews on 22 Apr 2027.')).toBeOnTheScreen();
  });

  it('is refreshed on return to the foreground', async () => {
    const { server, services } = await renderSubscription();
    await runAction(() => services.appState.setStatus('background'));
    server.entitlement = buildEntitlement({ tier: 'free', status: 'refunded' });

    await runAction(() => services.appState.setStatus('active'));

    expect(queryHeading('Free plan')).toBeOnTheScreen();
  });
});
