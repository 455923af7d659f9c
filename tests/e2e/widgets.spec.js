import { expect, test } from '@playwright/test';
import { buildProfile } from '../../domain/tests/recordBuilders.js';
import { completePanicFlow } from './support/panicFlow.js';
import { openApp, pressButton, readStoredRecords } from './support/preview.js';

const WIDGET_PATH = '/panic-flow?source=widget';

async function expectWidgetFlowAtBreathe(page) {
  await expect(page.getByText('In 4 · Hold 4 · Out 6')).toBeVisible();
  await expect
    .poll(() => readStoredRecords(page, 'flowSessions'))
    .toMatchObject([{ source: 'widget', state: 'active', steps: ['breathe'] }]);
}

test('the widget link opens Breathe when signed out @acceptance-02', async ({ page }) => {
  await openApp(page, { path: WIDGET_PATH });

  await expectWidgetFlowAtBreathe(page);
});

test('the widget link opens Breathe when signed in, with the app lock on and the API unreachable @acceptance-02', async ({
  page,
}) => {
  // The handler never responds, so a launch that awaited a request would not reach Breathe.
  await page.route('**/v1/**', () => {});

  await openApp(page, {
    path: WIDGET_PATH,
    accountId: '3f0c6a1e-8d52-4b7a-9c14-6e2b5d9a7f03',
    deviceValues: { isAppLockEnabled: true },
    records: { profiles: [buildProfile()] },
  });

  await expectWidgetFlowAtBreathe(page);
});

test('with the app lock on, a widget flow asks to unlock only for the safety plan', async ({
  page,
}) => {
  await openApp(page, {
    path: WIDGET_PATH,
    deviceValues: { isAppLockEnabled: true },
    records: { profiles: [buildProfile()] },
  });
  await completePanicFlow(page);
  await pressButton(page, /^Support services, Speak/);
  await expect(page.getByRole('button', { name: 'Call 999' })).toBeVisible();

  await pressButton(page, /safety plan/i);
  await expect(page.getByRole('heading', { name: 'Leeward is locked' })).toBeVisible();
  await pressButton(page, 'Unlock');

  await expect(page.getByRole('button', { name: 'Add a warning sign' })).toBeVisible();
});
