import { addDays } from './localDate.js';

// A current streak includes today or yesterday or, after westward travel, a date up to two days ahead.
const CURRENT_STREAK_DAY_OFFSETS = [0, -1, 1, 2];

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
  const activeDateSet = new Set(activeDates);
  let date = CURRENT_STREAK_DAY_OFFSETS.map((dayOffset) => addDays(localDate, dayOffset)).find(
    (other) => activeDateSet.has(other),
  );
  if (!date) return 0;
  while (activeDateSet.has(addDays(date, 1))) date = addDays(date, 1);

  let dayCount = 0;
  while (activeDateSet.has(date)) {
    dayCount += 1;
    date = addDays(date, -1);
  }
  return dayCount;
}

/** Returns the longest run of consecutive dates in `activeDates`, which is distinct and ascending. */
export function calculateLongestStreak(activeDates) {
  let maxDayCount = 0;
  let dayCount = 0;
  let expectedDate = null;
  for (const date of activeDates) {
    dayCount = date === expectedDate ? dayCount + 1 : 1;
    maxDayCount = Math.max(maxDayCount, dayCount);
    expectedDate = addDays(date, 1);
  }
  return maxDayCount;
}

/** Returns `{ date, isActive }` for each of the seven dates that end at `localDate`, ascending. */
export function listWeekActivity({ activeDates, localDate }) {
  return [-6, -5, -4, -3, -2, -1, 0]
    .map((dayOffset) => addDays(localDate, dayOffset))
    .map((date) => ({ date, isActive: activeDates.includes(date) }));
}
