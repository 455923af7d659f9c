import { RESET_EXERCISE_IDS } from './options.js';

const MIN_RANKED_USE_COUNT = 3;
// An exercise with too few uses ranks below one that usually helps and above one that rarely does.
const UNRANKED_SCORE = 0.49;

function calculateScore({ isRanked, helpedCount, useCount }) {
  return isRanked ? helpedCount / useCount : UNRANKED_SCORE;
}

/** Returns `{ exerciseId, useCount, helpedCount, isRanked }` for each exercise, best first. */
export function rankExercises(flowSessions) {
  return RESET_EXERCISE_IDS.map((exerciseId) => {
    const uses = flowSessions.filter(
      (session) => session.exerciseId === exerciseId && session.state === 'completed',
    );
    return {
      exerciseId,
      useCount: uses.length,
      helpedCount: uses.filter((session) => session.outcome === 'better').length,
      isRanked: uses.length >= MIN_RANKED_USE_COUNT,
    };
  }).sort((first, second) => calculateScore(second) - calculateScore(first));
}
