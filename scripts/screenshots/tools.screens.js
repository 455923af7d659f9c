import { test } from '@playwright/test';
import { buildEntitlement } from '../../domain/tests/entitlementBuilder.js';
import { buildPreferences, buildProfile } from '../../domain/tests/recordBuilders.js';
import {
  buildBreathingPattern,
  buildThoughtRecord,
  buildUrgePlan,
  buildUrgeProjection,
} from '../../domain/tests/toolBuilders.js';
import { navigateTo, openApp, pressButton } from '../../tests/e2e/support/preview.js';
import { captureScreen } from './support/captureScreen.js';

const settings = {
  profiles: [buildProfile({ behaviours: ['vaping'] })],
  preferences: [
    buildPreferences({ triggers: ['after_meal', 'work_stress', 'boredom'], goals: ['save_money'] }),
  ],
};
const records = {
  ...settings,
  urgePlans: [buildUrgePlan(), buildUrgePlan({ situation: 'I’m bored', fallbackAction: null })],
  thoughtRecords: [buildThoughtRecord()],
  urgeProjections: [buildUrgeProjection()],
  breathingPatterns: [buildBreathingPattern(), buildBreathingPattern({ name: 'Desk', holdSec: 0 })],
};

async function openWithPremium(page, routeName) {
  await openApp(page, { records, values: { entitlement: buildEntitlement() } });
  await navigateTo(page, routeName);
}

test('locked tools', async ({ page }) => {
  await openApp(page, { records: settings });
  for (const routeName of [
    'Tools',
    'UrgePlans',
    'ThoughtRecords',
    'UrgeProjections',
    'BreathingPatterns',
  ]) {
    await navigateTo(page, routeName);
    await captureScreen(page, `tools-locked-${routeName}`);
  }
});

test('entries after Premium ends', async ({ page }) => {
  await openApp(page, { records });
  await navigateTo(page, 'UrgeProjections');
  await captureScreen(page, 'tools-expired');
  await pressButton(page, /^Delete:/);
  await captureScreen(page, 'tools-delete');
});

test('if-then plans', async ({ page }) => {
  await openWithPremium(page, 'UrgePlans');
  await pressButton(page, 'Make a plan');
  await pressButton(page, 'Next');
  await captureScreen(page, 'tools-urgePlan-error');
  await pressButton(page, 'I’ve just finished eating');
  await pressButton(page, 'Next');
  await captureScreen(page, 'tools-urgePlan-action');
  await pressButton(page, 'Back');
  await pressButton(page, 'Back');
  await captureScreen(page, 'tools-urgePlans');
});

test('thought records', async ({ page }) => {
  await openWithPremium(page, 'ThoughtRecords');
  await pressButton(page, 'Show the details');
  await captureScreen(page, 'tools-thoughtRecords');
  await pressButton(page, /^Edit:/);
  for (const label of ['Next', 'Next', 'Skip']) await pressButton(page, label);
  await captureScreen(page, 'tools-thoughtRecord-evidence');
  await pressButton(page, 'Next');
  await captureScreen(page, 'tools-thoughtRecord-balanced');
});

test('playing an urge forward', async ({ page }) => {
  await openWithPremium(page, 'Tools');
  await captureScreen(page, 'tools');
  await pressButton(page, /^Play it forward/);
  await pressButton(page, 'Play an urge forward');
  await page.getByLabel('Your answer').fill('I want to hurt myself');
  await captureScreen(page, 'tools-urgeProjection-crisis');
});

test('breathing patterns', async ({ page }) => {
  await openWithPremium(page, 'BreathingPatterns');
  await page.getByRole('button', { name: 'Use in Panic Flow' }).first().click();
  await captureScreen(page, 'tools-breathingPatterns');
  await pressButton(page, 'Make a pattern');
  await captureScreen(page, 'tools-breathing-editor');
  await pressButton(page, 'Try it');
  await captureScreen(page, 'tools-breathing-practice');
});
