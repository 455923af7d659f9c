import { ARTICLE_BODIES } from './articleBodies.js';
import { LIBRARY_ITEMS } from './catalog.js';

function joinExerciseText({ introduction, steps = {} }) {
  const stepTexts = Object.values(steps).flatMap(({ title, text }) => [title, text]);
  return [introduction, ...stepTexts].join(' ');
}

/** Returns the input of `buildSearchIndex`. `resources` is the library namespace of one language. */
export function listSearchDocuments(resources) {
  return LIBRARY_ITEMS.map(({ id, kind }) => ({
    id,
    ...resources.items[id],
    body: kind === 'article' ? ARTICLE_BODIES[id] : joinExerciseText(resources.exercises[id]),
  }));
}
