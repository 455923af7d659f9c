import { buildSearchIndex, searchLibrary } from '@leeward/domain/librarySearch';
import { BEHAVIOURS, PRESET_IDS } from '@leeward/domain/options';
import { ITEM_DRAWINGS } from '../../components/library/drawings';
import { ARTICLE_BODIES } from '../../content/library/articleBodies';
import { findLibraryItem, LIBRARY_ITEMS } from '../../content/library/catalog';
import { listSearchDocuments } from '../../content/library/searchDocuments';
import resources from '../../content/locales/en/library.json';

const WORDS_PER_MINUTE = 200;
const articles = LIBRARY_ITEMS.filter((item) => item.kind === 'article');

function countReadingMinutes(markdown) {
  return Math.ceil(markdown.match(/[a-z][a-z'-]*/gi).length / WORDS_PER_MINUTE);
}

describe('the Library catalog', () => {
  it.each([
    ['text', resources.items],
    ['a drawing', ITEM_DRAWINGS],
  ])('has %s for exactly its items', (_, valuesById) => {
    expect(Object.keys(valuesById).sort()).toEqual(LIBRARY_ITEMS.map(({ id }) => id).sort());
  });

  it.each([
    ['behaviours', BEHAVIOURS],
    ['triggers', PRESET_IDS.triggers],
    ['goals', PRESET_IDS.goals],
  ])('covers exactly the preset %s', (field, expectedIds) => {
    const coveredIds = LIBRARY_ITEMS.flatMap((item) => item[field] ?? []);

    expect(new Set(coveredIds)).toEqual(new Set(expectedIds));
  });

  it('relates items only to items that exist', () => {
    const relatedIds = LIBRARY_ITEMS.flatMap((item) => item.relatedIds);

    expect(relatedIds.filter((id) => !findLibraryItem(id))).toEqual([]);
  });

  it('states the reading time of each body', () => {
    const mismatches = articles.filter(
      ({ id, minuteCount }) => countReadingMinutes(ARTICLE_BODIES[id]) !== minuteCount,
    );

    expect(mismatches).toEqual([]);
  });

  it('has only ASCII bodies, which Hermes stores at one byte a character', () => {
    expect(articles.filter(({ id }) => /[^\n -~]/.test(ARTICLE_BODIES[id]))).toEqual([]);
  });
});

describe('searching the catalog', () => {
  const index = buildSearchIndex(listSearchDocuments(resources));

  it.each([
    ['weed', 'quitting_cannabis'],
    ['quit smoking', 'quitting_smoking'],
    ['I relapsed', 'after_a_slip'],
    ['chest pain', 'panic_or_emergency'],
    ['overthinking', 'overthinking'],
    ['withdrawal', 'risky_withdrawal'],
    ['cant sleep', 'better_sleep'],
  ])('ranks first for "%s" the article %s', (query, expectedId) => {
    expect(searchLibrary({ index, query })[0]).toBe(expectedId);
  });
});
