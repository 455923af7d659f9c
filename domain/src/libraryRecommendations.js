import { hasWithdrawalRisk, isInWithdrawalPeriod } from './quitPlan.js';
import { hasRecentLapse } from './quitProgress.js';

const DAYS_PER_WEEK = 7;
const MAX_ITEM_COUNT_PER_FOCUS = 5;

// In descending priority.
const REASON_TYPES = [
  'supporter',
  'withdrawal',
  'lapse',
  'preparation',
  'quitWeek',
  'behaviour',
  'trigger',
  'goal',
  'introduction',
];

/** Returns whether `item` belongs under `focus`. "both" on either side matches every focus. */
export function matchesFocus(item, focus) {
  return focus === 'both' || item.focus === 'both' || item.focus === focus;
}

function isWithdrawalPossible({ profile, quitTracks }) {
  return profile.behaviours
    .filter(hasWithdrawalRisk)
    .map((behaviour) => quitTracks.find(({ quitPlan }) => quitPlan.behaviour === behaviour))
    .some((track) => !track || isInWithdrawalPeriod(track));
}

function findSituationReason({ situation }, { profile, quitTracks }) {
  const isCurrent =
    (situation === 'supporter' && profile.role === 'supporter') ||
    (situation === 'withdrawal' && isWithdrawalPossible({ profile, quitTracks })) ||
    (situation === 'lapse' && quitTracks.some(hasRecentLapse));
  return isCurrent ? { type: situation } : null;
}

function findQuitStageReason({ quitDays }, quitTracks) {
  if (!quitDays) return null;
  const track = quitTracks.find(
    ({ currentDayCount }) => currentDayCount >= quitDays.min && currentDayCount <= quitDays.max,
  );
  if (!track) return null;
  if (!track.hasStarted) return { type: 'preparation' };
  return { type: 'quitWeek', value: Math.floor(track.currentDayCount / DAYS_PER_WEEK) + 1 };
}

function findAnswerReason(type, answers, itemValues = []) {
  const value = answers.find((answer) => itemValues.includes(answer));
  return value ? { type, value } : null;
}

function findReason(item, { profile, preferences, quitTracks }) {
  return (
    findSituationReason(item, { profile, quitTracks }) ??
    findQuitStageReason(item, quitTracks) ??
    findAnswerReason('behaviour', profile.behaviours, item.behaviours) ??
    findAnswerReason('trigger', preferences.triggers, item.triggers) ??
    findAnswerReason('goal', preferences.goals, item.goals) ??
    (item.isIntroductory ? { type: 'introduction' } : null)
  );
}

function compareByReason(first, second) {
  return REASON_TYPES.indexOf(first.reason.type) - REASON_TYPES.indexOf(second.reason.type);
}

function limitPerFocus(recommendations) {
  const itemCounts = { anxiety: 0, cravings: 0, both: 0 };
  return recommendations.filter(({ item }) => {
    itemCounts[item.focus] += 1;
    return itemCounts[item.focus] <= MAX_ITEM_COUNT_PER_FOCUS;
  });
}

/**
 * Returns `{ item, reason: { type, value? } }` for the items that suit the user, most relevant first.
 * `quitTracks` comes from `listQuitTracks`. An item has a `focus` and any of these fields:
 *
 * - `situation`: "supporter", "withdrawal" or "lapse"
 * - `quitDays`: the inclusive `{ min, max }` of days since quitting
 * - `behaviours`, `triggers`, `goals`: preset ids
 * - `isIntroductory`: suits everyone with that focus
 */
export function recommendLibraryItems({ items, profile, preferences, quitTracks }) {
  const recommendations = items
    .filter((item) => matchesFocus(item, profile.focus))
    .map((item) => ({ item, reason: findReason(item, { profile, preferences, quitTracks }) }))
    .filter(({ reason }) => reason !== null)
    .sort(compareByReason);
  return limitPerFocus(recommendations);
}
