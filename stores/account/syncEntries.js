import { COLLECTIONS } from '@leeward/domain/records/collections';
import { getChangeKey, groupByCollection } from '@leeward/domain/sync/protocol';
import { assertSaved } from './errors';

/** Returns the dirty entries as changes. The session of a running Panic Flow waits for its end. */
export function listUnsyncedChanges({ recordStore, valueStore }) {
  const activeSessionId = valueStore.getState().values.activeFlow?.session?.id;
  return COLLECTIONS.flatMap((collection) =>
    recordStore
      .getState()
      .listEntries(collection)
      .filter(({ id, isDirty }) => isDirty && id !== activeSessionId)
      .map(({ id, record, updatedAt }) => ({ collection, id, record, updatedAt })),
  );
}

async function putChanges(recordStore, changes) {
  const { putEntries } = recordStore.getState();
  const writes = [...groupByCollection(changes)].map(([collection, entries]) =>
    putEntries(collection, entries),
  );
  assertSaved(...(await Promise.all(writes)));
}

/**
 * Marks `acceptedChanges` as clean and stores `pulledChanges`, in one write per record. An entry
 * with an edit that the server has not seen stays as it is; its own push settles the conflict.
 */
export function applyServerChanges(recordStore, { acceptedChanges = [], pulledChanges }) {
  const { getEntry } = recordStore.getState();
  const cleanChangeByKey = new Map();

  for (const change of acceptedChanges) {
    const isUnedited = getEntry(change.collection, change.id).updatedAt === change.updatedAt;
    if (isUnedited) cleanChangeByKey.set(getChangeKey(change), { ...change, isDirty: false });
  }
  // A newer version of the app on another phone can write collections that this one lacks.
  for (const change of pulledChanges.filter(({ collection }) => COLLECTIONS.includes(collection))) {
    const key = getChangeKey(change);
    const isClean = cleanChangeByKey.has(key) || !getEntry(change.collection, change.id)?.isDirty;
    if (isClean) cleanChangeByKey.set(key, { ...change, isDirty: false });
  }
  return putChanges(recordStore, cleanChangeByKey.values());
}

export function markAllEntriesDirty(recordStore) {
  const { listEntries } = recordStore.getState();
  const changes = COLLECTIONS.flatMap((collection) =>
    listEntries(collection).map((entry) => ({ ...entry, collection, isDirty: true })),
  );
  return putChanges(recordStore, changes);
}
