import { expect, test } from '@playwright/test';
import { buildReminderData } from '../support/reminders.js';
import { navigateTo, openApp, pressButton } from './support/preview.js';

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
