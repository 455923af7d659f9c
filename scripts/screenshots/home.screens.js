import { test } from '@playwright/test';
import { buildSampleHistory } from '../../dev/sampleHistory.js';
import {
  buildDailySignal,
  buildPreferences,
  buildProfile,
  buildQuitPlan,
} from '../../domain/tests/recordBuilders.js';
import { navigateTo, openApp, pressButton } from '../../tests/e2e/support/preview.js';
import { captureScreen } from './support/captureScreen.js';
import { waitForTransition } from './support/waitForTransition.js';

const NOW = '2027-03-22T19:00:00.000Z';

test.beforeEach(({ page }) => page.clock.install({ time: NOW }));

test('Home without records', async ({ page }) => {
  await openApp(page, { records: { profiles: [buildProfile()] } });
  await captureScreen(page, 'home-empty');
  await page.getByText('For the hardest days').scrollIntoViewIfNeeded();
  await captureScreen(page, 'home-shortcuts');
});

test('Home with three check-ins and several behaviours', async ({ page }) => {
  const quitPlans = [
    buildQuitPlan(),
    buildQuitPlan({ behaviour: 'social_media', quitAt: '2027-03-26T09:00:00.000Z' }),
    buildQuitPlan({ behaviour: 'alcohol', quitAt: '2023-01-01T09:00:00.000Z' }),
    buildQuitPlan({ behaviour: 'gaming' }),
  ];
  const records = {
    profiles: [buildProfile({ behaviours: quitPlans.map((plan) => plan.behaviour) })],
    preferences: [buildPreferences({ background: 'night' })],
    quitPlans,
    dailySignals: ['2027-03-20', '2027-03-21', '2027-03-22'].map((date) =>
      buildDailySignal({ date }),
    ),
  };
  await openApp(page, { records });
  await captureScreen(page, 'home-focus');
  await page.getByRole('checkbox').click();
  await pressButton(page, /^Streak/);
  await captureScreen(page, 'home-streak');
});

test('Home with five years of records', async ({ page }) => {
  await openApp(page, { records: buildSampleHistory({ now: NOW, dayCount: 1826 }) });
  await captureScreen(page, 'home');
});

test('Home before onboarding', async ({ page }) => {
  await openApp(page);
  await navigateTo(page, 'Tabs');
  await waitForTransition(page, 'Finish setting up');
  await captureScreen(page, 'home-set-up');
});

test('Home of a supporter', async ({ page }) => {
  const records = {
    profiles: [buildProfile({ role: 'supporter', displayName: 'Jo' })],
    preferences: [buildPreferences({ background: 'dawn' })],
  };
  await openApp(page, { records });
  await captureScreen(page, 'home-supporter');
});
