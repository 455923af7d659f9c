import { test } from '@playwright/test';
import { buildProfile } from '../../domain/tests/recordBuilders.js';
import {
  createAccount,
  openSignedInApp,
  readEmailedCode,
} from '../../tests/e2e/support/account.js';
import { navigateTo, openApp, pressButton } from '../../tests/e2e/support/preview.js';
import { captureScreen } from './support/captureScreen.js';

const PULSE_RESPONSES = {
  totals: {
    json: { pulse: { date: '2027-03-21', checkins: 1530, flowsCompleted: 214, betterPct: 78 } },
  },
  gathering: { json: { pulse: null } },
  unavailable: { status: 503, json: { code: 'server_error' } },
};

test('sign-in', async ({ page }) => {
  await openApp(page);
  await navigateTo(page, 'SignIn');
  await captureScreen(page, 'account-signIn');

  await page.getByLabel('Email address').fill('sam@example');
  await pressButton(page, 'Email me a code');
  await captureScreen(page, 'account-signIn-invalid');

  await page.getByLabel('Email address').fill('sam@example.com');
  await pressButton(page, 'Email me a code');
  await page.getByLabel('6-digit code').fill('482');
  await captureScreen(page, 'account-signIn-code');

  const code = await readEmailedCode(page, 'sam@example.com');
  await page.getByLabel('6-digit code').fill(code === '482913' ? '482914' : '482913');
  await page.getByText(/^That code isn’t right/).waitFor();
  await captureScreen(page, 'account-signIn-code-wrong');
});

test('a signed-in account', async ({ page, context }) => {
  const email = 'sam.rivers@example.com';
  await createAccount(page, { email, deviceName: 'Pixel 9' });
  await openSignedInApp(page, { email });
  await navigateTo(page, 'Account');
  await page.getByText('Pixel 9').waitFor();
  await captureScreen(page, 'account-overview');

  await pressButton(page, 'Sign out');
  await captureScreen(page, 'account-overview-signOut');
  await pressButton(page, 'Cancel');

  await pressButton(page, 'Delete my data');
  await captureScreen(page, 'account-delete');
  await pressButton(page, 'Delete my account');
  await captureScreen(page, 'account-delete-confirm');
  await pressButton(page, 'Cancel');

  await pressButton(page, 'Export a copy first');
  await captureScreen(page, 'account-export');
  await context.setOffline(true);
  await pressButton(page, 'Export as a file');
  await captureScreen(page, 'account-export-offline');
});

test('an expired session', async ({ page }) => {
  await openSignedInApp(page, {
    email: 'samantha.rivers-whitfield@postgraduate.example.ac.uk',
    token: 'expired',
  });
  await page.getByRole('heading', { name: 'Please sign in again' }).waitFor();
  await captureScreen(page, 'account-signIn-expired');
  await navigateTo(page, 'Account');
  await captureScreen(page, 'account-overview-expired');
  await pressButton(page, 'Delete my data');
  await captureScreen(page, 'account-delete-expired');
});

test('the account screens of a guest', async ({ page }) => {
  await openApp(page);
  await navigateTo(page, 'Account');
  await captureScreen(page, 'account-overview-guest');
  await navigateTo(page, 'DeleteData');
  await captureScreen(page, 'account-delete-guest');
});

for (const [state, response] of Object.entries(PULSE_RESPONSES)) {
  test(`Community Pulse: ${state}`, async ({ page }) => {
    await page.route('/v1/pulse', (route) => route.fulfill(response));
    await openApp(page, { records: { profiles: [buildProfile()] } });
    await pressButton(page, /^You’re not alone/);
    await captureScreen(page, `account-pulse-${state}`);
  });
}

test('the public deletion page', async ({ page }) => {
  const { email } = await createAccount(page, { email: 'jo@example.com' });
  await page.goto('/delete-account');
  await captureScreen(page, 'account-web');

  await page.getByLabel('Email address').fill(email);
  await pressButton(page, 'Email me a code');
  await page.getByLabel('6-digit code').fill('4829');
  await pressButton(page, 'Delete for good');
  await page.getByRole('alert').waitFor();
  await captureScreen(page, 'account-web-code');

  await page.getByLabel('6-digit code').fill(await readEmailedCode(page, email));
  await pressButton(page, 'Delete for good');
  await page.getByRole('heading', { name: 'Your account has been deleted' }).waitFor();
  await captureScreen(page, 'account-web-deleted');
});
