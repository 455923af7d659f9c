import { fileURLToPath } from 'node:url';
import { runner } from 'node-pg-migrate';
import pg from 'pg';

const MIGRATIONS_DIRECTORY = fileURLToPath(new URL('../migrations', import.meta.url));
const CONNECTION_TIMEOUT_MS = 5000;
const QUERY_TIMEOUT_MS = 30_000;
const KEEP_ALIVE_DELAY_MS = 10_000;
const PAGE_ROW_COUNT = 500;
const { DATE, INT8, TIMESTAMPTZ } = pg.types.builtins;

// Rows use the representations of domain/: `YYYY-MM-DD` dates, ISO 8601 instants and numbers.
const types = new pg.TypeOverrides();
const parseTimestamp = pg.types.getTypeParser(TIMESTAMPTZ);
types.setTypeParser(DATE, String);
types.setTypeParser(INT8, Number);
types.setTypeParser(TIMESTAMPTZ, (text) => parseTimestamp(text).toISOString());

export function createDatabase({
  databaseUrl,
  poolSize,
  logger,
  queryTimeoutMs = QUERY_TIMEOUT_MS,
}) {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    // After a failover, the old connections can stay open and never answer.
    query_timeout: queryTimeoutMs,
    keepAlive: true,
    keepAliveInitialDelayMillis: KEEP_ALIVE_DELAY_MS,
    max: poolSize,
    types,
  });
  // An "error" event without a listener ends the process. The pool replaces the connection.
  const logConnectionError = (error) => logger.warn({ err: error }, 'database connection lost');
  pool.on('error', logConnectionError);
  pool.on('connect', (client) => client.on('error', logConnectionError));
  return pool;
}

/** Calls `operation(client)` in a transaction, which rolls back if `operation` rejects. */
export async function runInTransaction(database, operation) {
  const client = await database.connect();
  try {
    // An instance that loses its network must not keep its row locks.
    await client.query(
      `BEGIN; SET LOCAL idle_in_transaction_session_timeout = ${QUERY_TIMEOUT_MS}`,
    );
    const result = await operation(client);
    await client.query('COMMIT');
    client.release();
    return result;
  } catch (error) {
    // Releasing with an error closes the connection, which also ends its transaction.
    await client.query('ROLLBACK').then(() => client.release(), client.release);
    throw error;
  }
}

/**
 * Yields each non-empty result of `listPage({ previousRow, limit })`, which resolves to the rows that
 * follow `previousRow`. A slow consumer holds one page in memory and no connection.
 */
export async function* iteratePages(listPage) {
  let rows;
  do {
    rows = await listPage({ previousRow: rows?.at(-1), limit: PAGE_ROW_COUNT });
    if (rows.length > 0) yield rows;
  } while (rows.length === PAGE_ROW_COUNT);
}

/** Applies pending migrations. Instances that start together wait for each other. */
export async function migrateDatabase({ databaseUrl, logger }) {
  await runner({
    databaseUrl,
    dir: MIGRATIONS_DIRECTORY,
    direction: 'up',
    migrationsTable: 'migrations',
    advisoryLockMode: 'wait',
    log: (message) => logger.debug(message),
  });
}
