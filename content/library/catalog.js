import { ARTICLES } from './articles.js';
import { EXERCISES } from './exercises.js';

// Every body has 401 to 600 words, so a list can show the reading time without loading any.
const ARTICLE_MINUTE_COUNT = 3;

/** The topics in display order, each with its focus and the landscape behind its items. */
export const TOPICS = {
  panic: { focus: 'anxiety', background: 'shore' },
  worry: { focus: 'anxiety', background: 'dawn' },
  cravings: { focus: 'cravings', background: 'dunes' },
  recovery: { focus: 'cravings', background: 'forest' },
  behaviours: { focus: 'cravings', background: 'shore' },
  sleep: { focus: 'both', background: 'night' },
  people: { focus: 'both', background: 'dawn' },
};

function countExerciseMinutes({ breathing, steps }) {
  const durationSec =
    breathing?.durationSec ?? steps.reduce((totalSec, step) => totalSec + step.durationSec, 0);
  return Math.round(durationSec / 60);
}

function buildItem(entry, kind, minuteCount) {
  return { ...entry, ...TOPICS[entry.topic], kind, minuteCount };
}

/**
 * Every article and exercise. Its title, summary and search keywords are `items.<id>` in the library
 * namespace. `relatedIds` are offered at its end, and `hasSupportButton` keeps support services on
 * screen. `recommendLibraryItems` describes the fields that decide who is offered it.
 */
export const LIBRARY_ITEMS = [
  ...ARTICLES.map((article) => buildItem(article, 'article', ARTICLE_MINUTE_COUNT)),
  ...EXERCISES.map((exercise) => buildItem(exercise, 'exercise', countExerciseMinutes(exercise))),
];

/** Returns undefined for an unknown `id`, such as a bookmark from a newer version of the app. */
export function findLibraryItem(id) {
  return LIBRARY_ITEMS.find((item) => item.id === id);
}
