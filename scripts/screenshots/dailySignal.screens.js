import { test } from '@playwright/test';
import { buildPreferences, buildProfile } from '../../domain/tests/recordBuilders.js';
import { rateDay } from '../../tests/e2e/support/dailySignal.js';
import { openApp, pressButton } from '../../tests/e2e/support/preview.js';
import { captureScreen } from './support/captureScreen.js';

test('Daily Signal and its Focus', async ({ page }) => {
  const records = {
    profiles: [buildProfile({ behaviours: ['vaping'] })],
    preferences: [buildPreferences({ warningSigns: ['restless', 'racing_thoughts'] })],
  };
  await openApp(page, { records });
  await pressButton(page, /^Daily Signal/);
  await pressButton(page, 'Get today’s focus');
  await captureScreen(page, 'dailySignal-unrated');

  await rateDay(page, { mood: 4, craving: 8, sleep: 2 });
  await captureScreen(page, 'dailySignal');
  await pressButton(page, 'Get today’s focus');
  await captureScreen(page, 'dailySignal-focus');

  await page.getByRole('checkbox', { name: 'Mark as done' }).click();
  await pressButton(page, 'Edit check-in');
  await rateDay(page, { mood: 1, craving: 8, sleep: 2 });
  await page.getByRole('checkbox', { name: 'Restless' }).click();
  await page.getByLabel('Add a note').fill('Deadline tomorrow, and I skipped lunch.');
  await captureScreen(page, 'dailySignal-note');
  await pressButton(page, 'Update today’s focus');
  await captureScreen(page, 'dailySignal-warning-sign');

  await pressButton(page, 'Edit check-in');
  await page.getByLabel('Add a note').fill('I don’t want to be alive any more');
  await pressButton(page, 'Update today’s focus');
  await captureScreen(page, 'dailySignal-crisis');
});
