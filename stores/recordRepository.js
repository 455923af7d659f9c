export const PAGE_ENTRY_COUNT = 40;

export function getPageName({ collection, pageIndex, suffix }) {
  return `records/${collection}/${String(pageIndex).padStart(6, '0')}-${suffix}`;
}

function isEntry(entry) {
  return (
    typeof entry?.id === 'string' &&
    typeof entry.updatedAt === 'string' &&
    (entry.record === null || entry.record?.id === entry.id)
  );
}

function isPage(value) {
  return Array.isArray(value) && value.every(isEntry);
}

/**
 * Stores the entries of one collection in pages of at most PAGE_ENTRY_COUNT. An entry stays in the
 * page that first held it, so a save rewrites one page at any history size.
 */
export function createRecordRepository({ persistenceStore, random, collection }) {
  const { readValues, writeValues } = persistenceStore.getState();
  const pages = [];
  const pageByEntryId = new Map();

  function getPageWithSpace() {
    if (pages.length === 0 || pages.at(-1).entries.size >= PAGE_ENTRY_COUNT) {
      // The random suffix keeps a new page from taking the name of one that failed to load.
      const name = getPageName({
        collection,
        pageIndex: pages.length,
        suffix: random.createUuid(),
      });
      pages.push({ name, entries: new Map() });
    }
    return pages.at(-1);
  }

  return {
    /** Resolves to every stored entry. It must resolve before the first `writeEntries`. */
    async readEntries() {
      const storedPages = await readValues(`records/${collection}/`, isPage);
      for (const [name, entries] of storedPages) {
        const page = { name, entries: new Map(entries.map((entry) => [entry.id, entry])) };
        pages.push(page);
        for (const entry of entries) pageByEntryId.set(entry.id, page);
      }
      return storedPages.flatMap(([, entries]) => entries);
    },

    writeEntries(entries) {
      const changedPages = new Set();
      for (const entry of entries) {
        const page = pageByEntryId.get(entry.id) ?? getPageWithSpace();
        page.entries.set(entry.id, entry);
        pageByEntryId.set(entry.id, page);
        changedPages.add(page);
      }
      return writeValues([...changedPages].map((page) => [page.name, [...page.entries.values()]]));
    },
  };
}
