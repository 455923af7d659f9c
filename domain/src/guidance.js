import { rankExercises } from './exerciseRanking.js';
import { countTriggers } from './labelCounts.js';
import { hasRecentLapse } from './quitProgress.js';
import { countRiskEvents, findRiskWindows } from './riskWindows.js';

const MAX_TRIGGER_COUNT = 3;

/** The stages that follow the day count. "preparation" and "after_lapse" are outside this order. */
export const DAY_STAGES = [
  { id: 'first_days', minDayCount: 0 },
  { id: 'first_week', minDayCount: 3 },
  { id: 'second_week', minDayCount: 7 },
  { id: 'first_month', minDayCount: 14 },
  { id: 'first_quarter', minDayCount: 30 },
  { id: 'second_quarter', minDayCount: 90 },
  { id: 'second_half_year', minDayCount: 180 },
  { id: 'after_first_year', minDayCount: 365 },
];

function selectStageId(track) {
  if (!track.hasStarted) return 'preparation';
  if (hasRecentLapse(track)) return 'after_lapse';
  return DAY_STAGES.findLast((stage) => stage.minDayCount <= track.currentDayCount).id;
}

/**
 * Returns the `{ topic, stageId }` of the guidance for a Journey `track`. `topic` is one of FOCUSES.
 * It can differ from `focus`, because guidance about quitting needs a QuitPlan to count from.
 */
export function selectGuidanceStage({ focus, track }) {
  if (track.quitPlan) {
    return { topic: focus === 'cravings' ? 'cravings' : 'both', stageId: selectStageId(track) };
  }
  if (focus === 'cravings') return { topic: 'cravings', stageId: 'preparation' };
  return { topic: 'anxiety', stageId: selectStageId(track) };
}

/** Returns the period of the day whose advice suits a risk window that starts at `hour`. */
export function classifyRiskHour(hour) {
  if (hour < 5 || hour >= 22) return 'night';
  if (hour < 12) return 'morning';
  return hour < 17 ? 'afternoon' : 'evening';
}

function listMainTriggers({ flowSessions, preferredTriggers }) {
  const loggedTriggers = countTriggers(flowSessions);
  const loggedLabels = new Set(loggedTriggers.map(({ label }) => label.toLowerCase()));
  const unloggedTriggers = preferredTriggers
    .filter((label) => !loggedLabels.has(label.toLowerCase()))
    .map((label) => ({ label, count: 0 }));
  return [...loggedTriggers, ...unloggedTriggers].slice(0, MAX_TRIGGER_COUNT);
}

function findMostHelpfulExercise(flowSessions) {
  const [exercise] = rankExercises(flowSessions);
  return exercise.isRanked && exercise.helpedCount * 2 >= exercise.useCount ? exercise : null;
}

/**
 * Returns what guidance takes from the user's records: the main `triggers` as `{ label, count }`,
 * the strongest `riskWindow`, `recordedDateCount`, and the `exercise` that usually helps.
 * `riskWindow` and `exercise` are null when the records do not show one.
 */
export function findGuidancePatterns({ flowSessions, dailySignals, preferredTriggers }) {
  const riskEvents = countRiskEvents({ flowSessions, dailySignals });
  return {
    triggers: listMainTriggers({ flowSessions, preferredTriggers }),
    riskWindow: findRiskWindows(riskEvents)?.[0] ?? null,
    recordedDateCount: riskEvents.recordedDateCount,
    exercise: findMostHelpfulExercise(flowSessions),
  };
}
