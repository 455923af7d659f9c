import { randomUUID } from 'node:crypto';
import { buildProfile } from '../../../domain/tests/recordBuilders.js';
import { openApp, pressButton } from './preview.js';

function createEmailAddress() {
  return `sam.${randomUUID().slice(0, 8)}@example.com`;
}

/** Resolves to the code in the latest email that the server sent to `email`. */
export async function readEmailedCode(page, email) {
  const response = await page.request.get('/dev/mail', { params: { to: email } });
  const { text } = await response.json();
  return text.match(/\d{6}/)[0];
}

/** Completes the email step of the open sign-in screen. Resolves to `email`. */
export async function requestCode(page, email = createEmailAddress()) {
  await page.getByLabel('Email address').fill(email);
  await pressButton(page, 'Email me a code');
  await page.getByLabel('6-digit code').waitFor();
  return email;
}

export async function enterEmailedCode(page, email) {
  await page.getByLabel('6-digit code').fill(await readEmailedCode(page, email));
  await page.waitForFunction(
    () => window.leeward.navigationRef.getCurrentRoute().name !== 'SignIn',
  );
}

/** Completes the open sign-in screen for `email`, or for a new address. Resolves to the address. */
export async function signIn(page, email) {
  const address = await requestCode(page, email);
  await enterEmailedCode(page, address);
  return address;
}

/**
 * Starts a real session for `email`, whose account has synced `records`. Resolves to
 * `{ accountId, email, token, sendRequest(method, path, body) }`.
 */
export async function createAccount(
  page,
  { email = createEmailAddress(), deviceName = 'iPhone 15', records = {} } = {},
) {
  async function sendRequest(method, path, { body, headers }) {
    const options = { method, headers, data: body, failOnStatusCode: true };
    const response = await page.request.fetch(path, options);
    return response.status() === 204 ? null : response.json();
  }

  const { userId, token } = await sendRequest('POST', '/dev/sessions', {
    body: { email, deviceName, records },
  });
  const headers = { authorization: `Bearer ${token}` };
  return {
    accountId: userId,
    email,
    token,
    sendRequest: (method, path, body) => sendRequest(method, path, { body, headers }),
  };
}

/**
 * Opens the app in a new, onboarded account that has `records` on the phone and on the server. The
 * other options go to `openApp`. Resolves to the result of `createAccount`.
 */
export async function openSignedInApp(page, { email, records, ...options } = {}) {
  const allRecords = { profiles: [buildProfile()], ...records };
  const account = await createAccount(page, { email, records: allRecords });
  await openApp(page, { ...account, ...options, records: allRecords });
  return account;
}
