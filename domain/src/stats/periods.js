import { addDays, DAY_MS, getElapsedMs } from '../localDate.js';

// A period is `{ startDate, endDate, dayCount, bucketUnit }`, and includes both dates.

export const DAYS_PER_WEEK = 7;
export const STATS_RANGES = ['week', 'month', 'quarter', 'all'];
export const FREE_STATS_RANGE = 'week';
export const RANGE_DAY_COUNTS = { week: DAYS_PER_WEEK, month: 30, quarter: 90 };
const MAX_DAILY_BUCKET_COUNT = 31;
const MAX_WEEKLY_BUCKET_COUNT = 26;

function countElapsedDays(startDate, endDate) {
  return getElapsedMs(startDate, endDate) / DAY_MS;
}

function selectBucketUnit(dayCount) {
  if (dayCount <= MAX_DAILY_BUCKET_COUNT) return 'day';
  return dayCount <= MAX_WEEKLY_BUCKET_COUNT * DAYS_PER_WEEK ? 'week' : 'month';
}

export function buildPeriod({ endDate, dayCount }) {
  const startDate = addDays(endDate, 1 - dayCount);
  return { startDate, endDate, dayCount, bucketUnit: selectBucketUnit(dayCount) };
}

/** Returns the period of a range in STATS_RANGES. `recordedDates` is ascending. */
export function getRangePeriod({ range, localDate, recordedDates }) {
  // After westward travel, the newest record can be dated one day after localDate.
  const nextDate = addDays(localDate, 1);
  const endDate = recordedDates.includes(nextDate) ? nextDate : localDate;
  if (range !== 'all') return buildPeriod({ endDate, dayCount: RANGE_DAY_COUNTS[range] });

  const historyDayCount = countElapsedDays(recordedDates[0] ?? endDate, endDate) + 1;
  return buildPeriod({ endDate, dayCount: Math.max(historyDayCount, DAYS_PER_WEEK) });
}

export function listPeriodDates({ startDate, dayCount }) {
  return Array.from({ length: dayCount }, (_, index) => addDays(startDate, index));
}

export function selectPeriodRecords({ flowSessions, dailySignals }, { startDate, endDate }) {
  const isInPeriod = (date) => date >= startDate && date <= endDate;
  return {
    flowSessions: flowSessions.filter((session) => isInPeriod(session.localDate)),
    dailySignals: dailySignals.filter((signal) => isInPeriod(signal.date)),
  };
}

// Weeks count back from endDate, so that the newest week is as long as the one before it.
function getBucketKey({ bucketUnit, endDate }, date) {
  if (bucketUnit === 'day') return date;
  if (bucketUnit === 'month') return `${date.slice(0, 7)}-01`;
  const weekCount = Math.floor(countElapsedDays(date, endDate) / DAYS_PER_WEEK) + 1;
  return addDays(endDate, 1 - weekCount * DAYS_PER_WEEK);
}

/**
 * Splits the records of `period` into `{ startDate, isTruncated, flowSessions, dailySignals }` for
 * each day, week or month, oldest first. The start of the period can truncate the first bucket.
 */
export function groupIntoBuckets({ flowSessions, dailySignals }, period) {
  const buckets = new Map();
  for (const date of listPeriodDates(period)) {
    const key = getBucketKey(period, date);
    if (buckets.has(key)) continue;
    const isTruncated = key < date;
    buckets.set(key, { startDate: date, isTruncated, flowSessions: [], dailySignals: [] });
  }

  const getBucket = (date) => buckets.get(getBucketKey(period, date));
  for (const session of flowSessions) getBucket(session.localDate).flowSessions.push(session);
  for (const signal of dailySignals) getBucket(signal.date).dailySignals.push(signal);
  return [...buckets.values()];
}
