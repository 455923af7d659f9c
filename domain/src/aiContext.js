import { countBodySignals, countTriggers } from './labelCounts.js';
import { getElapsedMs, HOUR_MS } from './localDate.js';
import { listQuitTracks } from './quitProgress.js';
import { listRiskEvents } from './riskWindows.js';

export const AI_ACTIVITY_DAY_COUNT = 14;
const RECENT_FLOW_MAX_AGE_MS = HOUR_MS;
const TOP_LABEL_COUNT = 3;
const MIN_PERIOD_EVENT_COUNT = 3;
// Six hours each, from midnight.
const DAY_PERIODS = ['night', 'morning', 'afternoon', 'evening'];

/** Returns the preferences that the model receives with every message. */
export function summarizePreferences({ profile, preferences }) {
  const { focus, behaviours } = profile;
  const { coachingStyle, responseDepth, triggers, warningSigns, goals } = preferences;
  return { focus, behaviours, coachingStyle, responseDepth, triggers, warningSigns, goals };
}

function listTopLabels(labelCounts) {
  return labelCounts.slice(0, TOP_LABEL_COUNT).map(({ label }) => label);
}

/** Returns the part of the day that holds more than half of the risk events, or null. */
function findHardestPeriod(records) {
  const eventPeriods = listRiskEvents(records).map(({ hour }) => DAY_PERIODS[Math.floor(hour / 6)]);
  const hardestPeriod = DAY_PERIODS.find((period) => {
    const eventCount = eventPeriods.filter((eventPeriod) => eventPeriod === period).length;
    return eventCount >= MIN_PERIOD_EVENT_COUNT && eventCount > eventPeriods.length / 2;
  });
  return hardestPeriod ?? null;
}

/** Returns whether `session` ended recently enough for the model to receive its details. */
export function isRecentFlow({ endedAt }, now) {
  return endedAt !== null && getElapsedMs(endedAt, now) <= RECENT_FLOW_MAX_AGE_MS;
}

function summarizeRecentFlow(session, now) {
  if (!session || !isRecentFlow(session, now)) return null;
  const { intensityStart, intensityEnd, outcome, triggers, exerciseId } = session;
  return { intensityStart, intensityEnd, outcome, triggers, exerciseId };
}

function summarizeSignal({ date, mood, craving, sleep }) {
  return { date, mood, craving, sleep };
}

/**
 * Returns the bounded summary that the model receives when sharing is on. It holds no notes.
 * `flowSessions` and `dailySignals` cover the last AI_ACTIVITY_DAY_COUNT days, newest first.
 */
export function summarizeActivity({
  behaviours,
  flowSessions,
  dailySignals,
  quitPlans,
  lapses,
  now,
}) {
  const completedSessions = flowSessions.filter((session) => session.state === 'completed');
  return {
    recentFlow: summarizeRecentFlow(completedSessions[0], now),
    completedFlowCount: completedSessions.length,
    betterFlowCount: completedSessions.filter((session) => session.outcome === 'better').length,
    topTriggers: listTopLabels(countTriggers(flowSessions)),
    topBodySignals: listTopLabels(countBodySignals(dailySignals)),
    hardestPeriod: findHardestPeriod({ flowSessions, dailySignals }),
    latestSignal: dailySignals.length > 0 ? summarizeSignal(dailySignals[0]) : null,
    quitProgress: listQuitTracks({ behaviours, quitPlans, lapses, now })
      .filter((track) => track.hasStarted)
      .map(({ quitPlan, currentDayCount }) => ({ behaviour: quitPlan.behaviour, currentDayCount })),
  };
}
