import dayjs from 'dayjs';

export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

function formatUtcDate(timestampMs) {
  return new Date(timestampMs).toISOString().slice(0, 10);
}

/** Returns the `YYYY-MM-DD` date of `instant` in the time zone of the device. */
export function getLocalDate(instant) {
  return dayjs(instant).format('YYYY-MM-DD');
}

/** Returns the offset of the device's time zone at `instant`, in minutes east of UTC. */
export function getUtcOffsetMinutes(instant) {
  // Subtraction from 0 yields 0 for UTC, where negation would yield -0.
  return 0 - new Date(instant).getTimezoneOffset();
}

/** Returns the hour 0–23 of `instant` at the offset that a record stored when it was created. */
export function getLocalHour({ instant, utcOffsetMinutes }) {
  return new Date(Date.parse(instant) + utcOffsetMinutes * MINUTE_MS).getUTCHours();
}

/** Adds calendar days to a `YYYY-MM-DD` date. The arithmetic is in UTC, which has no clock changes. */
export function addDays(date, dayCount) {
  return formatUtcDate(Date.parse(date) + dayCount * DAY_MS);
}

/** Returns the instant that is `durationMs` after `instant`. */
export function addMilliseconds(instant, durationMs) {
  return new Date(Date.parse(instant) + durationMs).toISOString();
}

export function getElapsedMs(startInstant, endInstant) {
  return Date.parse(endInstant) - Date.parse(startInstant);
}

/** Returns the `HH:mm` time of `instant` in the time zone of the device. */
export function getLocalTime(instant) {
  return dayjs(instant).format('HH:mm');
}

/** Returns the instant at which the device's clock shows `date` and `time`. */
export function getInstant({ date, time }) {
  return dayjs(`${date}T${time}`).toISOString();
}

/** Adds minutes to an `HH:mm` time, wrapping at midnight. */
export function addMinutes(time, minuteCount) {
  return addMilliseconds(`2000-01-01T${time}:00Z`, minuteCount * MINUTE_MS).slice(11, 16);
}
