import { MAX_LOW_RATING } from '../focusSelection.js';
import { listRecordedDates, listRiskEvents } from '../riskWindows.js';
import { DAYS_PER_WEEK } from './periods.js';
import { calculateSum, compareHalves, compareSamples } from './samples.js';
import { SIGNAL_SCALES } from './signalTrends.js';

export const MIN_WEEKDAY_EVENT_COUNT = 20;
export const MIN_WEEKDAY_DATE_COUNT = 21;
const MIN_GOOD_SLEEP = 4;
const MIN_INTENSITY_DIFFERENCE = 1;
// Higher than the usual 2, because the test is applied to the highest of seven counts.
const MIN_WEEKDAY_Z_SCORE = 2.5;
const RUN_TREND_LENGTH = 3;

/** Compares the craving after poor sleep with a baseline of the craving after good sleep. */
export function compareCravingBySleep(dailySignals) {
  const listCravings = (predicate) => dailySignals.filter(predicate).map(({ craving }) => craving);
  return compareSamples({
    baselineValues: listCravings(({ sleep }) => sleep >= MIN_GOOD_SLEEP),
    values: listCravings(({ sleep }) => sleep <= MAX_LOW_RATING),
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

/** Returns, for each weekday, the event count of each of its dates that has an event, descending. */
function countDailyEventsByWeekday(events) {
  const countsByDate = new Map();
  for (const { date } of events) countsByDate.set(date, (countsByDate.get(date) ?? 0) + 1);
  const dailyCounts = Array.from({ length: DAYS_PER_WEEK }, () => []);
  for (const [date, count] of countsByDate) dailyCounts[getWeekday(date)].push(count);
  return dailyCounts.map((counts) => counts.sort((first, second) => second - first));
}

function isWeekdayOutlier({ dailyCounts, totalCount }) {
  // The highest date is capped at the second highest, so that one date cannot make a pattern.
  const excessCount = dailyCounts[0] - (dailyCounts[1] ?? 0);
  const observedCount = calculateSum(dailyCounts) - excessCount;
  const expectedCount = (totalCount - excessCount) / DAYS_PER_WEEK;
  const standardDeviation = Math.sqrt(expectedCount * (1 - 1 / DAYS_PER_WEEK));
  return observedCount - expectedCount > MIN_WEEKDAY_Z_SCORE * standardDeviation;
}

/**
 * Counts risk events for each weekday, where 0 is Sunday. `peakWeekday` is null unless one weekday
 * alone has the most events, and more than chance explains. Returns null below the minimum counts.
 */
export function findWeekdayPattern(records) {
  const events = listRiskEvents(records);
  if (events.length < MIN_WEEKDAY_EVENT_COUNT) return null;
  if (listRecordedDates(records).length < MIN_WEEKDAY_DATE_COUNT) return null;

  const dailyCountsByWeekday = countDailyEventsByWeekday(events);
  const eventCounts = dailyCountsByWeekday.map(calculateSum);
  const maxCount = Math.max(...eventCounts);
  const weekday = eventCounts.indexOf(maxCount);
  const isPeak =
    weekday === eventCounts.lastIndexOf(maxCount) &&
    isWeekdayOutlier({ dailyCounts: dailyCountsByWeekday[weekday], totalCount: events.length });
  return { eventCounts, peakWeekday: isPeak ? weekday : null };
}

/**
 * Classifies two or more `runs` of `calculateQuitProgress` as "increasing", "current_longest" or
 * "past_longest".
 */
export function classifyQuitRuns(runs) {
  const dayCounts = runs.map((run) => run.dayCount);
  const recentCounts = dayCounts.slice(-RUN_TREND_LENGTH);
  const isIncreasing = recentCounts.slice(1).every((count, index) => count > recentCounts[index]);
  if (recentCounts.length === RUN_TREND_LENGTH && isIncreasing) return 'increasing';

  const isCurrentLongest = dayCounts.slice(0, -1).every((count) => count < dayCounts.at(-1));
  return isCurrentLongest ? 'current_longest' : 'past_longest';
}
