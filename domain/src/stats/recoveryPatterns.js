import { listRecordedDates, listRiskEvents } from '../riskWindows.js';
import { DAYS_PER_WEEK } from './periods.js';
import { compareHalves, compareSamples } from './samples.js';
import { SIGNAL_SCALES } from './signalTrends.js';

export const MIN_WEEKDAY_EVENT_COUNT = 20;
export const MIN_WEEKDAY_DATE_COUNT = 21;
const MAX_POOR_SLEEP = 2;
const MIN_GOOD_SLEEP = 4;
const MIN_INTENSITY_DIFFERENCE = 1;
// Higher than the usual 2, because the test is applied to the highest of seven counts.
const MIN_WEEKDAY_Z_SCORE = 2.5;
// Many events on one date are not a weekly pattern.
const MIN_PEAK_DATE_COUNT = 3;
const RUN_TREND_LENGTH = 3;

/** Compares the craving after poor sleep with a baseline of the craving after good sleep. */
export function compareCravingBySleep(dailySignals) {
  const listCravings = (predicate) => dailySignals.filter(predicate).map(({ craving }) => craving);
  return compareSamples({
    baselineValues: listCravings(({ sleep }) => sleep >= MIN_GOOD_SLEEP),
    values: listCravings(({ sleep }) => sleep <= MAX_POOR_SLEEP),
    minDifference: SIGNAL_SCALES.craving.minDifference,
  });
}

/** Compares the starting intensity of the later half of the rated sessions with the earlier half. */
export function compareStartIntensity(flowSessions) {
  const values = flowSessions
    .filter((session) => session.intensityStart !== null)
    .sort((first, second) => (first.startedAt < second.startedAt ? -1 : 1))
    .map((session) => session.intensityStart);
  return compareHalves({ values, minDifference: MIN_INTENSITY_DIFFERENCE });
}

function getWeekday(date) {
  return new Date(date).getUTCDay();
}

function countEventDates(events, weekday) {
  const dates = new Set(events.map((event) => event.date));
  return [...dates].filter((date) => getWeekday(date) === weekday).length;
}

/**
 * Counts risk events for each weekday, where 0 is Sunday. `peakWeekday` is null unless one weekday
 * alone has the most events, and more than chance explains. Returns null below the minimum counts.
 */
export function findWeekdayPattern(records) {
  const events = listRiskEvents(records);
  if (events.length < MIN_WEEKDAY_EVENT_COUNT) return null;
  if (listRecordedDates(records).length < MIN_WEEKDAY_DATE_COUNT) return null;

  const eventCounts = Array(DAYS_PER_WEEK).fill(0);
  for (const { date } of events) eventCounts[getWeekday(date)] += 1;

  const maxCount = Math.max(...eventCounts);
  const expectedCount = events.length / DAYS_PER_WEEK;
  const standardDeviation = Math.sqrt(expectedCount * (1 - 1 / DAYS_PER_WEEK));
  const isOutlier = maxCount - expectedCount >= MIN_WEEKDAY_Z_SCORE * standardDeviation;
  const weekday = eventCounts.indexOf(maxCount);
  const isUnique = weekday === eventCounts.lastIndexOf(maxCount);
  const isRecurring = countEventDates(events, weekday) >= MIN_PEAK_DATE_COUNT;
  return { eventCounts, peakWeekday: isOutlier && isUnique && isRecurring ? weekday : null };
}

/**
 * Classifies the `runs` of `calculateQuitProgress` as "increasing", "current_longest" or
 * "past_longest". Returns null when no lapse has ended a run.
 */
export function classifyQuitRuns(runs) {
  if (runs.length < 2) return null;
  const dayCounts = runs.map((run) => run.dayCount);
  const recentCounts = dayCounts.slice(-RUN_TREND_LENGTH);
  const isIncreasing = recentCounts.slice(1).every((count, index) => count > recentCounts[index]);
  if (recentCounts.length === RUN_TREND_LENGTH && isIncreasing) return 'increasing';

  const isCurrentLongest = dayCounts.slice(0, -1).every((count) => count < dayCounts.at(-1));
  return isCurrentLongest ? 'current_longest' : 'past_longest';
}
