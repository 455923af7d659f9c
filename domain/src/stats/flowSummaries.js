import { rankExercises } from '../exerciseRanking.js';
import { addDays } from '../localDate.js';
import { buildPeriod, RANGE_DAY_COUNTS, selectPeriodRecords } from './periods.js';
import { calculateRoundedMean } from './samples.js';

const MIN_OUTCOME_COUNT = 3;

function countCompletedFlows({ flowSessions }) {
  return flowSessions.filter((session) => session.state === 'completed').length;
}

// A watch session is completed without an outcome.
function selectSessionsWithOutcome(flowSessions) {
  return flowSessions.filter(({ state, outcome }) => state === 'completed' && outcome !== null);
}

function compareRecentFlows({ records, period, firstRecordedDate }) {
  const unit = period.bucketUnit === 'month' ? 'month' : 'week';
  const dayCount = RANGE_DAY_COUNTS[unit];
  const recentPeriod = buildPeriod({ endDate: period.endDate, dayCount });
  const previousPeriod = buildPeriod({ endDate: addDays(period.endDate, -dayCount), dayCount });
  const { startDate } = previousPeriod;
  if (startDate < period.startDate || startDate < firstRecordedDate) return null;
  return {
    unit,
    dayCount,
    recentCount: countCompletedFlows(selectPeriodRecords(records, recentPeriod)),
    previousCount: countCompletedFlows(selectPeriodRecords(records, previousPeriod)),
  };
}

/**
 * Counts completed flows. `comparison` sets the last 7 or 30 days against those before them, and is
 * null unless both lie within `period` and on or after `firstRecordedDate`.
 */
export function summarizeFlows({ records, buckets, period, firstRecordedDate }) {
  return {
    totalCount: countCompletedFlows(records),
    comparison: compareRecentFlows({ records, period, firstRecordedDate }),
    points: buckets.map((bucket) => ({
      startDate: bucket.startDate,
      isTruncated: bucket.isTruncated,
      value: countCompletedFlows(bucket),
    })),
  };
}

/** The mean intensities cover only the sessions that have both ratings. */
export function summarizeOutcomes(flowSessions) {
  const sessions = selectSessionsWithOutcome(flowSessions);
  const counts = { better: 0, same: 0, worse: 0 };
  for (const { outcome } of sessions) counts[outcome] += 1;
  const ratedSessions = sessions.filter(
    ({ intensityStart, intensityEnd }) => intensityStart !== null && intensityEnd !== null,
  );
  const hasEnoughData = sessions.length >= MIN_OUTCOME_COUNT;
  return {
    counts,
    totalCount: sessions.length,
    hasEnoughData,
    isSupportSuggested: hasEnoughData && counts.worse >= counts.better,
    meanIntensityStart: calculateRoundedMean(
      ratedSessions.map((session) => session.intensityStart),
    ),
    meanIntensityEnd: calculateRoundedMean(ratedSessions.map((session) => session.intensityEnd)),
  };
}

/** Ranks the exercises that were used. `best` is the ranked one that helped most often, or null. */
export function summarizeExercises(flowSessions) {
  const ranking = rankExercises(selectSessionsWithOutcome(flowSessions)).filter(
    (exercise) => exercise.useCount > 0,
  );
  const best = ranking.find((exercise) => exercise.isRanked && exercise.helpedCount > 0) ?? null;
  return { ranking, best };
}

export function summarizeWatchSessions({ flowSessions, watchFeedback }) {
  const sessionIds = new Set(
    flowSessions.filter((session) => session.source === 'watch').map((session) => session.id),
  );
  const ratings = watchFeedback
    .filter(({ sessionId, rating }) => sessionIds.has(sessionId) && rating !== null)
    .map(({ rating }) => rating);
  return {
    sessionCount: sessionIds.size,
    ratingCount: ratings.length,
    meanRating: calculateRoundedMean(ratings),
  };
}
