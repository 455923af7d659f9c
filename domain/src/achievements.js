import { RESET_EXERCISE_IDS } from './options.js';

/**
 * An achievement unlocks when its `metric` reaches `targetCount`. None needs Premium, an account, a
 * lapse or an unbroken streak.
 */
export const ACHIEVEMENT_GROUPS = {
  flows: [
    { code: 'first_flow', metric: 'flowCount', targetCount: 1 },
    { code: 'intense_flow', metric: 'intenseFlowCount', targetCount: 1 },
    { code: 'better_flows', metric: 'betterFlowCount', targetCount: 5 },
    { code: 'all_exercises', metric: 'exerciseCount', targetCount: RESET_EXERCISE_IDS.length },
    { code: 'night_flow', metric: 'nightFlowCount', targetCount: 1 },
    { code: 'shortcut_flow', metric: 'shortcutFlowCount', targetCount: 1 },
  ],
  awareness: [
    { code: 'first_checkin', metric: 'checkInCount', targetCount: 1 },
    { code: 'checkins_14', metric: 'checkInCount', targetCount: 14 },
    { code: 'difficult_checkin', metric: 'difficultCheckInCount', targetCount: 1 },
    { code: 'named_triggers', metric: 'triggerCount', targetCount: 3 },
    { code: 'body_signals', metric: 'bodyCheckInCount', targetCount: 5 },
    { code: 'checkin_notes', metric: 'noteCount', targetCount: 10 },
  ],
  consistency: [
    { code: 'first_focus', metric: 'doneFocusCount', targetCount: 1 },
    { code: 'focuses_10', metric: 'doneFocusCount', targetCount: 10 },
    { code: 'focuses_50', metric: 'doneFocusCount', targetCount: 50 },
    { code: 'active_weeks', metric: 'activeWeekCount', targetCount: 4 },
    { code: 'active_months', metric: 'activeMonthCount', targetCount: 6 },
    { code: 'return', metric: 'returnCount', targetCount: 1 },
  ],
  preparation: [
    { code: 'why_video', metric: 'whyVideoCount', targetCount: 1 },
    { code: 'safety_plan', metric: 'safetyPlanSectionCount', targetCount: 3 },
    { code: 'support_contact', metric: 'contactCount', targetCount: 1 },
    { code: 'reminder', metric: 'reminderCount', targetCount: 1 },
    { code: 'saved_quotes', metric: 'savedQuoteCount', targetCount: 5 },
    { code: 'bookmarks', metric: 'bookmarkCount', targetCount: 3 },
  ],
};

/**
 * Returns `{ code, group, count, targetCount, isUnlocked, unlockedAt }` for every achievement.
 * One that is in the stored `achievements` stays unlocked after its records are deleted.
 * `unlockedAt` is null until it is stored.
 */
export function listAchievementProgress({ metrics, achievements }) {
  return Object.entries(ACHIEVEMENT_GROUPS).flatMap(([group, definitions]) =>
    definitions.map(({ code, metric, targetCount }) => {
      const unlockedAt = achievements.find((stored) => stored.code === code)?.unlockedAt ?? null;
      const count = unlockedAt ? targetCount : Math.min(metrics[metric], targetCount);
      return { code, group, count, targetCount, unlockedAt, isUnlocked: count === targetCount };
    }),
  );
}

/** Returns `itemCount` items of `progress`: the latest unlocked, then at least one of the nearest. */
export function selectFeaturedAchievements({ progress, itemCount }) {
  const nearest = progress
    .filter((item) => item.unlockedAt === null)
    .sort((first, second) => second.count / second.targetCount - first.count / first.targetCount);
  const latest = progress
    .filter((item) => item.unlockedAt !== null)
    .sort((first, second) => Date.parse(second.unlockedAt) - Date.parse(first.unlockedAt))
    .slice(0, nearest.length > 0 ? itemCount - 1 : itemCount);
  return [...latest, ...nearest].slice(0, itemCount);
}
