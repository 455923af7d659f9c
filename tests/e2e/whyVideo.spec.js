import { expect, test } from '@playwright/test';
import { completePanicFlow } from './support/panicFlow.js';
import { navigateTo, pressButton, waitUntilAppIsReady } from './support/preview.js';
import { openWhy, recordWhy } from './support/whyVideo.js';

async function expectPlayback(page) {
  await expect(page.getByRole('progressbar', { name: 'Playback position' })).toHaveAttribute(
    'aria-valuenow',
    /^[1-9]/,
  );
}

test('Panic Flow plays a saved Why until it is deleted @acceptance-08', async ({ page }) => {
  await openWhy(page);
  await recordWhy(page, 20);

  await pressButton(page, 'Start Panic Flow');
  await completePanicFlow(page);
  await pressButton(page, 'Play Why, Your 20-second message to yourself');
  await expectPlayback(page);

  await pressButton(page, 'Back');
  await pressButton(page, 'Done');
  await pressButton(page, 'Delete my Why');
  await pressButton(page, 'Delete');
  await pressButton(page, 'Start Panic Flow');
  await completePanicFlow(page);

  await expect(page.getByRole('heading', { name: 'What would help next?' })).toBeVisible();
  await expect(page.getByRole('button', { name: /^Play Why/ })).toHaveCount(0);
});

test('a saved Why plays during the wave after a restart', async ({ page }) => {
  await openWhy(page);
  await recordWhy(page, 20);
  await page.goto('/');
  await waitUntilAppIsReady(page);

  await navigateTo(page, 'PanicFlow');
  await pressButton(page, 'Next');
  await pressButton(page, 'Play Why');

  await expectPlayback(page);
});
