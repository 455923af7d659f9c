import { iteratePages } from '../database.js';
import { RECORD_TABLES, toRecord, toRow } from './recordTables.js';

// Takes $1 user id, $2 collection, $3 record ids and $4 timestamps. It locks the user's row, gives
// each entry a sequence number, and stores the entries that are later than the stored version.
const WRITE_ENTRIES_SQL = `
  counter AS (
    UPDATE users SET last_sequence_number = last_sequence_number + cardinality($3::text[])
    WHERE id = $1 AND deleted_at IS NULL
    RETURNING last_sequence_number
  ), accepted AS (
    INSERT INTO sync_entries AS stored (user_id, collection, record_id, updated_at, sequence_number)
    SELECT $1, $2, record_id, updated_at, last_sequence_number - cardinality($3) + position
    FROM counter, unnest($3, $4::timestamptz[]) WITH ORDINALITY pushed (record_id, updated_at, position)
    ON CONFLICT (user_id, collection, record_id) DO UPDATE
      SET updated_at = excluded.updated_at, sequence_number = excluded.sequence_number
      WHERE stored.updated_at < excluded.updated_at
    RETURNING record_id
  )`;

const SELECT_WRITE_RESULT_SQL = `
  SELECT (SELECT last_sequence_number FROM counter) AS "lastSequenceNumber",
    ARRAY(SELECT record_id FROM accepted) AS "acceptedIds"`;

const ROW_LOOKUPS_SQL = Object.entries(RECORD_TABLES).map(
  ([collection, { tableName }]) =>
    `WHEN '${collection}' THEN
       (SELECT to_json(stored) FROM ${tableName} stored WHERE user_id = $1 AND id = record_id)`,
);

// One statement reads each entry with its row, so that both come from the same snapshot.
const SELECT_CHANGES_SQL = `
  SELECT collection, record_id AS id, updated_at AS "updatedAt",
    sequence_number AS "sequenceNumber", CASE collection ${ROW_LOOKUPS_SQL.join(' ')} END AS row
  FROM sync_entries WHERE user_id = $1`;

function buildUpsertSql({ tableName, columns }) {
  const columnNames = columns.map(({ columnName }) => `"${columnName}"`);
  const assignments = columnNames.map((name) => `${name} = excluded.${name}`);
  return `
    WITH ${WRITE_ENTRIES_SQL}, upserted AS (
      INSERT INTO ${tableName} (user_id, ${columnNames})
      SELECT $1, ${columnNames} FROM json_populate_recordset(NULL::${tableName}, $5)
      WHERE id IN (SELECT record_id FROM accepted)
      ON CONFLICT (user_id, id) DO UPDATE SET ${assignments}
    ) ${SELECT_WRITE_RESULT_SQL}`;
}

const UPSERT_SQL_BY_COLLECTION = Object.fromEntries(
  Object.entries(RECORD_TABLES).map(([collection, table]) => [collection, buildUpsertSql(table)]),
);

function buildEntryValues({ userId, collection, entries }) {
  return [
    userId,
    collection,
    entries.map(({ id }) => id),
    entries.map(({ updatedAt }) => updatedAt),
  ];
}

function toChange({ collection, id, updatedAt, row }) {
  return { collection, id, record: row && toRecord(collection, row), updatedAt };
}

/**
 * Stores the `entries` that are later than their stored version, in one statement. Resolves to
 * `{ acceptedIds, lastSequenceNumber }`.
 */
export async function upsertRecords(database, { userId, collection, entries }) {
  const recordRows = entries.map(({ record }) => toRow(collection, record));
  const { rows } = await database.query({
    name: `upsertRecords:${collection}`,
    text: UPSERT_SQL_BY_COLLECTION[collection],
    values: [...buildEntryValues({ userId, collection, entries }), JSON.stringify(recordRows)],
  });
  return rows[0];
}

/** Like `upsertRecords`, for tombstones. `client` must be in a transaction. */
export async function deleteRecords(client, { userId, collection, entries }) {
  const { rows } = await client.query({
    name: 'writeTombstones',
    text: `WITH ${WRITE_ENTRIES_SQL} ${SELECT_WRITE_RESULT_SQL}`,
    values: buildEntryValues({ userId, collection, entries }),
  });
  // A second statement also sees the rows that were committed while the first waited for the lock.
  await client.query(
    `DELETE FROM ${RECORD_TABLES[collection].tableName} WHERE user_id = $1 AND id = ANY($2)`,
    [userId, rows[0].acceptedIds],
  );
  return rows[0];
}

/** Resolves to at most `limit` changes in sequence order, and the cursor that follows them. */
export async function listChangesAfter(database, { userId, cursor, limit }) {
  const { rows } = await database.query({
    name: 'listChangesAfter',
    text: `${SELECT_CHANGES_SQL} AND sequence_number > $2 ORDER BY sequence_number LIMIT $3`,
    values: [userId, cursor, limit],
  });
  return { changes: rows.map(toChange), cursor: rows.at(-1)?.sequenceNumber ?? cursor };
}

export async function listChangesById(database, { userId, collection, ids }) {
  const { rows } = await database.query({
    name: 'listChangesById',
    text: `${SELECT_CHANGES_SQL} AND collection = $2 AND record_id = ANY($3)`,
    values: [userId, collection, ids],
  });
  return rows.map(toChange);
}

export async function listChangesInCollections(database, { userId, collections }) {
  const { rows } = await database.query({
    name: 'listChangesInCollections',
    text: `${SELECT_CHANGES_SQL} AND collection = ANY($2) ORDER BY sequence_number`,
    values: [userId, collections],
  });
  return rows.map(toChange);
}

/** Resolves to the records of `userId` in `collection`, by id. `afterId` and `limit` are optional. */
export async function listRecords(database, { userId, collection, afterId = '', limit = null }) {
  const { rows } = await database.query(
    `SELECT to_json(stored) AS row FROM ${RECORD_TABLES[collection].tableName} stored
     WHERE user_id = $1 AND id > $2 ORDER BY id LIMIT $3`,
    [userId, afterId, limit],
  );
  return rows.map(({ row }) => toRecord(collection, row));
}

export function iterateRecords(database, { userId, collection }) {
  return iteratePages(({ previousRow, limit }) =>
    listRecords(database, { userId, collection, afterId: previousRow?.id, limit }),
  );
}
