import { MAX_LOW_RATING, selectFocusAction, selectFocusTag } from './focusSelection.js';
import { getLocalDate, getUtcOffsetMinutes } from './localDate.js';
import { PRESET_IDS } from './options.js';

// A check-in reports these warning signs through a rating, so they need no chip.
const RATING_NAMES_BY_WARNING_SIGN = new Map([
  ['low_mood', 'mood'],
  ['poor_sleep', 'sleep'],
]);

/**
 * Returns the DailySignal of the local date of `now`. `answers` is
 * `{ mood, craving, sleep, bodySignals, note }` and `interests` is `{ goals, behaviours, triggers }`.
 */
export function createDailySignal({ answers, now, dailySignals, interests }) {
  const date = getLocalDate(now);
  const action = selectFocusAction({ tag: selectFocusTag(answers), date, dailySignals, interests });
  return {
    ...answers,
    id: date,
    date,
    createdAt: now,
    utcOffsetMinutes: getUtcOffsetMinutes(now),
    focusActionId: action.id,
    isFocusDone: false,
  };
}

/** Replaces the answers of `signal`. Its Focus changes only if the answers select another tag. */
export function updateDailySignal(signal, { answers, dailySignals, interests }) {
  const tag = selectFocusTag(answers);
  if (tag === selectFocusTag(signal)) return { ...signal, ...answers };

  const action = selectFocusAction({ tag, date: signal.date, dailySignals, interests });
  return { ...signal, ...answers, focusActionId: action.id, isFocusDone: false };
}

/** Returns the body signal chips of a check-in, with the user's `warningSigns` first. */
export function listBodySignalOptions(warningSigns) {
  const selectableSigns = warningSigns.filter((sign) => !RATING_NAMES_BY_WARNING_SIGN.has(sign));
  return [...new Set([...selectableSigns, ...PRESET_IDS.bodySignals])];
}

export function findReportedWarningSigns({ signal, warningSigns }) {
  return warningSigns.filter((sign) => {
    const ratingName = RATING_NAMES_BY_WARNING_SIGN.get(sign);
    return ratingName ? signal[ratingName] <= MAX_LOW_RATING : signal.bodySignals.includes(sign);
  });
}
