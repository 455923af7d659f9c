import {
  addMilliseconds,
  getElapsedMs,
  getInstant,
  getLocalDate,
  getUtcOffsetMinutes,
  MINUTE_MS,
} from './localDate.js';

/** Returns the time fields of a Lapse at `occurredAt`, in the time zone of the device. */
export function buildLapseTiming(occurredAt) {
  return {
    occurredAt,
    utcOffsetMinutes: getUtcOffsetMinutes(occurredAt),
    localDate: getLocalDate(occurredAt),
  };
}

/** Returns the `HH:mm` time that the clock showed where the lapse was recorded. */
export function getLapseTime({ occurredAt, utcOffsetMinutes }) {
  return addMilliseconds(occurredAt, utcOffsetMinutes * MINUTE_MS).slice(11, 16);
}

/**
 * Returns the time fields of `timing` moved to `date` and `time`. A lapse that was recorded in
 * another time zone keeps its offset, because its date and time are shown at that offset.
 */
export function moveLapseTiming({ timing: { occurredAt, utcOffsetMinutes }, date, time }) {
  const isDeviceTimeZone = utcOffsetMinutes === getUtcOffsetMinutes(occurredAt);
  if (isDeviceTimeZone) return buildLapseTiming(getInstant({ date, time }));
  return {
    occurredAt: addMilliseconds(`${date}T${time}:00Z`, -utcOffsetMinutes * MINUTE_MS),
    utcOffsetMinutes,
    localDate: date,
  };
}

/** Returns "before_quit", "future", or null when `occurredAt` is from `quitAt` to `now`. */
export function validateLapseInstant({ occurredAt, quitAt, now }) {
  if (getElapsedMs(quitAt, occurredAt) < 0) return 'before_quit';
  if (getElapsedMs(occurredAt, now) < 0) return 'future';
  return null;
}

export function sortLapsesNewestFirst(lapses) {
  return [...lapses].sort((first, second) => getElapsedMs(first.occurredAt, second.occurredAt));
}
