import { normalizeSearchText } from './searchText.js';

const FIELD_WEIGHTS = { title: 8, keywords: 6, summary: 3, body: 1 };

function splitWords(text) {
  return normalizeSearchText(text).match(/[\p{L}\p{N}]+/gu) ?? [];
}

// Terms match the start of a word, so "attack" finds both the singular and the plural.
function removePluralSuffix(term) {
  return term.length > 4 ? term.replace(/s$/, '') : term;
}

function scoreTerm(fields, term) {
  return fields
    .filter(({ text }) => text.includes(` ${term}`))
    .reduce((score, { weight }) => score + weight, 0);
}

function scoreDocument(fields, terms) {
  const scores = terms.map((term) => scoreTerm(fields, term));
  return scores.includes(0) ? 0 : scores.reduce((total, score) => total + score, 0);
}

/** Prepares `documents`, each `{ id, title, keywords, summary, body }`, for `searchLibrary`. */
export function buildSearchIndex(documents) {
  return documents.map((entry) => ({
    id: entry.id,
    fields: Object.entries(FIELD_WEIGHTS).map(([name, weight]) => ({
      weight,
      text: ` ${splitWords(entry[name]).join(' ')}`,
    })),
  }));
}

/**
 * Returns the ids of the documents in which every word of `query` begins a word, best match first.
 * Case, accents, punctuation and word order are ignored.
 */
export function searchLibrary({ index, query }) {
  const terms = splitWords(query).map(removePluralSuffix);
  return index
    .map(({ id, fields }) => ({ id, score: scoreDocument(fields, terms) }))
    .filter(({ score }) => score > 0)
    .sort((first, second) => second.score - first.score)
    .map(({ id }) => id);
}
