import { randomUUID } from 'node:crypto';
import pg from 'pg';

export const DEV_DATABASE_URL =
  process.env.DATABASE_URL ?? 'postgres://postgres:postgres@localhost:5432/leeward_dev';

const CONNECTION_TIMEOUT_MS = 5000;
const UNKNOWN_DATABASE_ERROR_CODE = '3D000';

function replaceDatabaseName(databaseUrl, databaseName) {
  const url = new URL(databaseUrl);
  url.pathname = databaseName;
  return url.href;
}

async function runQuery(connectionString, text) {
  const client = new pg.Client({
    connectionString,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  await client.connect();
  try {
    await client.query(text);
  } finally {
    await client.end();
  }
}

function runMaintenanceQuery(text) {
  return runQuery(replaceDatabaseName(DEV_DATABASE_URL, 'postgres'), text);
}

function createDatabase(databaseName) {
  const identifier = pg.escapeIdentifier(databaseName);
  return runMaintenanceQuery(`CREATE DATABASE ${identifier} ENCODING 'UTF8' TEMPLATE template0`);
}

/** Creates the database of DEV_DATABASE_URL unless it exists. Rejects if PostgreSQL is unreachable. */
export async function createDevDatabase() {
  try {
    await runQuery(DEV_DATABASE_URL, 'SELECT 1');
  } catch (error) {
    if (error.code !== UNKNOWN_DATABASE_ERROR_CODE) throw error;
    await createDatabase(decodeURIComponent(new URL(DEV_DATABASE_URL).pathname.slice(1)));
  }
}

/** Creates an empty database with a random name on the server of DEV_DATABASE_URL. */
export async function createTemporaryDatabase() {
  const databaseName = `leeward_test_${randomUUID().replaceAll('-', '')}`;
  await createDatabase(databaseName);
  return {
    databaseUrl: replaceDatabaseName(DEV_DATABASE_URL, databaseName),
    dropDatabase: () => runMaintenanceQuery(`DROP DATABASE ${databaseName} WITH (FORCE)`),
  };
}
