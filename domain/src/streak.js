import { addDays, DAY_MS } from './localDate.js';

// A current streak includes today or yesterday or, after westward travel, a date up to two days ahead.
const CURRENT_STREAK_DAY_OFFSETS = [0, -1, 1, 2];

/** Returns the number of days from 1970-01-01 to a `YYYY-MM-DD` date. */
function getDayIndex(date) {
  return Date.parse(date) / DAY_MS;
}

/** Returns the distinct local dates with a completed FlowSession or a DailySignal, ascending. */
export function listActiveDates({ flowSessions, dailySignals }) {
  const flowDates = flowSessions
    .filter((session) => session.state === 'completed')
    .map((session) => session.localDate);
  const signalDates = dailySignals.map((signal) => signal.date);
  return [...new Set([...flowDates, ...signalDates])].sort();
}

/** Counts consecutive active dates up to `localDate`, which breaks a streak only once it has ended. */
export function calculateStreak({ activeDates, localDate }) {
  const activeDayIndexes = new Set(activeDates.map(getDayIndex));
  const localDayIndex = getDayIndex(localDate);
  const dayOffset = CURRENT_STREAK_DAY_OFFSETS.find((offset) =>
    activeDayIndexes.has(localDayIndex + offset),
  );
  if (dayOffset === undefined) return 0;

  let lastDayIndex = localDayIndex + dayOffset;
  while (activeDayIndexes.has(lastDayIndex + 1)) lastDayIndex += 1;
  let dayCount = 0;
  while (activeDayIndexes.has(lastDayIndex - dayCount)) dayCount += 1;
  return dayCount;
}

/** Returns the longest run of consecutive dates in `activeDates`, which is distinct and ascending. */
export function calculateLongestStreak(activeDates) {
  let maxDayCount = 0;
  let dayCount = 0;
  let expectedDayIndex = null;
  for (const dayIndex of activeDates.map(getDayIndex)) {
    dayCount = dayIndex === expectedDayIndex ? dayCount + 1 : 1;
    maxDayCount = Math.max(maxDayCount, dayCount);
    expectedDayIndex = dayIndex + 1;
  }
  return maxDayCount;
}

/** Returns `{ date, isActive }` for each of the seven dates that end at `localDate`, ascending. */
export function listWeekActivity({ activeDates, localDate }) {
  return [-6, -5, -4, -3, -2, -1, 0]
    .map((dayOffset) => addDays(localDate, dayOffset))
    .map((date) => ({ date, isActive: activeDates.includes(date) }));
}
