import { expect, test } from '@playwright/test';
import { buildProfile } from '../../domain/tests/recordBuilders.js';
import { buildReminderData } from '../support/reminders.js';
import { rateDay } from './support/dailySignal.js';
import { navigateTo, openApp, pressButton } from './support/preview.js';

function pressLatestNotification(page) {
  return page.evaluate(() => {
    const { pushGateway } = window.leeward.services;
    pushGateway.emitPress(pushGateway.listShown().at(-1).data);
  });
}

test('quiet hours of 22:00 to 07:00 mute a 23:00 reminder @acceptance-10', async ({ page }) => {
  await page.clock.setSystemTime('2027-03-22T20:00:00Z');
  // The 21:00 reminder shows that delivery works outside quiet hours.
  await openApp(page, buildReminderData([{ time: '21:00', kind: 'focus' }]));
  await navigateTo(page, 'Reminders');

  await pressButton(page, 'Add a reminder');
  await pressButton(page, /^Change time/);
  await pressButton(page, '22:00');
  await pressButton(page, 'Later: Hour');
  await pressButton(page, 'Set time');
  await pressButton(page, 'Save');
  await page.getByRole('switch', { name: 'Mute during quiet hours' }).click();
  await expect(page.getByRole('button', { name: /23:00.*Muted by quiet hours/ })).toBeVisible();
  await page.clock.setSystemTime('2027-03-23T08:00:00Z');

  const notifications = await page.evaluate(() => window.leeward.services.pushGateway.listShown());
  expect(notifications).toMatchObject([{ notifyAt: '2027-03-22T21:00:00.000Z' }]);
});

test('a daily reminder leads to a week of check-ins across a clock change', async ({ page }) => {
  test.slow();
  await page.clock.setSystemTime('2027-03-23T20:00:00Z');
  await openApp(page, { records: { profiles: [buildProfile()] } });
  await page.getByRole('tab', { name: 'Profile' }).click();
  await pressButton(page, /^Reminders/);
  await pressButton(page, 'Add a reminder');
  await pressButton(page, 'Save');
  await expect(page.getByRole('switch', { name: /^Daily Signal at/ })).toBeChecked();

  for (const dayOfMonth of [24, 25, 26, 27, 28, 29, 30]) {
    await page.clock.setSystemTime(`2027-03-${dayOfMonth}T09:05:00Z`);
    await page.clock.fastForward('01:00');
    await pressLatestNotification(page);
    await rateDay(page, { mood: 4, craving: 4, sleep: 3 });
    await pressButton(page, 'Get today’s focus');
    await pressButton(page, 'Back to Home');
  }

  await expect(page.getByRole('button', { name: /^Streak: 7 days/ })).toBeVisible();
});
