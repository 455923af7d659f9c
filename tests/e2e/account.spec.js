import { expect, test } from '@playwright/test';
import { buildPreferences } from '../../domain/tests/recordBuilders.js';
import { createAccount, openSignedInApp, readEmailedCode, signIn } from './support/account.js';
import { createConversation, openAiTab } from './support/aiChat.js';
import {
  createSampleCircle,
  getMessage,
  openCircleChat,
  openCirclesTab,
  sendCircleMessage,
} from './support/circles.js';
import { completePanicFlow } from './support/panicFlow.js';
import { navigateTo, openApp, pressButton, readStoredRecords } from './support/preview.js';

async function waitUntilSynced(page) {
  await navigateTo(page, 'Account');
  await page.getByText('Synced just now').waitFor();
}

test('a guest flow reaches a second phone, and leaves both when the account is deleted', async ({
  page,
  browser,
}) => {
  await openApp(page);
  await pressButton(page, 'Start Panic Flow now');
  await completePanicFlow(page);
  await page.goto('/');
  await pressButton(page, 'I already have an account');
  const email = await signIn(page);
  await waitUntilSynced(page);

  const secondPage = await browser.newPage();
  await openApp(secondPage);
  await pressButton(secondPage, 'I already have an account');
  await signIn(secondPage, email);
  await navigateTo(secondPage, 'History');
  await expect(secondPage.getByText(/from 6 to 4/)).toBeVisible();

  await navigateTo(secondPage, 'DeleteData');
  await pressButton(secondPage, 'Delete my account');
  await pressButton(secondPage, 'Delete for good');
  await expect(secondPage.getByText('Your account has been deleted.')).toBeVisible();
  await pressButton(page, 'Sync now');

  await expect(page.getByRole('button', { name: 'Start Panic Flow now' })).toBeVisible();
  expect(await readStoredRecords(page, 'flowSessions')).toEqual([]);
  expect(await readStoredRecords(secondPage, 'flowSessions')).toEqual([]);
  await secondPage.close();
});

test('a new phone receives the Circles and the conversations', async ({ page }) => {
  const preferences = [buildPreferences({ aiConsent: true })];
  const { owner } = await createSampleCircle(page, { preferences });
  await createConversation(owner, 'I slipped');
  await openApp(page);

  await pressButton(page, 'I already have an account');
  await Promise.all([page.waitForEvent('websocket'), signIn(page, owner.email)]);

  await openAiTab(page);
  await pressButton(page, 'Conversations');
  await pressButton(page, /^I slipped,/);
  await expect(page.getByText(/^A slip doesn’t undo/)).toBeVisible();
  await openCirclesTab(page);
  await pressButton(page, /^Home team/);
  await expect(getMessage(page, 'Walk tomorrow to celebrate?')).toBeVisible();
});

test('a Circle message written with an expired session is sent after sign-in', async ({ page }) => {
  const { owner } = await createSampleCircle(page);
  await openCircleChat(page, owner);
  await owner.sendRequest('POST', '/v1/auth/sign-out');
  await page.getByRole('button', { name: 'Sign in' }).waitFor();
  await sendCircleMessage(page, 'Still here');

  await pressButton(page, 'Sign in');
  await signIn(page, owner.email);

  await expect(page.getByText(/^Sent \d/)).toBeVisible();
});

test('a phone whose session was revoked signs in again and returns to Home', async ({ page }) => {
  const { email, sendRequest } = await openSignedInApp(page);
  await sendRequest('POST', '/v1/auth/sign-out');
  await page.goto('/');

  await signIn(page, email);

  await expect(page.getByRole('tab', { name: 'Home' })).toBeVisible();
});

test('the public page deletes an account with an emailed code', async ({ page }) => {
  const { email, sendRequest } = await createAccount(page);
  await page.goto('/delete-account');
  await page.getByLabel('Email address').fill(email);
  await pressButton(page, 'Email me a code');
  await page.getByLabel('6-digit code').waitFor();

  await page.getByLabel('6-digit code').fill(await readEmailedCode(page, email));
  await pressButton(page, 'Delete for good');

  await expect(page.getByRole('heading', { name: 'Your account has been deleted' })).toBeVisible();
  await expect(sendRequest('GET', '/v1/account/export')).rejects.toThrow('account_deleted');
});
