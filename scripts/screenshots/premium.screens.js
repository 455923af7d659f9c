import { test } from '@playwright/test';
import { buildProfile } from '../../domain/tests/recordBuilders.js';
import { createAccount, openSignedInApp } from '../../tests/e2e/support/account.js';
import {
  blockEntitlementRequests,
  controlStore,
  TRIAL_LABEL,
} from '../../tests/e2e/support/billing.js';
import { navigateTo, openApp, pressButton } from '../../tests/e2e/support/preview.js';
import { captureScreen } from './support/captureScreen.js';

async function captureWithText(page, name, text) {
  await page.getByText(text).waitFor();
  await captureScreen(page, `premium-${name}`);
}

test('paywall', async ({ page }) => {
  await openSignedInApp(page);
  await navigateTo(page, 'Paywall');
  await captureWithText(page, 'paywall', TRIAL_LABEL);
  await pressButton(page, 'Restore purchases');
  await captureWithText(page, 'paywall-nothing-to-restore', 'We found no active subscription');

  for (const [result, text] of [
    ['cancelled', 'You haven’t been charged'],
    ['pending', 'waiting for approval'],
    ['failed', 'didn’t go through'],
    ['purchased', 'Welcome to Premium'],
  ]) {
    await controlStore(page, 'setPurchaseResult', result);
    await pressButton(page, TRIAL_LABEL);
    await captureWithText(page, `paywall-${result}`, text);
  }
});

test('paywall of a guest', async ({ page }) => {
  await openApp(page, { records: { profiles: [buildProfile()] } });
  await controlStore(page, 'setReachable', false);
  await navigateTo(page, 'Paywall', { feature: 'stats' });
  await captureWithText(page, 'paywall-store-unreachable', 'Plans didn’t load');

  const reachability = await page.evaluateHandle(() => {
    const deferred = Promise.withResolvers();
    window.leeward.services.billing.setReachable(deferred.promise);
    return deferred;
  });
  await pressButton(page, 'Try again');
  await captureScreen(page, 'premium-paywall-loading');

  await reachability.evaluate(({ resolve }) => resolve(true));
  await captureWithText(page, 'paywall-guest', 'Sign in to continue');
});

test('purchases that the server has not accepted', async ({ page }) => {
  const { accountId } = await createAccount(page);
  await openSignedInApp(page);
  await controlStore(page, 'setSubscription', { accountToken: accountId });
  await navigateTo(page, 'Paywall', { feature: 'ai' });
  await pressButton(page, 'Restore purchases');
  await captureWithText(page, 'paywall-transfer', 'Move Premium to this account?');

  await pressButton(page, 'Cancel');
  await blockEntitlementRequests(page);
  await pressButton(page, 'Subscribe monthly');
  await captureWithText(page, 'paywall-undelivered', 'Your purchase is safe');
});

test('subscription', async ({ page }) => {
  await openSignedInApp(page);
  await navigateTo(page, 'Subscription');
  await captureWithText(page, 'subscription-free', 'What Premium adds');

  await pressButton(page, 'See Premium');
  await pressButton(page, TRIAL_LABEL);
  await pressButton(page, 'See my subscription');
  await captureWithText(page, 'subscription-trial', 'Included in your plan');

  await controlStore(page, 'setSubscription', { status: 'on_hold' });
  await captureWithText(page, 'subscription-payment-problem', 'Your last payment');
  await pressButton(page, 'See Premium');
  await captureWithText(page, 'paywall-payment-problem', 'Subscribe monthly');
  await pressButton(page, 'Manage');

  await controlStore(page, 'setPremium', false);
  await captureWithText(page, 'subscription-ended', 'Premium ended on');

  await controlStore(page, 'setPremium', true);
  await pressButton(page, /^Restore purchases/);
  await captureWithText(page, 'subscription-restored', 'Premium is restored.');

  await pressButton(page, 'Back');
  await blockEntitlementRequests(page);
  await navigateTo(page, 'Subscription');
  await captureWithText(page, 'subscription-offline', 'We couldn’t check your plan');
});
