import { addDays, addMilliseconds, HOUR_MS, MINUTE_MS } from './localDate.js';

export const DAILY_AI_MESSAGE_LIMITS = { free: 10, premium: 300 };

// The length of the day on which clocks go forward.
const MIN_QUOTA_DAY_MS = 23 * HOUR_MS;

function getLater(first, second) {
  return first > second ? first : second;
}

function getEndOfDate(date, utcOffsetMinutes) {
  return addMilliseconds(addDays(date, 1), -utcOffsetMinutes * MINUTE_MS);
}

/**
 * Returns the AIUsage `{ date, count, resetsAt }` that applies at `now`. `latestUsage` is the user's
 * newest one, or null. A change of `utcOffsetMinutes` neither ends a quota day early, repeats a
 * date nor makes a day shorter than MIN_QUOTA_DAY_MS.
 */
export function getCurrentUsage({ latestUsage, now, utcOffsetMinutes }) {
  const localDate = addMilliseconds(now, utcOffsetMinutes * MINUTE_MS).slice(0, 10);
  if (!latestUsage) {
    return { date: localDate, count: 0, resetsAt: getEndOfDate(localDate, utcOffsetMinutes) };
  }
  if (now < latestUsage.resetsAt) return latestUsage;

  const date = getLater(localDate, addDays(latestUsage.date, 1));
  const earliestResetAt = addMilliseconds(latestUsage.resetsAt, MIN_QUOTA_DAY_MS);
  return {
    date,
    count: 0,
    resetsAt: getLater(getEndOfDate(date, utcOffsetMinutes), earliestResetAt),
  };
}
