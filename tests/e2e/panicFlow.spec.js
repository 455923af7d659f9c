import { expect, test } from '@playwright/test';
import { advanceToTriggerStep, completePanicFlow } from './support/panicFlow.js';
import { openApp, pressButton, readStoredRecords } from './support/preview.js';

test('a guest completes Panic Flow offline on a fresh install @acceptance-01', async ({
  page,
  context,
}) => {
  await openApp(page);
  await page.waitForLoadState('networkidle');
  await context.setOffline(true);
  const requestedUrls = [];
  page.on('request', (request) => requestedUrls.push(request.url()));

  await pressButton(page, 'Start Panic Flow now');
  await completePanicFlow(page);

  await expect(page.getByRole('heading', { name: 'You rode it out.' })).toBeVisible();
  expect(await readStoredRecords(page, 'flowSessions')).toMatchObject([
    {
      state: 'completed',
      outcome: 'better',
      intensityStart: 6,
      intensityEnd: 4,
      triggers: ['work_stress'],
    },
  ]);
  expect(requestedUrls).toEqual([]);
});

test('a restart during the wave resumes at the wave', async ({ page }) => {
  await openApp(page);
  await pressButton(page, 'Start Panic Flow now');
  await pressButton(page, 'Next');

  await page.goto('/');

  await expect(page.getByRole('heading', { name: 'Ride the wave' })).toBeVisible();
});

test('a double tap on Finish leaves the Next menu open', async ({ page }) => {
  await page.clock.install({ time: '2027-03-22T03:00:00Z' });
  await openApp(page, { path: '/panic-flow' });
  await advanceToTriggerStep(page);
  await pressButton(page, 'Skip');
  await pressButton(page, 'Skip');
  await page.getByRole('radio', { name: 'Worse' }).click();
  await page.clock.pauseAt('2027-03-22T03:05:00Z');

  await page.getByRole('button', { name: 'Finish' }).dblclick();
  await page.clock.resume();

  await pressButton(page, /^Support services, Speak/);
  await expect(page.getByRole('button', { name: 'Call 999' })).toBeVisible();
});
