import { test } from '@playwright/test';
import { selectOption } from '../../tests/e2e/support/onboarding.js';
import { openApp, pressButton } from '../../tests/e2e/support/preview.js';
import { captureScreen } from './support/captureScreen.js';

async function captureStep(page, name) {
  await captureScreen(page, `onboarding-${name}`);
  await pressButton(page, 'Continue');
}

test('every onboarding step', async ({ page }) => {
  await openApp(page);
  await pressButton(page, 'Set up my support');
  await captureStep(page, '01-focus');

  await selectOption(page, 'checkbox', 'Alcohol');
  await captureStep(page, '02-behaviours');
  await selectOption(page, 'checkbox', 'I’ve read');
  await captureStep(page, '03-withdrawal');
  await page.getByLabel('What did it cost').fill('4.60');
  await captureStep(page, '04-quit-plan');

  await selectOption(page, 'checkbox', 'Work stress');
  await selectOption(page, 'checkbox', 'Being alone');
  await captureStep(page, '05-triggers');
  await selectOption(page, 'checkbox', 'Restless');
  await captureStep(page, '06-warning-signs');
  await selectOption(page, 'checkbox', 'Sleep better');
  await captureStep(page, '07-goals');
  await captureStep(page, '08-coaching-style');
  await captureStep(page, '09-voice');
  await captureStep(page, '10-background');

  await captureScreen(page, 'onboarding-11-ai-consent');
  await pressButton(page, 'Agree and turn on AI');
  await captureScreen(page, 'onboarding-12-ai-consent-error');
  await pressButton(page, 'Not now');

  await page.getByLabel('First name').fill('Sam');
  await captureStep(page, '13-name');
  await captureScreen(page, 'onboarding-14-disclaimer');
});

test('Welcome with onboarding in progress', async ({ page }) => {
  await openApp(page, { values: { onboardingStepId: 'goals' } });
  await captureScreen(page, 'onboarding-resume');
});
