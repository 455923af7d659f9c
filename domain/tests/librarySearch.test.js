import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { buildSearchIndex, searchLibrary } from '../src/librarySearch.js';

function buildDocument(overrides) {
  return { title: '', keywords: '', summary: '', body: '', ...overrides };
}

const index = buildSearchIndex([
  buildDocument({ id: 'coffee', title: 'Coffee', body: 'A **café** visit can spoil\nsleep.' }),
  buildDocument({ id: 'sleep', title: 'When you can’t sleep', keywords: 'insomnia' }),
  buildDocument({ id: 'panic', title: 'A panic attack', summary: 'A surge of fear' }),
]);

describe('searchLibrary', () => {
  const cases = [
    ['ignores case', 'COFFEE', ['coffee']],
    ['ignores accents in the query', 'pánïc', ['panic']],
    ['ignores accents in the text', 'cafe', ['coffee']],
    ['ignores the style of an apostrophe', "can't", ['sleep']],
    ['ignores spaces and punctuation', '  "panic",  (attack)? ', ['panic']],
    ['ignores word order', 'attack panic', ['panic']],
    ['matches a partly typed word', 'insom', ['sleep']],
    ['matches the singular of a plural term', 'attacks', ['panic']],
    ['does not match inside a word', 'urge', []],
    ['requires every term', 'coffee fear', []],
    ['ranks a title match above a body match', 'sleep', ['sleep', 'coffee']],
    ['returns nothing for a query without words', '.*', []],
    ['returns nothing for an unmatched word in another script', 'sleep сон', []],
  ];
  for (const [title, query, expectedIds] of cases) {
    it(title, () => {
      assert.deepEqual(searchLibrary({ index, query }), expectedIds);
    });
  }
});
