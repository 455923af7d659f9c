import { addDays } from '@leeward/domain/localDate';
import { STORE_ACCOUNT_KEY } from '../../../dev/fakes/billingService.js';
import { buildFlowSession } from '../../../domain/tests/recordBuilders.js';
import { waitUntilAppIsReady } from './preview.js';

export const TRIAL_LABEL = 'Start my 7-day free trial';

/** Builds a session at 09:00 on each of the `dayCount` dates before today. */
export function buildDailyFlowSessions(dayCount) {
  // The server checks a receipt against the real clock, so these tests cannot fix the date.
  const utcDate = new Date().toISOString().slice(0, 10);
  return Array.from({ length: dayCount }, (_, index) =>
    buildFlowSession({ localDate: addDays(utcDate, index - dayCount) }),
  );
}

/** Calls `method` of the fake billing service with `value`. */
export function controlStore(page, method, value) {
  return page.evaluate((call) => window.leeward.services.billing[call.method](call.value), {
    method,
    value,
  });
}

/** Fails the requests to /v1/entitlement whose method is one of `methods`. */
export function blockEntitlementRequests(page, methods = ['GET', 'POST']) {
  return page.route('**/v1/entitlement', (route) =>
    methods.includes(route.request().method()) ? route.abort() : route.continue(),
  );
}

/** Erases everything on the phone except the store account, and starts the app again. */
export async function reinstallApp(page) {
  // This page shares the app's storage, and runs no code that could write to it.
  await page.goto('/health');
  await page.evaluate((keptKey) => {
    for (const key of Object.keys(localStorage)) if (key !== keptKey) localStorage.removeItem(key);
  }, STORE_ACCOUNT_KEY);
  await page.goto('/');
  await waitUntilAppIsReady(page);
}
