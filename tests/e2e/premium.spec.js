import { expect, test } from '@playwright/test';
import { buildProfile } from '../../domain/tests/recordBuilders.js';
import { openSignedInApp, signIn } from './support/account.js';
import {
  blockEntitlementRequests,
  buildDailyFlowSessions,
  controlStore,
  reinstallApp,
  TRIAL_LABEL,
} from './support/billing.js';
import { navigateTo, openApp, pressButton } from './support/preview.js';

// The free range covers 7 of these 12 days.
const flowSessions = buildDailyFlowSessions(12);

const getMonthRange = (page) => page.getByRole('radio', { name: '30 days' });
const getMonthReport = (page) => page.getByRole('heading', { name: 'Better after 12 of 12 flows' });

async function readServerEntitlement(account) {
  return (await account.sendRequest('GET', '/v1/entitlement')).entitlement;
}

async function subscribeFromStats(page) {
  const account = await openSignedInApp(page, { records: { flowSessions } });
  await navigateTo(page, 'Stats');
  await getMonthRange(page).click();
  await pressButton(page, TRIAL_LABEL);
  await pressButton(page, 'See your full stats');
  return account;
}

async function reinstallAndSignIn(page, { email }) {
  await reinstallApp(page);
  await pressButton(page, 'I already have an account');
  await signIn(page, email);
}

test(
  'Restore after a reinstall unlocks stats beyond 7 days',
  { tag: '@acceptance-11' },
  async ({ page }) => {
    const account = await subscribeFromStats(page);
    // The refresh at sign-in would return Premium by itself, so it fails until Restore is tapped.
    await blockEntitlementRequests(page);
    await reinstallAndSignIn(page, account);
    await navigateTo(page, 'Stats');
    await getMonthRange(page).click();
    await blockEntitlementRequests(page, ['GET']);

    await pressButton(page, 'Restore purchases');

    await expect(page.getByRole('heading', { name: 'Premium is restored.' })).toBeVisible();
    expect((await readServerEntitlement(account)).tier).toBe('premium');
    await pressButton(page, 'See your full stats');
    await expect(getMonthReport(page)).toBeVisible();
  },
);

test('signing in after a reinstall returns Premium without Restore', async ({ page }) => {
  const account = await subscribeFromStats(page);

  await reinstallAndSignIn(page, account);

  await page.getByRole('tab', { name: 'Profile' }).click();
  await expect(page.getByRole('button', { name: 'Subscription, Premium trial' })).toBeVisible();
});

test('the end of a subscription locks the longer ranges again', async ({ page }) => {
  await subscribeFromStats(page);
  await getMonthReport(page).waitFor();

  await controlStore(page, 'setPremium', false);

  await expect(page.getByRole('radio', { name: '7 days' })).toBeChecked();
});

test('a guest returns from sign-in to the plan that they selected', async ({ page }) => {
  await openApp(page, { records: { profiles: [buildProfile()] } });
  await navigateTo(page, 'Paywall', { feature: 'tools' });
  await page.getByRole('radio', { name: /^Yearly/ }).click();

  await pressButton(page, 'Sign in to continue');
  await signIn(page);
  await pressButton(page, 'Subscribe yearly');

  await expect(page.getByRole('button', { name: 'Open your tools' })).toBeVisible();
});

test('a purchase made while the server is down is delivered at the next launch', async ({
  page,
}) => {
  const account = await openSignedInApp(page);
  await blockEntitlementRequests(page);
  await navigateTo(page, 'Paywall');
  await pressButton(page, TRIAL_LABEL);
  await page.getByRole('heading', { name: 'Your purchase is safe' }).waitFor();

  await page.unrouteAll();
  await page.goto('/');

  await expect.poll(() => readServerEntitlement(account)).toMatchObject({ tier: 'premium' });
});
