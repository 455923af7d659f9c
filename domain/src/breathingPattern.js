import { BREATHING_PACES } from './options.js';

const MIN_COMFORTABLE_CYCLE_SEC = 7;
const MAX_COMFORTABLE_CYCLE_SEC = 20;

export const PHASE_NAMES = ['inhaleSec', 'holdSec', 'exhaleSec'];

export const PRESET_PACES = {
  short: { inhaleSec: 3, holdSec: 0, exhaleSec: 5 },
  even: { inhaleSec: 5, holdSec: 0, exhaleSec: 5 },
  longExhale: { inhaleSec: 4, holdSec: 2, exhaleSec: 8 },
};

export function getPace({ inhaleSec, holdSec, exhaleSec }) {
  return { inhaleSec, holdSec, exhaleSec };
}

export function isSamePace(pace, otherPace) {
  return PHASE_NAMES.every((name) => pace[name] === otherPace[name]);
}

export function isCustomPace(pace) {
  return !Object.values(BREATHING_PACES).some((builtInPace) => isSamePace(pace, builtInPace));
}

export function getCycleSec({ inhaleSec, holdSec, exhaleSec }) {
  return inhaleSec + holdSec + exhaleSec;
}

export function calculateBreathsPerMinute(pace) {
  return Math.round(60 / getCycleSec(pace));
}

/** Returns "fast", "slow" or "short_exhale" for a pace that may be uncomfortable, or null. */
export function findPaceWarning(pace) {
  const cycleSec = getCycleSec(pace);
  if (cycleSec < MIN_COMFORTABLE_CYCLE_SEC) return 'fast';
  if (cycleSec > MAX_COMFORTABLE_CYCLE_SEC) return 'slow';
  return pace.exhaleSec < pace.inhaleSec ? 'short_exhale' : null;
}
