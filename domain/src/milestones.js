import { addMilliseconds, DAY_MS } from './localDate.js';
import { MILESTONE_THRESHOLDS } from './quitProgress.js';

/** `getReachedAt(threshold)` returns the instant of reaching it, or undefined if it is still ahead. */
function buildMilestones({ kind, quitPlanId = null, getReachedAt }) {
  return MILESTONE_THRESHOLDS[kind]
    .map((threshold) => ({
      id: quitPlanId ? `${kind}:${quitPlanId}:${threshold}` : `${kind}:${threshold}`,
      kind,
      threshold,
      quitPlanId,
      reachedAt: getReachedAt(threshold),
      isCelebrated: false,
    }))
    .filter((milestone) => milestone.reachedAt !== undefined);
}

/** Returns the instant at which `run` has lasted `dayCount` days. */
export function getRunInstant(run, dayCount) {
  return addMilliseconds(run.startedAt, dayCount * DAY_MS);
}

function listQuitMilestones({ quitPlan, runs }) {
  return buildMilestones({
    kind: 'days',
    quitPlanId: quitPlan.id,
    getReachedAt(threshold) {
      const firstRun = runs.find((run) => run.dayCount >= threshold);
      return firstRun && getRunInstant(firstRun, threshold);
    },
  });
}

function listCountMilestones(kind, instants) {
  const sortedInstants = [...instants].sort();
  return buildMilestones({ kind, getReachedAt: (threshold) => sortedInstants[threshold - 1] });
}

function listFirstInstantPerDate({ completedSessions, dailySignals }) {
  const instantsByDate = new Map();
  function addActivity(date, instant) {
    if (!instantsByDate.has(date) || instant < instantsByDate.get(date)) {
      instantsByDate.set(date, instant);
    }
  }
  for (const session of completedSessions) addActivity(session.localDate, session.startedAt);
  for (const signal of dailySignals) addActivity(signal.date, signal.createdAt);
  return [...instantsByDate.values()];
}

/** Returns every Milestone that the records support. Without `quitTracks`, days are active days. */
export function listReachedMilestones({ quitTracks, flowSessions, dailySignals }) {
  const completedSessions = flowSessions.filter((session) => session.state === 'completed');
  const flowInstants = completedSessions.map((session) => session.startedAt);
  const checkInInstants = dailySignals.map((signal) => signal.createdAt);
  const dayMilestones =
    quitTracks.length > 0
      ? quitTracks.flatMap(listQuitMilestones)
      : listCountMilestones('days', listFirstInstantPerDate({ completedSessions, dailySignals }));

  return [
    ...dayMilestones,
    ...listCountMilestones('flows', flowInstants),
    ...listCountMilestones('checkins', checkInInstants),
  ];
}

/**
 * Returns `{ threshold, status, reachedAt }` for each threshold of `kind`. `status` is "reached" up
 * to `count`, "retained" above it if the Milestone is in the stored `milestones`, and otherwise
 * "upcoming". `reachedAt` is null until the Milestone is stored.
 */
export function listMilestoneStates({ milestones, kind, quitPlanId = null, count }) {
  const storedMilestones = milestones.filter(
    (milestone) => milestone.kind === kind && milestone.quitPlanId === quitPlanId,
  );
  return MILESTONE_THRESHOLDS[kind].map((threshold) => {
    const milestone = storedMilestones.find((stored) => stored.threshold === threshold);
    const reachedAt = milestone?.reachedAt ?? null;
    if (threshold <= count) return { threshold, reachedAt, status: 'reached' };
    return { threshold, reachedAt, status: milestone ? 'retained' : 'upcoming' };
  });
}

export function listDayMilestoneStates({ milestones, track: { quitPlan, currentDayCount } }) {
  return listMilestoneStates({
    milestones,
    kind: 'days',
    quitPlanId: quitPlan?.id,
    count: currentDayCount,
  });
}
