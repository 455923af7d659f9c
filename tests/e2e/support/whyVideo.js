import { buildProfile } from '../../../domain/tests/recordBuilders.js';
import { navigateTo, openApp, pressButton } from './preview.js';

const COUNTDOWN_SEC = 3;

/** Opens the Why screen on a clock that moves only with `advanceClock`. */
export async function openWhy(page) {
  await page.clock.setFixedTime('2027-03-22T12:00:00Z');
  await openApp(page, { records: { profiles: [buildProfile()] } });
  await navigateTo(page, 'Why');
}

export async function advanceClock(page, durationSec) {
  const nowMs = await page.evaluate(() => Date.now());
  await page.clock.setFixedTime(nowMs + durationSec * 1000);
}

export async function finishCountdown(page) {
  await advanceClock(page, COUNTDOWN_SEC);
  await page.getByRole('button', { name: 'Stop recording' }).waitFor();
}

export async function recordWhy(page, durationSec) {
  await pressButton(page, 'Record my Why');
  await pressButton(page, 'Start recording');
  await finishCountdown(page);
  await advanceClock(page, durationSec);
  await pressButton(page, 'Stop recording');
  await pressButton(page, 'Save my Why');
  await page.getByRole('button', { name: 'Play my Why' }).waitFor();
}
