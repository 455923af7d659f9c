import { test } from '@playwright/test';
import { buildPreferences, buildProfile } from '../../domain/tests/recordBuilders.js';
import { buildSafetyPlan } from '../../domain/tests/toolBuilders.js';
import { navigateTo, openApp, pressButton } from '../../tests/e2e/support/preview.js';
import { captureScreen } from './support/captureScreen.js';

async function openSafetyPlan(page, records) {
  await openApp(page, { records: { profiles: [buildProfile()], ...records } });
  await navigateTo(page, 'SafetyPlan');
}

test('an empty safety plan', async ({ page }) => {
  await openSafetyPlan(page, {
    preferences: [buildPreferences({ warningSigns: ['isolating', 'tense_jaw'] })],
  });
  await captureScreen(page, 'safetyPlan-empty');
  await pressButton(page, 'Add a warning sign');
  await captureScreen(page, 'safetyPlan-add');
});

test('a complete safety plan', async ({ page }) => {
  await openSafetyPlan(page, { safetyPlans: [buildSafetyPlan()] });
  await captureScreen(page, 'safetyPlan');
  await page.getByText('Add a reason').scrollIntoViewIfNeeded();
  await captureScreen(page, 'safetyPlan-contacts');
  await pressButton(page, 'Edit: Jo');
  await captureScreen(page, 'safetyPlan-edit-contact');
});
