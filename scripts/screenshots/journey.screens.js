import { addMilliseconds, DAY_MS } from '@leeward/domain/localDate';
import { test } from '@playwright/test';
import { buildSampleHistory } from '../../dev/sampleHistory.js';
import { buildEntitlement } from '../../domain/tests/entitlementBuilder.js';
import {
  buildDailySignal,
  buildFlowSession,
  buildLapse,
  buildPreferences,
  buildProfile,
  buildQuitPlan,
} from '../../domain/tests/recordBuilders.js';
import { navigateTo, openApp, pressButton } from '../../tests/e2e/support/preview.js';
import { captureScreen } from './support/captureScreen.js';
import { scrollToHeading } from './support/scrollToHeading.js';

const NOW = '2027-03-22T12:00:00.000Z';
const PREMIUM_VALUES = { entitlement: buildEntitlement() };

function getPastInstant(dayCount) {
  return addMilliseconds(NOW, -dayCount * DAY_MS);
}

function buildQuitRecords({ background, quitPlans, lapses = [] }) {
  return {
    profiles: [buildProfile({ behaviours: quitPlans.map(({ behaviour }) => behaviour) })],
    preferences: [buildPreferences({ background })],
    quitPlans,
    lapses,
  };
}

async function openJourney(page, records, values) {
  await page.clock.install({ time: NOW });
  await openApp(page, { records, values });
  await page.getByRole('tab', { name: 'Journey' }).click();
}

test('the Journey with 90 days of records', async ({ page }) => {
  await openJourney(page, buildSampleHistory({ now: NOW }));
  await captureScreen(page, 'journey-celebration');
  await pressButton(page, 'Dismiss');
  await captureScreen(page, 'journey');

  await pressButton(page, /^Day 90/);
  await captureScreen(page, 'journey-milestone');
  await pressButton(page, 'Close');

  await scrollToHeading(page, 'Achievements');
  await captureScreen(page, 'journey-middle');
  await scrollToHeading(page, 'Showing up');
  await captureScreen(page, 'journey-bottom');
});

test('the Journey with no records', async ({ page }) => {
  await openJourney(page, buildQuitRecords({ background: 'shore', quitPlans: [] }));
  await captureScreen(page, 'journey-empty');
  await scrollToHeading(page, 'Achievements');
  await captureScreen(page, 'journey-empty-middle');
});

test('the Journey with three records', async ({ page }) => {
  await openJourney(page, {
    profiles: [buildProfile({ focus: 'anxiety' })],
    preferences: [buildPreferences({ background: 'dawn' })],
    flowSessions: [buildFlowSession({ localDate: '2027-03-19' })],
    dailySignals: ['2027-03-20', '2027-03-21'].map((date) => buildDailySignal({ date })),
  });
  await pressButton(page, 'Dismiss');
  await captureScreen(page, 'journey-three-records');
});

test('the Journey with five years of records', async ({ page }) => {
  await openJourney(page, {
    ...buildSampleHistory({ now: NOW, dayCount: 1826 }),
    preferences: [buildPreferences({ background: 'night' })],
    lapses: [],
  });
  await pressButton(page, 'Dismiss');
  await captureScreen(page, 'journey-five-years');
});

test('the Journey with several behaviours', async ({ page }) => {
  const quitPlans = [
    buildQuitPlan({
      behaviour: 'smoking',
      quitAt: getPastInstant(115),
      dailyCost: 14.6,
      currency: 'GBP',
    }),
    buildQuitPlan({ behaviour: 'social_media', quitAt: getPastInstant(5) }),
    buildQuitPlan({
      behaviour: 'other',
      customName: 'Late-night online shopping',
      quitAt: getPastInstant(9),
    }),
  ];
  await openJourney(page, buildQuitRecords({ background: 'forest', quitPlans }));
  await pressButton(page, 'Dismiss');
  await captureScreen(page, 'journey-behaviours');
  await page.getByRole('radio', { name: 'Late-night online shopping' }).click();
  await captureScreen(page, 'journey-custom-behaviour');
});

test('the Journey before the quit date', async ({ page }) => {
  const quitPlans = [buildQuitPlan({ quitAt: '2027-03-26T09:00:00.000Z' })];
  await openJourney(page, {
    ...buildQuitRecords({ background: 'dunes', quitPlans }),
    dailySignals: [buildDailySignal()],
  });
  await captureScreen(page, 'journey-celebration-achievement');
  await pressButton(page, 'Dismiss');
  await captureScreen(page, 'journey-future');
});

test('recording and removing a lapse', async ({ page }) => {
  await openJourney(page, buildSampleHistory({ now: NOW }));
  await pressButton(page, 'I slipped');
  await captureScreen(page, 'journey-lapse-editor');
  await pressButton(page, 'Save');
  await captureScreen(page, 'journey-lapse-response');

  await pressButton(page, 'Back to my Journey');
  await pressButton(page, 'History');
  await captureScreen(page, 'journey-lapse-history');

  await pressButton(page, 'Edit the slip on 22 Mar 2027');
  await pressButton(page, /Change the time$/);
  await pressButton(page, 'Later: Hour');
  await pressButton(page, 'Set time');
  await captureScreen(page, 'journey-lapse-error');

  await pressButton(page, 'Back');
  await pressButton(page, 'Remove the slip on 22 Mar 2027');
  await pressButton(page, /^Remove the slip/);
  await captureScreen(page, 'journey-lapse-history-empty');
});

test('an alcohol lapse', async ({ page }) => {
  const quitPlans = [buildQuitPlan({ behaviour: 'alcohol' })];
  const lapses = [buildLapse({ quitPlanId: 'alcohol' })];
  await openJourney(page, buildQuitRecords({ background: 'dawn', quitPlans, lapses }));
  await pressButton(page, 'I slipped');
  await pressButton(page, 'Save');
  await captureScreen(page, 'journey-lapse-alcohol');
});

test('a lapse whose note suggests a crisis', async ({ page }) => {
  await openJourney(page, buildQuitRecords({ background: 'shore', quitPlans: [buildQuitPlan()] }));
  await pressButton(page, 'I slipped');
  await page.getByLabel('What was going on?').fill('I don’t want to be alive any more');
  await pressButton(page, 'Save');
  await captureScreen(page, 'journey-lapse-crisis');
});

test('achievements', async ({ page }) => {
  await openJourney(page, buildSampleHistory({ now: NOW, dayCount: 10 }));
  await navigateTo(page, 'Achievements');
  await captureScreen(page, 'journey-achievements');
  await pressButton(page, /^First flow/);
  await captureScreen(page, 'journey-achievement-earned');
  await pressButton(page, 'Close');
  await pressButton(page, /^Plan in place/);
  await captureScreen(page, 'journey-achievement-locked');
});

test('saved quotes', async ({ page }) => {
  const aiReply = {
    id: '0d6f1c0e-3a55-4c0b-8f43-5b7d7e1f2a10',
    text: 'You brought that from a 7 down to a 3, at the hour you find hardest. Could you make a cold drink and take it to another room?',
    savedAt: getPastInstant(2),
  };
  await openJourney(page, { profiles: [buildProfile()], savedQuotes: [aiReply] });
  await page.getByRole('checkbox', { name: 'Save quote' }).click();
  await pressButton(page, /^Saved quotes/);
  await captureScreen(page, 'journey-quotes');

  await page.getByRole('button', { name: 'Remove quote' }).first().click();
  await pressButton(page, 'Remove quote');
  await captureScreen(page, 'journey-quotes-empty');
});

test('guidance with Premium', async ({ page }) => {
  await openJourney(page, buildSampleHistory({ now: NOW }), PREMIUM_VALUES);
  await pressButton(page, /Read your guidance$/);
  await captureScreen(page, 'journey-guidance');
  await scrollToHeading(page, 'What to plan for');
  await captureScreen(page, 'journey-guidance-patterns');
  await pressButton(page, /Days 30 to 89$/);
  await captureScreen(page, 'journey-guidance-stage');
});

test('guidance with Premium and no records', async ({ page }) => {
  await openJourney(page, { profiles: [buildProfile({ focus: 'anxiety' })] }, PREMIUM_VALUES);
  await navigateTo(page, 'Guidance');
  await scrollToHeading(page, 'Try this');
  await captureScreen(page, 'journey-guidance-empty');
});

test('guidance in the first week without alcohol', async ({ page }) => {
  const quitPlans = [buildQuitPlan({ behaviour: 'alcohol', quitAt: getPastInstant(1) })];
  await openJourney(page, buildQuitRecords({ background: 'dawn', quitPlans }), PREMIUM_VALUES);
  await navigateTo(page, 'Guidance');
  await captureScreen(page, 'journey-guidance-withdrawal');
});

test('guidance without Premium', async ({ page }) => {
  await openJourney(page, buildSampleHistory({ now: NOW, dayCount: 9 }));
  await navigateTo(page, 'Guidance');
  await page.getByRole('button', { name: 'See Premium' }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'journey-guidance-locked');
});
