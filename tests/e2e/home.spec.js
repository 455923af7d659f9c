import { DAY_MS } from '@leeward/domain/localDate';
import { expect, test } from '@playwright/test';
import {
  buildDailySignal,
  buildFlowSession,
  buildProfile,
} from '../../domain/tests/recordBuilders.js';
import { openApp } from './support/preview.js';

test('a streak of 3 shows 0 after two days without activity @acceptance-07', async ({ page }) => {
  const records = {
    profiles: [buildProfile()],
    dailySignals: ['2027-03-15', '2027-03-17'].map((date) => buildDailySignal({ date })),
    flowSessions: [buildFlowSession({ localDate: '2027-03-16' })],
  };
  await page.clock.install({ time: '2027-03-17T12:00:00Z' });
  await openApp(page, { records });
  await expect(page.getByRole('button', { name: /^Streak: 3 days/ })).toBeVisible();

  await page.clock.fastForward(2 * DAY_MS);

  await expect(page.getByRole('button', { name: /^Streak: 0 days/ })).toBeVisible();
});
