import { test } from '@playwright/test';
import { navigateTo, pressButton } from '../../tests/e2e/support/preview.js';
import {
  advanceClock,
  finishCountdown,
  openWhy,
  recordWhy,
} from '../../tests/e2e/support/whyVideo.js';
import { captureScreen } from './support/captureScreen.js';

test.beforeEach(({ page }) => openWhy(page));

test('recording a Why', async ({ page }) => {
  await captureScreen(page, 'why-empty');
  await pressButton(page, 'Record my Why');
  await captureScreen(page, 'why-camera');
  await pressButton(page, 'Start recording');
  await captureScreen(page, 'why-countdown');
  await finishCountdown(page);
  await advanceClock(page, 42);
  await page.getByText('0:42').waitFor();
  await captureScreen(page, 'why-recording');
  await pressButton(page, 'Stop recording');
  await captureScreen(page, 'why-review');
  await pressButton(page, 'Back');
  await captureScreen(page, 'why-discard');
});

test('a saved Why', async ({ page }) => {
  await recordWhy(page, 20);
  await page.getByText('Saved. You’ll find it').waitFor({ state: 'hidden' });
  await captureScreen(page, 'why-saved');
  await pressButton(page, 'Play my Why');
  await captureScreen(page, 'why-player');
  await pressButton(page, 'Done');
  await pressButton(page, 'Delete my Why');
  await captureScreen(page, 'why-delete');

  await pressButton(page, 'Cancel');
  await pressButton(page, 'Back');
  await page.evaluate(() => window.leeward.services.videoFiles.removeAccountFiles(null));
  await navigateTo(page, 'Why');
  await captureScreen(page, 'why-failure-missing-file');
});

test('recorder failures', async ({ page }) => {
  await pressButton(page, 'Record my Why');
  await pressButton(page, 'Start recording');
  await finishCountdown(page);
  await advanceClock(page, 12);
  await navigateTo(page, 'SupportServices');
  await pressButton(page, 'Back');
  await captureScreen(page, 'why-failure-partial');

  await pressButton(page, 'Record again');
  await pressButton(page, 'Start recording');
  await finishCountdown(page);
  await page.evaluate(() => window.leeward.services.camera.failRecording());
  await captureScreen(page, 'why-failure-interrupted');

  await page.evaluate(() => window.leeward.services.camera.setAvailable(false));
  await pressButton(page, 'Try again');
  await captureScreen(page, 'why-failure-camera');

  await page.evaluate(() => window.leeward.services.videoFiles.setAvailableBytes(0));
  await pressButton(page, 'Try again');
  await captureScreen(page, 'why-failure-disk-full');

  await pressButton(page, 'Not now');
  await page.evaluate(() => window.leeward.services.camera.setPermitted(false));
  await pressButton(page, 'Record my Why');
  await captureScreen(page, 'why-failure-denied');
});
