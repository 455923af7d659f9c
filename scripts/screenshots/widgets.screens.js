import { test } from '@playwright/test';
import { buildFlowSession, buildProfile } from '../../domain/tests/recordBuilders.js';
import { navigateTo, openApp } from '../../tests/e2e/support/preview.js';
import { captureScreen } from './support/captureScreen.js';

test('the steps for each surface', async ({ page }) => {
  await openApp(page, { records: { profiles: [buildProfile()] } });
  await navigateTo(page, 'Widgets');
  await captureScreen(page, 'widgets-home-screen');

  await page.getByRole('radio', { name: 'Lock screen' }).click();
  await captureScreen(page, 'widgets-lock-screen');

  await page.getByRole('radio', { name: 'Watch' }).click();
  await captureScreen(page, 'widgets-watch');
});

test('the widget suggestion on Home', async ({ page }) => {
  await openApp(page, {
    records: { profiles: [buildProfile()], flowSessions: [buildFlowSession()] },
  });
  await page.getByRole('button', { name: 'Show me how' }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'widgets-suggestion');
});
