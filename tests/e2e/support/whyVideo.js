import { buildProfile } from '../../../domain/tests/recordBuilders.js';
import { navigateTo, openApp, pressButton } from './preview.js';

const COUNTDOWN_SEC = 3;

/** Advances the app's clock service and holds it there. Screen transitions keep the real clock. */
export function advanceClock(page, durationSec) {
  return page.evaluate((durationMs) => {
    const { clock } = window.leeward.services;
    const now = new Date(Date.parse(clock.getNow()) + durationMs).toISOString();
    clock.getNow = () => now;
  }, durationSec * 1000);
}

export async function openWhy(page) {
  await openApp(page, { records: { profiles: [buildProfile()] } });
  await advanceClock(page, 0);
  await navigateTo(page, 'Why');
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
