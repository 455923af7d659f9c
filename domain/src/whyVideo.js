import { getElapsedMs, SECOND_MS } from './localDate.js';

export const MAX_WHY_DURATION_SEC = 60;
export const MIN_WHY_DURATION_SEC = 1;
/** MAX_WHY_DURATION_SEC of 720p video takes 90 MB at 12 Mbit/s. The rest is a margin. */
export const REQUIRED_RECORDING_BYTES = 150_000_000;

/** The camera reports no duration, and finalising its file can take a recording past the limit. */
export function calculateRecordingDurationSec({ startedAt, endedAt }) {
  return Math.min(Math.round(getElapsedMs(startedAt, endedAt) / SECOND_MS), MAX_WHY_DURATION_SEC);
}
