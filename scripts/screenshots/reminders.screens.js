import { test } from '@playwright/test';
import { navigateTo, openApp, pressButton } from '../../tests/e2e/support/preview.js';
import { buildReminderData } from '../../tests/support/reminders.js';
import { captureScreen } from './support/captureScreen.js';
import { waitForTransition } from './support/waitForTransition.js';

const storedData = buildReminderData(
  [
    { time: '19:45', kind: 'custom', label: 'Put the kettle on and text Jo', days: [5, 6] },
    { time: '09:00', kind: 'checkin' },
    { time: '23:00', kind: 'focus', days: [1] },
  ],
  { quietStart: '22:00', quietEnd: '07:00' },
);

async function openReminders(page, options) {
  await page.clock.setSystemTime('2027-03-22T12:00:00Z');
  await openApp(page, options);
  await navigateTo(page, 'Reminders');
  await waitForTransition(page, 'Mute during quiet hours');
}

test('the first reminder', async ({ page }) => {
  await openReminders(page, buildReminderData([]));
  await captureScreen(page, 'reminders-empty');
  await pressButton(page, 'Add a reminder');
  await captureScreen(page, 'reminders-new');
  await pressButton(page, /^Change time/);
  await captureScreen(page, 'reminders-time-picker');
  await pressButton(page, 'Set time');

  await page.evaluate(() => window.leeward.services.pushGateway.setSchedulingError(true));
  await pressButton(page, 'Save');
  await page.getByText('couldn’t schedule').waitFor();
  await page.getByText('Reminder saved.').waitFor({ state: 'hidden' });
  await captureScreen(page, 'reminders-scheduling-error');
});

test('saved reminders', async ({ page }) => {
  await openReminders(page, storedData);
  await captureScreen(page, 'reminders-list');

  await navigateTo(page, 'ReminderNote', { reminderId: storedData.records.reminders[0].id });
  await captureScreen(page, 'reminders-note');
  await pressButton(page, 'I’m okay');

  await pressButton(page, /^Edit Put the kettle/);
  await captureScreen(page, 'reminders-edit');
  await pressButton(page, 'Back');

  await pressButton(page, /^Edit Today’s Focus/);
  await page.getByRole('checkbox', { name: 'Monday' }).click();
  await captureScreen(page, 'reminders-edit-error');
});

test('reminders without permission', async ({ page }) => {
  await openReminders(page, { ...storedData, deviceValues: {} });
  await captureScreen(page, 'reminders-permission');
  await page.evaluate(() => window.leeward.services.pushGateway.setPermitted(false));
  await pressButton(page, 'Allow notifications');
  await captureScreen(page, 'reminders-denied');
});

test('the reminder limit', async ({ page }) => {
  await openApp(page, buildReminderData(Array(8).fill({ kind: 'custom' })));
  await navigateTo(page, 'ReminderEditor', { time: '19:45' });
  await captureScreen(page, 'reminders-limit');
});
