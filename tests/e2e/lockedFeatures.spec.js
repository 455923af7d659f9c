import { expect, test } from '@playwright/test';
import { buildProfile } from '../../domain/tests/recordBuilders.js';
import { openSignedInApp, signIn } from './support/account.js';
import { buildDailyFlowSessions, controlStore, TRIAL_LABEL } from './support/billing.js';
import { openApp, pressButton } from './support/preview.js';

const flowSessions = buildDailyFlowSessions(14);

async function startTrial(page, returnLabel) {
  await pressButton(page, TRIAL_LABEL);
  await pressButton(page, returnLabel);
}

async function subscribeFromUrgePlans(page) {
  await openSignedInApp(page);
  await pressButton(page, /^Tools/);
  await pressButton(page, /^If-then plans/);
  await pressButton(page, 'See Premium');
  await startTrial(page, 'Open your tools');
}

test('a guest returns from sign-in and a purchase to the requested range', async ({ page }) => {
  await openApp(page, { records: { profiles: [buildProfile()], flowSessions } });
  await pressButton(page, /^Stats/);

  await page.getByRole('radio', { name: '90 days' }).click();
  await pressButton(page, 'Sign in to continue');
  await signIn(page);
  await startTrial(page, 'See your full stats');

  await expect(page.getByRole('radio', { name: '90 days' })).toBeChecked();
});

test('a purchase from the risk windows returns to their result', async ({ page }) => {
  await openSignedInApp(page, { records: { flowSessions } });
  await pressButton(page, /^Stats/);

  await page.getByRole('button', { name: 'See Premium' }).first().click();
  await startTrial(page, 'See your risk windows');

  await expect(page.getByRole('heading', { name: /^Hardest from 0?9:00 to 10:00$/ })).toBeVisible();
});

test('a purchase from the guidance preview returns to the full guidance', async ({ page }) => {
  await openSignedInApp(page);
  await page.getByRole('tab', { name: 'Journey' }).click();
  await pressButton(page, /Preview Premium guidance$/);

  await pressButton(page, 'See Premium');
  await startTrial(page, 'Read your guidance');

  await expect(page.getByRole('heading', { name: 'Other stages' })).toBeVisible();
});

test('a purchase from a tool returns to that tool', async ({ page }) => {
  await subscribeFromUrgePlans(page);

  await expect(page.getByRole('button', { name: 'Make a plan' })).toBeVisible();
});

test('a plan that is being written when Premium ends is saved and readable', async ({ page }) => {
  await subscribeFromUrgePlans(page);
  await pressButton(page, 'Make a plan');
  await page.getByLabel('Your answer').fill('I get off the train');
  await pressButton(page, 'Next');
  await pressButton(page, 'Walk for five minutes');
  await pressButton(page, 'Next');

  await controlStore(page, 'setPremium', false);
  await pressButton(page, 'Save');
  await page.getByText('Your entries stay yours.').waitFor();

  await expect(page.getByText('I get off the train')).toBeVisible();
});
