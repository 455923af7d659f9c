import { addDays, getLocalDate } from '@leeward/domain/localDate';
import { test } from '@playwright/test';
import { buildSampleHistory } from '../../dev/sampleHistory.js';
import { buildEntitlement } from '../../domain/tests/entitlementBuilder.js';
import {
  buildDailySignal,
  buildFlowSession,
  buildProfile,
} from '../../domain/tests/recordBuilders.js';
import { navigateTo, openApp, pressButton } from '../../tests/e2e/support/preview.js';
import { captureScreen } from './support/captureScreen.js';
import { scrollToHeading } from './support/scrollToHeading.js';

const now = new Date().toISOString();
const localDate = getLocalDate(now);
const profiles = [buildProfile()];
const premiumValues = { entitlement: buildEntitlement() };

async function openScreen(page, name, storedData) {
  await openApp(page, storedData);
  await navigateTo(page, name);
  await page.getByRole('heading', { name, exact: true }).waitFor();
}

function selectOption(page, name) {
  return page.getByRole('radio', { name, exact: true }).click();
}

/** Captures the top of the screen, then the part that starts at each of `sectionTitles`. */
async function captureSections(page, name, sectionTitles) {
  await captureScreen(page, name);
  for (const [index, title] of sectionTitles.entries()) {
    const heading = page.getByText(title, { exact: true }).last();
    await heading.evaluate((element) => {
      element.style.scrollMarginTop = '24px';
      element.scrollIntoView();
    });
    await captureScreen(page, `${name}-${index + 2}`);
  }
}

test('stats and history with no records', async ({ page }) => {
  await openScreen(page, 'Stats', { records: { profiles } });
  await captureScreen(page, 'stats-empty');
  await navigateTo(page, 'History');
  await captureScreen(page, 'history-empty');
  await navigateTo(page, 'HistoryEntry', { collection: 'dailySignals', recordId: '2027-03-01' });
  await captureScreen(page, 'history-entry-missing');
});

test('stats with three records', async ({ page }) => {
  const records = {
    profiles,
    flowSessions: [
      buildFlowSession({
        localDate,
        triggers: ['work_stress', 'Waiting for the landlord to call back about the deposit'],
      }),
    ],
    dailySignals: [
      buildDailySignal({ date: addDays(localDate, -1) }),
      buildDailySignal({ date: localDate, mood: 4 }),
    ],
  };
  await openScreen(page, 'Stats', { records });
  await captureSections(page, 'stats-three', ['Risk windows', 'Day by day', 'Recovery patterns']);
});

test('stats when flows end worse', async ({ page }) => {
  const flowSessions = ['worse', 'same', 'worse'].map((outcome) =>
    buildFlowSession({ localDate, outcome, intensityEnd: 8 }),
  );
  await openScreen(page, 'Stats', { records: { profiles, flowSessions } });
  await scrollToHeading(page, '3 flows in the last 7 days');
  await captureScreen(page, 'stats-support');
});

test('free stats', async ({ page }) => {
  await openScreen(page, 'Stats', { records: buildSampleHistory({ now }) });
  await captureSections(page, 'stats-free', ['Risk windows', 'Day by day', 'Recovery patterns']);
});

test('Premium stats', async ({ page }) => {
  await openScreen(page, 'Stats', { records: buildSampleHistory({ now }), values: premiumValues });
  await selectOption(page, '90 days');
  await captureSections(page, 'stats-90-days', [
    'Risk windows',
    'What helped',
    'Mood',
    'Recovery patterns',
    'Intensity over time',
  ]);
  await selectOption(page, '30 days');
  await captureSections(page, 'stats-30-days', ['Day by day']);
});

test('stats with five years of records', async ({ page }) => {
  const records = buildSampleHistory({ now, dayCount: 1826 });
  await openScreen(page, 'Stats', { records, values: premiumValues });
  await selectOption(page, 'All');
  await captureSections(page, 'stats-five-years', ['Day by day', 'Days of the week']);
});

test('history', async ({ page }) => {
  const records = buildSampleHistory({ now });
  const openEntry = (collection, predicate) =>
    navigateTo(page, 'HistoryEntry', {
      collection,
      recordId: records[collection].findLast(predicate).id,
    });
  await openScreen(page, 'History', { records });
  await captureScreen(page, 'history');

  await openEntry('flowSessions', ({ note, triggers }) => note && triggers.length > 1);
  await captureScreen(page, 'history-flow');
  await openEntry('flowSessions', ({ source }) => source === 'watch');
  await captureScreen(page, 'history-watch');
  await openEntry('flowSessions', ({ state }) => state === 'abandoned');
  await captureScreen(page, 'history-abandoned');
  await openEntry('dailySignals', ({ note, bodySignals }) => note && bodySignals.length > 0);
  await captureScreen(page, 'history-check-in');
  await pressButton(page, 'Delete this entry');
  await captureScreen(page, 'history-delete');
});
