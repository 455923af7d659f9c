import { countBodySignals, countTriggers } from '../labelCounts.js';
import {
  countRiskEvents,
  findRiskWindows,
  listRecordedDates,
  MIN_RECORDED_DATE_COUNT,
} from '../riskWindows.js';
import { calculateLongestStreak, calculateStreak, listActiveDates } from '../streak.js';
import {
  summarizeExercises,
  summarizeFlows,
  summarizeOutcomes,
  summarizeWatchSessions,
} from './flowSummaries.js';
import {
  buildPeriod,
  getRangePeriod,
  groupIntoBuckets,
  listPeriodDates,
  selectPeriodRecords,
} from './periods.js';
import {
  compareCravingBySleep,
  compareStartIntensity,
  findWeekdayPattern,
} from './recoveryPatterns.js';
import { listSignalTrends } from './signalTrends.js';

const MAX_STREAK_CHART_DAY_COUNT = 180;

function summarizeStreak({ records, period, localDate }) {
  const activeDates = listActiveDates(records);
  const activeDateSet = new Set(activeDates);
  const dayCount = Math.min(period.dayCount, MAX_STREAK_CHART_DAY_COUNT);
  const dates = listPeriodDates(buildPeriod({ endDate: period.endDate, dayCount }));
  return {
    currentDayCount: calculateStreak({ activeDates, localDate }),
    maxDayCount: calculateLongestStreak(activeDates),
    days: dates.map((date) => ({ date, isActive: activeDateSet.has(date) })),
  };
}

// A period with too few recorded dates cannot show a pattern, so the whole history is used.
function findPatterns({ records, periodRecords }) {
  const isWholeHistory = listRecordedDates(periodRecords).length < MIN_RECORDED_DATE_COUNT;
  const sourceRecords = isWholeHistory ? records : periodRecords;
  const riskCounts = countRiskEvents(sourceRecords);
  return {
    isWholeHistory,
    risk: { ...riskCounts, windows: findRiskWindows(riskCounts) },
    sleep: compareCravingBySleep(sourceRecords.dailySignals),
    intensity: compareStartIntensity(sourceRecords.flowSessions),
    weekdays: findWeekdayPattern(sourceRecords),
  };
}

/**
 * Returns every figure of the Stats screen for a `range` in STATS_RANGES that ends on `localDate`.
 * `records` is `{ flowSessions, dailySignals, watchFeedback }`, in any order.
 */
export function calculateStatistics({ records, range, localDate }) {
  const recordedDates = listRecordedDates(records);
  const firstRecordedDate = recordedDates[0] ?? localDate;
  const period = getRangePeriod({ range, localDate, recordedDates });
  const periodRecords = selectPeriodRecords(records, period);
  const buckets = groupIntoBuckets(periodRecords, period);
  const { flowSessions, dailySignals } = periodRecords;
  return {
    period,
    hasRecords: recordedDates.length > 0,
    checkInCount: dailySignals.length,
    activeDateCount: listActiveDates(periodRecords).length,
    flows: summarizeFlows({ records: periodRecords, buckets, period, firstRecordedDate }),
    outcomes: summarizeOutcomes(flowSessions),
    exercises: summarizeExercises(flowSessions),
    watch: summarizeWatchSessions({ flowSessions, watchFeedback: records.watchFeedback }),
    triggers: countTriggers(flowSessions),
    bodySignals: countBodySignals(dailySignals),
    trends: listSignalTrends({ dailySignals, buckets }),
    streak: summarizeStreak({ records, period, localDate }),
    patterns: findPatterns({ records, periodRecords }),
  };
}
