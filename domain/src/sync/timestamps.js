import { addMilliseconds, getElapsedMs, MINUTE_MS } from '../localDate.js';

/** A smaller difference between two clocks can be network latency. */
export const CLOCK_TOLERANCE_MS = MINUTE_MS;

/** Returns the timestamp of an edit: `now`, or just after `previousTimestamp` if that is later. */
export function getNextTimestamp({ previousTimestamp, now }) {
  if (!previousTimestamp || getElapsedMs(previousTimestamp, now) > 0) return now;
  return addMilliseconds(previousTimestamp, 1);
}

/**
 * Returns the milliseconds to add to the phone's clock. `sentAt` and `receivedAt` are the phone's
 * readings around a request, between which the app may have been suspended.
 */
export function calculateClockOffsetMs({ sentAt, receivedAt, serverTime }) {
  const minimumOffsetMs = getElapsedMs(receivedAt, serverTime);
  const maximumOffsetMs = getElapsedMs(sentAt, serverTime);
  if (minimumOffsetMs > CLOCK_TOLERANCE_MS) return minimumOffsetMs;
  if (maximumOffsetMs < -CLOCK_TOLERANCE_MS) return maximumOffsetMs;
  return 0;
}
