import { DAY_MS } from './localDate.js';

const RECENT_LAPSE_DAY_COUNT = 3;

/** The thresholds of each kind of Milestone, ascending. */
export const MILESTONE_THRESHOLDS = {
  days: [1, 3, 7, 14, 30, 90, 180, 365],
  flows: [10, 50, 100],
  checkins: [7, 30, 100],
};

/** Returns `{ nextThreshold, progressRatio }` for `count`. Past the last one they are null and 1. */
export function calculateMilestoneProgress({ kind, count }) {
  const nextThreshold = MILESTONE_THRESHOLDS[kind].find((threshold) => threshold > count) ?? null;
  return { nextThreshold, progressRatio: nextThreshold === null ? 1 : count / nextThreshold };
}

function listQuitRuns({ quitAt, lapses, now }) {
  const quitMs = Date.parse(quitAt);
  const nowMs = Date.parse(now);
  if (quitMs > nowMs) return [];

  // A lapse can be later than `now` if another phone's clock is ahead. It still ends the run.
  const lapseTimestampsMs = lapses
    .map((lapse) => Math.min(Date.parse(lapse.occurredAt), nowMs))
    .filter((timestampMs) => timestampMs >= quitMs)
    .sort((first, second) => first - second);

  return [quitMs, ...lapseTimestampsMs].map((startMs, index) => ({
    startedAt: new Date(startMs).toISOString(),
    dayCount: Math.floor(((lapseTimestampsMs[index] ?? nowMs) - startMs) / DAY_MS),
  }));
}

/**
 * Counts whole 24-hour periods. `runs` holds `{ startedAt, dayCount }` for each period between
 * lapses, oldest first, and is empty before `quitAt`. A lapse before `quitAt` is ignored.
 */
export function calculateQuitProgress({ quitAt, lapses, now }) {
  const runs = listQuitRuns({ quitAt, lapses, now });
  return {
    runs,
    hasStarted: runs.length > 0,
    currentDayCount: runs.at(-1)?.dayCount ?? 0,
    maxDayCount: runs.reduce((maxDayCount, run) => Math.max(maxDayCount, run.dayCount), 0),
    totalDayCount: runs.reduce((totalDayCount, run) => totalDayCount + run.dayCount, 0),
  };
}

export function hasRecentLapse({ runs, currentDayCount }) {
  return runs.length > 1 && currentDayCount < RECENT_LAPSE_DAY_COUNT;
}

function calculateSavedAmount({ dailyCost, currency }, dayCount) {
  if (dailyCost === null || currency === null) return null;
  return Math.round(dailyCost * dayCount * 100) / 100;
}

/**
 * Returns the progress of each QuitPlan whose behaviour is in `behaviours`, in that order, with its
 * `quitPlan`, its `lapses` and `savedAmount`, which covers every run and is null without a cost.
 */
export function listQuitTracks({ behaviours, quitPlans, lapses, now }) {
  return behaviours
    .flatMap((behaviour) => quitPlans.filter((quitPlan) => quitPlan.behaviour === behaviour))
    .map((quitPlan) => {
      const planLapses = lapses.filter((lapse) => lapse.quitPlanId === quitPlan.id);
      const progress = calculateQuitProgress({ quitAt: quitPlan.quitAt, lapses: planLapses, now });
      const savedAmount = calculateSavedAmount(quitPlan, progress.totalDayCount);
      return { ...progress, quitPlan, lapses: planLapses, savedAmount };
    });
}

/** Returns the track of a user with nothing to quit, in the shape of a quit track. */
export function buildActivityTrack(activeDayCount) {
  return {
    runs: [],
    hasStarted: true,
    currentDayCount: activeDayCount,
    maxDayCount: activeDayCount,
    totalDayCount: activeDayCount,
    quitPlan: null,
    lapses: [],
    savedAmount: null,
  };
}
