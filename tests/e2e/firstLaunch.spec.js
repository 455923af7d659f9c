import { expect, test } from '@playwright/test';
import { selectOption, submitAnswer } from './support/onboarding.js';
import { completePanicFlow } from './support/panicFlow.js';
import { openApp, pressButton } from './support/preview.js';

// Triggers, warning signs, goals, coaching style, voice and background.
const OPTIONAL_QUESTION_COUNT = 6;

async function completeOnboarding(page) {
  await submitAnswer(page, 'radio', 'Anxiety');
  for (let index = 0; index < OPTIONAL_QUESTION_COUNT; index += 1) {
    await pressButton(page, 'Continue');
  }
  await pressButton(page, 'Not now');
  await page.getByLabel('First name').fill('Sam');
  await pressButton(page, 'Continue');
  await selectOption(page, 'checkbox', 'I understand');
  await pressButton(page, 'Start using Leeward');
}

test('a new user tries every entry of the Next menu at 03:00, then sets up', async ({ page }) => {
  test.slow();
  await page.clock.setSystemTime('2027-03-22T03:00:00Z');
  await openApp(page);
  await pressButton(page, 'Start Panic Flow now');
  await completePanicFlow(page, { outcome: 'Worse' });

  await pressButton(page, /^Support services, Speak/);
  await expect(page.getByRole('button', { name: 'Call 999' })).toBeVisible();
  await pressButton(page, 'Back');

  await pressButton(page, /^Another flow/);
  await completePanicFlow(page, { outcome: 'Same' });
  await pressButton(page, /^Talk it through/);
  await expect(page.getByText('Talk it through, any time')).toBeVisible();

  await pressButton(page, 'Start Panic Flow');
  await completePanicFlow(page);
  await pressButton(page, /^Go to my Circle/);
  await expect(page.getByRole('tab', { name: 'Circles', selected: true })).toBeVisible();

  await page.getByRole('tab', { name: 'Home' }).click();
  await pressButton(page, /Finish setting up$/);
  await completeOnboarding(page);

  await expect(page.getByRole('heading', { name: 'Sam', exact: true })).toBeVisible();
  await expect(page.getByRole('button', { name: /^Streak: 1 day/ })).toBeVisible();
});
