import { DAY_MS } from './localDate.js';

const MENTOR_ID_PREFIX = 'mentor:';
const TOPICS_BY_FOCUS = {
  anxiety: ['general', 'anxiety'],
  cravings: ['general', 'cravings'],
  both: ['general', 'anxiety', 'cravings'],
};

/** Tells a saved mentor quote from a saved AI reply, whose id is that of its message. */
export function isMentorQuote({ id }) {
  return id.startsWith(MENTOR_ID_PREFIX);
}

/**
 * Returns the `{ id, text }` quote for `localDate` that suits `focus`. `textsByTopic` maps a topic
 * to its texts by name. Each increment of `skipCount` gives another quote, until all have appeared.
 */
export function selectMentorQuote({ textsByTopic, focus, localDate, skipCount }) {
  const texts = Object.assign({}, ...TOPICS_BY_FOCUS[focus].map((topic) => textsByTopic[topic]));
  // Sorting by name interleaves the topics.
  const names = Object.keys(texts).sort();
  const dayIndex = Date.parse(localDate) / DAY_MS;
  // Skipping moves backwards, so that it does not use up the quotes of the coming days.
  const name = names.at((dayIndex - skipCount) % names.length);
  return { id: MENTOR_ID_PREFIX + name, text: texts[name] };
}
