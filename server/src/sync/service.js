import { mergePreferences } from '@leeward/domain/sync/preferenceMerge';
import {
  getChangeKey,
  groupByCollection,
  MAX_PULLED_CHANGE_COUNT,
} from '@leeward/domain/sync/protocol';
import { lockUser } from '../account/repository.js';
import { runInTransaction } from '../database.js';
import { deleteRecords, listChangesAfter, listChangesById, upsertRecords } from './repository.js';

// SQLSTATE classes 22 and 23: a value that its column's type or constraint refuses.
const DATA_ERROR_CODE_PATTERN = /^2[23]/;

/** Splits `changes` into batches of one collection that hold only records or only tombstones. */
function buildBatches(userId, changes) {
  return [...groupByCollection(changes)]
    .flatMap(([collection, entries]) => [
      { userId, collection, entries: entries.filter(({ record }) => record !== null) },
      { userId, collection, entries: entries.filter(({ record }) => record === null) },
    ])
    .filter(({ entries }) => entries.length > 0);
}

async function writePreferences(client, { userId, collection, entries: [pushedEntry] }, now) {
  await lockUser(client, userId);
  const [storedEntry] = await listChangesById(client, {
    userId,
    collection,
    ids: [pushedEntry.id],
  });
  const mergedEntry = mergePreferences({ storedEntry, pushedEntry, now });
  const result = await upsertRecords(client, { userId, collection, entries: [mergedEntry] });
  return mergedEntry === pushedEntry ? result : { ...result, acceptedIds: [] };
}

function writeBatch({ database, clock }, batch) {
  if (batch.collection === 'preferences') {
    return runInTransaction(database, (client) => writePreferences(client, batch, clock.getNow()));
  }
  if (batch.entries[0].record === null) {
    return runInTransaction(database, (client) => deleteRecords(client, batch));
  }
  return upsertRecords(database, batch);
}

async function listWinningChanges(database, { userId, collection, entries }, acceptedIds) {
  if (acceptedIds.length === entries.length) return [];
  const ids = entries.map(({ id }) => id).filter((id) => !acceptedIds.includes(id));
  return listChangesById(database, { userId, collection, ids });
}

/** Each batch commits on its own, which is safe because a repeated push changes nothing. */
async function pushChanges(services, { userId, changes }) {
  const pendingBatches = buildBatches(userId, changes);
  const rejections = [];
  const winningChanges = [];
  let writtenCount = 0;
  let lastSequenceNumber = null;

  while (pendingBatches.length > 0) {
    const batch = pendingBatches.shift();
    const { collection, entries } = batch;
    try {
      const result = await writeBatch(services, batch);
      writtenCount += entries.length;
      lastSequenceNumber = result.lastSequenceNumber;
      winningChanges.push(
        ...(await listWinningChanges(services.database, batch, result.acceptedIds)),
      );
    } catch (error) {
      if (!DATA_ERROR_CODE_PATTERN.test(error.code)) throw error;
      if (entries.length > 1) {
        pendingBatches.push(...entries.map((entry) => ({ ...batch, entries: [entry] })));
      } else {
        const message = `record: holds a value that cannot be stored (SQLSTATE ${error.code})`;
        rejections.push({ collection, id: entries[0].id, message });
      }
    }
  }
  return { rejections, winningChanges, writtenCount, lastSequenceNumber };
}

/**
 * Stores the validated `changes`, where the later `updatedAt` wins, and returns the changes after
 * `cursor`. The result also holds the stored version of each pushed record that did not win.
 */
export async function syncChanges(services, { userId, cursor, changes }) {
  const { rejections, winningChanges, writtenCount, lastSequenceNumber } = await pushChanges(
    services,
    { userId, changes },
  );

  // If this push took every sequence number after the cursor, there is nothing to read.
  const page =
    lastSequenceNumber === cursor + writtenCount
      ? { changes: [], cursor: lastSequenceNumber }
      : await listChangesAfter(services.database, {
          userId,
          cursor,
          limit: MAX_PULLED_CHANGE_COUNT,
        });

  const pulledKeys = new Set(page.changes.map(getChangeKey));
  return {
    cursor: page.cursor,
    hasMore: page.changes.length === MAX_PULLED_CHANGE_COUNT,
    changes: [
      ...winningChanges.filter((change) => !pulledKeys.has(getChangeKey(change))),
      ...page.changes,
    ],
    rejections,
    serverTime: services.clock.getNow(),
  };
}
