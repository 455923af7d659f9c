import { pressButton } from './preview.js';

const COOL_WATER_STEP_COUNT = 4;

export async function advanceToTriggerStep(page) {
  await pressButton(page, 'Next');
  await pressButton(page, /^Higher/);
  await pressButton(page, 'Next');
}

/** Completes an open Panic Flow from Breathe to the Next menu, rating it 6 and then 4. */
export async function completePanicFlow(page, { outcome = 'Better' } = {}) {
  await advanceToTriggerStep(page);
  await page.getByRole('checkbox', { name: 'Work stress' }).click();
  await pressButton(page, 'Next');
  await pressButton(page, /^Cool water/);
  for (let index = 0; index < COOL_WATER_STEP_COUNT; index += 1) await pressButton(page, 'Next');
  await page.getByRole('radio', { name: outcome }).click();
  await pressButton(page, /^Lower/);
  await pressButton(page, 'Finish');
}
