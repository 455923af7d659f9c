import { expect, test } from '@playwright/test';
import { buildProfile, buildQuitPlan } from '../../domain/tests/recordBuilders.js';
import { openApp, pressButton } from './support/preview.js';

// 00:30 on Sunday 21 March in London, and 17:30 on Saturday 20 March in Los Angeles.
const NOW = '2027-03-21T00:30:00Z';

/** Opens Home for a user who quit vaping 19 days ago, after they add gaming from yesterday. */
async function quitTwoBehaviours(page) {
  await page.clock.install({ time: NOW });
  await openApp(page, {
    records: { profiles: [buildProfile({ behaviours: ['vaping'] })], quitPlans: [buildQuitPlan()] },
  });
  await page.getByRole('tab', { name: 'Profile' }).click();
  await pressButton(page, /^Focus and goals/);
  await pressButton(page, /^Add something/);
  await pressButton(page, 'Gaming');
  await page.getByRole('radio', { name: 'Yesterday' }).click();
  await pressButton(page, 'Save');
  await page.getByRole('button', { name: /^Gaming, From/ }).waitFor();
  await pressButton(page, 'Back');
  await page.getByRole('tab', { name: 'Home' }).click();
}

async function recordGamingLapse(page) {
  await pressButton(page, /^Off gaming: 1 day/);
  await pressButton(page, 'I slipped');
  await pressButton(page, 'Save');
  await pressButton(page, 'Back to my Journey');
}

/** Resolves to a new page that runs the app in `timezoneId` on the storage of `page`. */
async function reopenInTimeZone({ browser, page, timezoneId }) {
  const storageState = await page.context().storageState();
  const newPage = await browser.newPage({ storageState, timezoneId });
  await newPage.clock.install({ time: await page.evaluate(() => Date.now()) });
  await openApp(newPage);
  return newPage;
}

test('a lapse restarts only the behaviour that was opened from Home', async ({ page }) => {
  await quitTwoBehaviours(page);

  await recordGamingLapse(page);
  await page.getByRole('tab', { name: 'Home' }).click();

  const trackCards = page.getByRole('button', { name: /^(Vape-free|Off gaming):/ });
  await expect(trackCards).toHaveText([/^Vape-free19 days/, /^Off gaming0 days/]);
});

test('a lapse recorded in London keeps its day and time in Los Angeles', async ({
  browser,
  page,
}) => {
  await quitTwoBehaviours(page);
  await recordGamingLapse(page);

  const newPage = await reopenInTimeZone({ browser, page, timezoneId: 'America/Los_Angeles' });
  await pressButton(newPage, /^Off gaming: 0 days/);
  await pressButton(newPage, 'History');

  await expect(newPage.getByText(/^Sunday, 0?0:3\d$/)).toBeVisible();
  await newPage.close();
});
