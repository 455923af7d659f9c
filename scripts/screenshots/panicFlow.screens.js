import { test } from '@playwright/test';
import { BACKGROUNDS } from '@leeward/domain/options';
import { buildFlowSession, buildPreferences } from '../../domain/tests/recordBuilders.js';
import { completePanicFlow } from '../../tests/e2e/support/panicFlow.js';
import { openApp, pressButton } from '../../tests/e2e/support/preview.js';
import { captureScreen } from './support/captureScreen.js';

const FLOW_PATH = '/panic-flow';

test('Panic Flow steps', async ({ page }) => {
  const records = {
    preferences: [
      buildPreferences({ triggers: ['work_stress', 'after_meal', 'being_alone', 'poor_sleep'] }),
    ],
    flowSessions: ['better', 'better', 'same', 'better', 'better'].map((outcome) =>
      buildFlowSession({ outcome }),
    ),
  };
  await page.clock.setFixedTime('2027-03-22T21:00:00Z');
  await openApp(page, { path: FLOW_PATH, records });
  await page.clock.setFixedTime('2027-03-22T21:00:15Z');
  await page.getByText('0:45 left').waitFor();
  await captureScreen(page, 'panicFlow-1-breathe');
  await pressButton(page, 'Pause');
  await captureScreen(page, 'panicFlow-1-breathe-paused');

  await pressButton(page, 'Next');
  await pressButton(page, 'Next');
  await captureScreen(page, 'panicFlow-2-wave-unrated');
  await page.clock.setFixedTime('2027-03-22T21:01:04Z');
  await pressButton(page, /^Higher/);
  await page.getByText('0:41 left').waitFor();
  await captureScreen(page, 'panicFlow-2-wave');

  await pressButton(page, 'Next');
  await page.getByRole('checkbox', { name: 'Work stress' }).click();
  await captureScreen(page, 'panicFlow-3-triggers');

  await pressButton(page, 'Next');
  await captureScreen(page, 'panicFlow-4-reset');

  await pressButton(page, 'Skip');
  await page.getByRole('radio', { name: 'Better' }).click();
  await pressButton(page, /^Lower/);
  await captureScreen(page, 'panicFlow-5-outcome');

  await pressButton(page, 'Finish');
  await captureScreen(page, 'panicFlow-6-next-better');
});

for (const outcome of ['Same', 'Worse']) {
  test(`Next menu after "${outcome}"`, async ({ page }) => {
    await openApp(page, { path: FLOW_PATH });
    await completePanicFlow(page, { outcome });
    await captureScreen(page, `panicFlow-6-next-${outcome.toLowerCase()}`);
  });
}

test('Panic Flow with a saved Why and a note that suggests a crisis', async ({ page }) => {
  const whyVideo = {
    id: 'why',
    localUri: 'why.mp4',
    durationSec: 20,
    createdAt: '2027-03-01T09:00:00.000Z',
  };
  await page.clock.setFixedTime('2027-03-22T21:00:00Z');
  await openApp(page, { path: FLOW_PATH, values: { whyVideo } });
  await pressButton(page, 'Next');
  await pressButton(page, /^Higher/);
  await captureScreen(page, 'panicFlow-2-wave-why');

  await pressButton(page, 'Next');
  await page.getByLabel('In your own words').fill('I don’t want to be alive any more');
  await pressButton(page, 'Next');
  await captureScreen(page, 'panicFlow-4-reset-crisis');

  await pressButton(page, 'Skip');
  await page.getByRole('radio', { name: 'Same' }).click();
  await pressButton(page, 'Finish');
  await captureScreen(page, 'panicFlow-6-next-crisis');
});

test('Next menu on a full disk', async ({ page }) => {
  await openApp(page, { path: FLOW_PATH });
  await page.evaluate(() => {
    window.leeward.services.storage.setItem = () => Promise.reject(new Error('disk is full'));
  });
  await completePanicFlow(page);
  await page.getByText('You can carry on.').waitFor({ state: 'hidden' });
  await captureScreen(page, 'panicFlow-6-next-full-disk');
});

for (const background of BACKGROUNDS) {
  test(`Welcome over the ${background} background`, async ({ page }) => {
    await openApp(page, { records: { preferences: [buildPreferences({ background })] } });
    await captureScreen(page, `welcome-${background}`);
  });
}
