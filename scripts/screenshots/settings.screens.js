import { test } from '@playwright/test';
import {
  buildPreferences,
  buildProfile,
  buildQuitPlan,
} from '../../domain/tests/recordBuilders.js';
import { submitAnswer } from '../../tests/e2e/support/onboarding.js';
import { navigateTo, openApp, pressButton } from '../../tests/e2e/support/preview.js';
import { captureScreen } from './support/captureScreen.js';

const records = {
  profiles: [buildProfile({ behaviours: ['vaping', 'social_media'] })],
  quitPlans: [
    buildQuitPlan({ quitAt: '2026-12-22T09:00:00.000Z', dailyCost: 4.6, currency: 'GBP' }),
    buildQuitPlan({ behaviour: 'social_media' }),
  ],
  preferences: [
    buildPreferences({
      triggers: ['work_stress', 'poor_sleep', 'The commute'],
      goals: ['sleep_better', 'stay_quit'],
      aiConsent: true,
      quietStart: '22:00',
      quietEnd: '07:00',
    }),
  ],
};

async function openProfile(page, storedData) {
  await openApp(page, storedData);
  await navigateTo(page, 'Tabs', { screen: 'Profile' });
}

function setAuthenticationResult(page, result) {
  return page.evaluate((value) => window.leeward.services.appLock.setResult(value), result);
}

test('Profile', async ({ page }) => {
  await openProfile(page, { records: { ...records, quitPlans: [] } });
  await captureScreen(page, 'settings-profile');
  await page.getByText('About Leeward').scrollIntoViewIfNeeded();
  await captureScreen(page, 'settings-profile-end');
  await pressButton(page, /^Your name/);
  await captureScreen(page, 'settings-name');
});

test('Profile of a supporter', async ({ page }) => {
  const profile = buildProfile({ role: 'supporter', displayName: 'Alexandria Featherstonehaugh' });
  await openProfile(page, { records: { profiles: [profile] } });
  await captureScreen(page, 'settings-profile-supporter');
});

test('focus and quit plans', async ({ page }) => {
  await openApp(page, { records });
  await navigateTo(page, 'FocusSettings');
  await captureScreen(page, 'settings-focus');

  await pressButton(page, /^Vaping, From/);
  await captureScreen(page, 'settings-quit-plan');
  await pressButton(page, /choose another date$/);
  await captureScreen(page, 'settings-date-picker');
  await pressButton(page, 'Close');
  await pressButton(page, 'Stop counting this');
  await captureScreen(page, 'settings-quit-plan-remove');
  await pressButton(page, 'Stop counting');

  await pressButton(page, /^Add something to quit/);
  await captureScreen(page, 'settings-quit-plan-behaviour');
  await pressButton(page, 'Another behaviour');
  await submitAnswer(page, 'checkbox', 'I’ve read');
  await page.getByLabel('What did it cost').fill('a fiver');
  await pressButton(page, 'Save');
  await captureScreen(page, 'settings-quit-plan-errors');
});

test('AI settings', async ({ page }) => {
  await openApp(page, { records });
  await navigateTo(page, 'AiSettings');
  await captureScreen(page, 'settings-ai');

  const consentSwitch = page.getByRole('switch', { name: 'Use the AI companion' });
  await consentSwitch.click();
  await consentSwitch.click();
  await captureScreen(page, 'settings-ai-consent');
});

for (const [name, route, params] of [
  ['breathing', 'BreathingSettings'],
  ['appearance', 'AppearanceSettings'],
  ['triggers', 'AnswerEditor', { question: 'triggers' }],
  ['about', 'About'],
  ['privacy-policy', 'Legal', { document: 'privacy' }],
  ['terms', 'Legal', { document: 'terms' }],
]) {
  test(`the ${name} screen`, async ({ page }) => {
    await openApp(page, { records });
    await navigateTo(page, route, params);
    await captureScreen(page, `settings-${name}`);
  });
}

test('privacy settings', async ({ page }) => {
  await openApp(page, { records });
  await navigateTo(page, 'PrivacySettings');
  await captureScreen(page, 'settings-privacy');

  await setAuthenticationResult(page, 'not_enrolled');
  await page.getByRole('switch', { name: 'App lock' }).click();
  await captureScreen(page, 'settings-privacy-no-passcode');
});

test('the lock screen', async ({ page }) => {
  await openApp(page, { records, deviceValues: { isAppLockEnabled: true } });
  await captureScreen(page, 'settings-lock');

  await setAuthenticationResult(page, 'failed');
  await pressButton(page, 'Unlock');
  await captureScreen(page, 'settings-lock-failed');

  await pressButton(page, 'Support services');
  await captureScreen(page, 'supportServices-locked');
});

test('the published privacy policy', async ({ page }) => {
  await page.goto('/privacy');
  await captureScreen(page, 'settings-privacy-policy-web');
});
