import { test } from '@playwright/test';
import { advanceToTriggerStep } from '../../tests/e2e/support/panicFlow.js';
import { openApp, pressButton } from '../../tests/e2e/support/preview.js';
import { captureScreen } from './support/captureScreen.js';

const EXERCISES = [
  { fileName: 'cool-water', title: 'Cool water', stepCount: 4 },
  { fileName: 'five-senses', title: '5-4-3-2-1', stepCount: 5 },
  { fileName: 'tense-release', title: 'Tense and release', stepCount: 5 },
  { fileName: 'shake-out', title: 'Shake it out', stepCount: 4 },
  { fileName: 'butterfly-tap', title: 'Butterfly tap', stepCount: 4 },
  { fileName: 'feet-on-floor', title: 'Feet on the floor', stepCount: 4 },
];

for (const { fileName, title, stepCount } of EXERCISES) {
  test(`every step of the "${title}" exercise`, async ({ page }) => {
    await page.clock.setFixedTime('2027-03-22T21:00:00Z');
    await openApp(page, { path: '/panic-flow' });
    await advanceToTriggerStep(page);
    await pressButton(page, 'Skip');
    await pressButton(page, new RegExp(`^${title}`));

    for (let stepNumber = 1; stepNumber <= stepCount; stepNumber += 1) {
      await captureScreen(page, `resetExercise-${fileName}-${stepNumber}`);
      await pressButton(page, 'Next');
    }
  });
}
