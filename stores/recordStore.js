import { addMilliseconds } from '@leeward/domain/localDate';
import { COLLECTIONS } from '@leeward/domain/records/collections';
import { DEFAULT_PREFERENCES, DEFAULT_PROFILE } from '@leeward/domain/records/defaults';
import { RECORD_SCHEMAS } from '@leeward/domain/records/recordSchemas';
import { getNextTimestamp } from '@leeward/domain/sync/timestamps';
import { createStore } from 'zustand';
import { createRecordRepository } from './recordRepository';

export const selectProfile = (state) => state.records.profiles[0] ?? DEFAULT_PROFILE;
export const selectPreferences = (state) => state.records.preferences[0] ?? DEFAULT_PREFERENCES;

function mapCollections(createValue) {
  return Object.fromEntries(COLLECTIONS.map((collection) => [collection, createValue(collection)]));
}

/**
 * The personal records of one account or of the guest. `records[collection]` lists them in the order
 * in which this phone first stored them. Each is held in an entry `{ id, record, updatedAt, isDirty }`,
 * where a null `record` is a tombstone and `isDirty` marks a change that the server has not accepted.
 *
 * Every write updates memory at once and resolves to whether it reached the disk.
 */
export function createRecordStore({ services: { clock, random }, device, persistenceStore }) {
  const repositories = mapCollections((collection) =>
    createRecordRepository({ persistenceStore, random, collection }),
  );
  const entryMaps = mapCollections(() => new Map());
  const loadPromises = {};

  // Edits are ordered by the server's time, as of the last sync, in case this phone's clock is wrong.
  function getEditTimestamp(previousTimestamp) {
    const { clockOffsetMs = 0 } = device.valueStore.getState().values;
    const now = addMilliseconds(clock.getNow(), clockOffsetMs);
    return getNextTimestamp({ previousTimestamp, now });
  }

  function buildLocalEntry(collection, id, record) {
    const updatedAt = getEditTimestamp(entryMaps[collection].get(id)?.updatedAt);
    return { id, record, updatedAt, isDirty: true };
  }

  return createStore((set, get) => {
    function publishRecords(collection) {
      const liveRecords = get()
        .listEntries(collection)
        .map((entry) => entry.record)
        .filter((record) => record !== null);
      set(({ records }) => ({ records: { ...records, [collection]: liveRecords } }));
    }

    async function readCollection(collection) {
      const storedEntries = await repositories[collection].readEntries();
      const entries = new Map();
      for (const entry of storedEntries) {
        // An id is in two pages if it was saved again while its first page was unreadable.
        const isSuperseded = entries.get(entry.id)?.updatedAt > entry.updatedAt;
        if (!isSuperseded) entries.set(entry.id, entry);
      }
      for (const unsavedEntry of entryMaps[collection].values())
        entries.set(unsavedEntry.id, unsavedEntry);
      entryMaps[collection] = entries;
      if (storedEntries.length > 0) publishRecords(collection);
    }

    return {
      records: mapCollections(() => []),
      isHistoryLoaded: false,

      loadCollection(collection) {
        loadPromises[collection] ??= readCollection(collection);
        return loadPromises[collection];
      },

      async loadHistory() {
        await Promise.all(COLLECTIONS.map(get().loadCollection));
        set({ isHistoryLoaded: true });
      },

      getEntry: (collection, id) => entryMaps[collection].get(id),
      listEntries: (collection) => [...entryMaps[collection].values()],
      countEntries: () => Object.values(entryMaps).reduce((count, { size }) => count + size, 0),

      /** Stores entries as they are. Sync uses it; screens use `saveRecord`. */
      async putEntries(collection, entries) {
        const hasChangedRecord = entries.some(
          ({ id, record }) => entryMaps[collection].get(id)?.record !== record,
        );
        for (const entry of entries) entryMaps[collection].set(entry.id, entry);
        if (hasChangedRecord) publishRecords(collection);
        await get().loadCollection(collection);
        return repositories[collection].writeEntries(entries);
      },

      /** Inserts or replaces records by id. Throws a ZodError if one fails its schema. */
      saveRecords(collection, records) {
        const entries = records.map((record) =>
          buildLocalEntry(collection, record.id, RECORD_SCHEMAS[collection].parse(record)),
        );
        return get().putEntries(collection, entries);
      },

      saveRecord: (collection, record) => get().saveRecords(collection, [record]),

      deleteRecord: (collection, id) =>
        get().putEntries(collection, [buildLocalEntry(collection, id, null)]),

      updateProfile: (changes) =>
        get().saveRecord('profiles', { ...selectProfile(get()), ...changes }),

      updatePreferences(changes) {
        const preferences = { ...selectPreferences(get()), ...changes };
        if ('aiConsent' in changes) {
          preferences.aiConsentChangedAt = getEditTimestamp(preferences.aiConsentChangedAt);
        }
        if ('aiDataSharing' in changes) {
          preferences.aiDataSharingChangedAt = getEditTimestamp(preferences.aiDataSharingChangedAt);
        }
        return get().saveRecord('preferences', preferences);
      },
    };
  });
}
