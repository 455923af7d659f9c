import { FOCUS_ACTIONS } from './focusActions.js';
import { DAY_MS, getElapsedMs } from './localDate.js';

export const MAX_LOW_RATING = 2;
export const MIN_HIGH_CRAVING = 7;
const NO_REPEAT_DAY_COUNT = 7;
const MAX_UNUSED_DAY_COUNT = 28;
const MAX_REASON_COUNT = 3;
const INTEREST_KINDS = ['goals', 'behaviours', 'triggers'];

export function selectFocusTag({ mood, craving, sleep }) {
  if (craving >= MIN_HIGH_CRAVING) return 'urge_plan';
  if (mood <= MAX_LOW_RATING) return 'grounding';
  if (sleep <= MAX_LOW_RATING) return 'wind_down';
  return 'goal';
}

/**
 * Returns the `{ kind, value }` pairs that `action` shares with `interests`, which is the user's
 * `{ goals, behaviours, triggers }`.
 */
function listMatchingInterests(action, interests) {
  return INTEREST_KINDS.flatMap((kind) =>
    interests[kind]
      .filter((value) => action[kind]?.includes(value))
      .map((value) => ({ kind, value })),
  );
}

function isGeneralAction(action) {
  return INTEREST_KINDS.every((kind) => !action[kind]);
}

/** Maps each recently used action id to the number of days between `date` and its nearest use. */
function countUnusedDays(dailySignals, date) {
  const dayCounts = new Map();
  for (const signal of dailySignals) {
    // After westward travel, a signal can be dated later than `date`.
    const dayCount = Math.abs(getElapsedMs(signal.date, date)) / DAY_MS;
    if (dayCount < (dayCounts.get(signal.focusActionId) ?? MAX_UNUSED_DAY_COUNT)) {
      dayCounts.set(signal.focusActionId, dayCount);
    }
  }
  return dayCounts;
}

/**
 * Returns the action of `tag` for `date`. Its score grows with the days since its last use and
 * with each matching interest, and is 0 within a week of a use.
 */
export function selectFocusAction({ tag, date, dailySignals, interests }) {
  const unusedDayCounts = countUnusedDays(dailySignals, date);

  function calculateScore(action) {
    const matchCount = listMatchingInterests(action, interests).length;
    if (matchCount === 0 && !isGeneralAction(action)) return -1;
    const unusedDayCount = unusedDayCounts.get(action.id) ?? MAX_UNUSED_DAY_COUNT;
    return unusedDayCount > NO_REPEAT_DAY_COUNT ? unusedDayCount * (1 + matchCount) : 0;
  }

  const actions = FOCUS_ACTIONS.filter((action) => action.tag === tag);
  const scores = actions.map(calculateScore);
  return actions[scores.indexOf(Math.max(...scores))];
}

/** Returns the action of `signal`, or a general one if a newer app version chose an unknown id. */
export function getFocusAction(signal) {
  return (
    FOCUS_ACTIONS.find((action) => action.id === signal.focusActionId) ??
    FOCUS_ACTIONS.find((action) => action.tag === selectFocusTag(signal))
  );
}

/** Returns the `{ kind, value }` interests that `action` serves. A general goal action serves every goal. */
export function listFocusReasons(action, interests) {
  const servesEveryGoal = action.tag === 'goal' && isGeneralAction(action);
  const reasons = servesEveryGoal
    ? interests.goals.map((value) => ({ kind: 'goals', value }))
    : listMatchingInterests(action, interests);
  return reasons.slice(-MAX_REASON_COUNT);
}
