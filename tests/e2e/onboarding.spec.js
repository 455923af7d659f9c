import { expect, test } from '@playwright/test';
import { selectOption, submitAnswer } from './support/onboarding.js';
import { openApp, pressButton, readStoredRecords } from './support/preview.js';

async function advanceToQuitPlan(page) {
  await openApp(page);
  await pressButton(page, 'Set up my support');
  await submitAnswer(page, 'radio', 'Cravings');
  await submitAnswer(page, 'checkbox', 'Vaping');
}

test('a guest completes onboarding and finds the answers in Profile after a restart', async ({
  page,
}) => {
  await advanceToQuitPlan(page);
  await submitAnswer(page, 'radio', 'Yesterday');
  await submitAnswer(page, 'checkbox', 'Work stress');
  await submitAnswer(page, 'checkbox', 'Restless');
  await submitAnswer(page, 'checkbox', 'Save money');
  await submitAnswer(page, 'radio', 'Direct');
  await submitAnswer(page, 'radio', 'Low');
  await submitAnswer(page, 'radio', 'Forest');
  await selectOption(page, 'checkbox', 'I’m 18 or over');
  await pressButton(page, 'Agree and turn on AI');
  await page.getByLabel('First name').fill(' Sam ');
  await pressButton(page, 'Continue');
  await selectOption(page, 'checkbox', 'I understand');
  await pressButton(page, 'Start using Leeward');

  await page.goto('/');
  await page.getByRole('tab', { name: 'Profile' }).click();

  for (const name of [
    'Sam, ',
    'Focus and goals, Cravings & Recovery · Vaping',
    'AI companion, Direct · activity sharing off',
    'Look and sound, Forest',
  ]) {
    await expect(page.getByRole('button', { name })).toBeVisible();
  }
});

test('a restart during onboarding keeps the step and the typed text', async ({ page }) => {
  await advanceToQuitPlan(page);
  await page.getByLabel('What did it cost').fill('7.5');

  await page.goto('/');
  await pressButton(page, 'Carry on setting up');

  await expect(page.getByLabel('What did it cost')).toHaveValue('7.5');
});

test.describe('in a German locale', () => {
  test.use({ locale: 'de-DE' });

  test('a daily cost of "4,60" is stored as 4.60', async ({ page }) => {
    await advanceToQuitPlan(page);

    await page.getByLabel('What did it cost').fill('4,60');
    await pressButton(page, 'Continue');

    await expect
      .poll(() => readStoredRecords(page, 'quitPlans'))
      .toMatchObject([{ dailyCost: 4.6 }]);
  });
});
