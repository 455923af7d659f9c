import { expect, test } from '@playwright/test';
import { buildProfile } from '../../domain/tests/recordBuilders.js';
import { rateDay } from './support/dailySignal.js';
import { openApp, pressButton, readStoredRecords } from './support/preview.js';

test('editing a check-in keeps one record and changes the Focus @acceptance-06', async ({
  page,
}) => {
  await page.clock.install({ time: '2027-03-22T09:00:00Z' });
  await openApp(page, { records: { profiles: [buildProfile()] } });
  await pressButton(page, /^Daily Signal/);
  await rateDay(page, { mood: 3, craving: 8, sleep: 3 });
  await pressButton(page, 'Get today’s focus');
  await expect(page.getByText('Today’s Focus · Urge plan')).toBeVisible();

  await pressButton(page, 'Edit check-in');
  await rateDay(page, { mood: 4, craving: 2, sleep: 3 });
  await pressButton(page, 'Update today’s focus');

  await expect(page.getByRole('heading', { name: 'Take a five-minute step' })).toBeVisible();
  expect(await readStoredRecords(page, 'dailySignals')).toMatchObject([
    { date: '2027-03-22', mood: 4, craving: 2 },
  ]);
});
