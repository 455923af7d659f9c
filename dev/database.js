import { randomUUID } from 'node:crypto';
import pg from 'pg';

export const DEV_DATABASE_URL =
  process.env.DATABASE_URL ?? 'postgres://postgres:postgres@localhost:5432/leeward_dev';

function replaceDatabaseName(databaseUrl, databaseName) {
  const url = new URL(databaseUrl);
  url.pathname = databaseName;
  return url.href;
}

async function runMaintenanceQuery(text) {
  const client = new pg.Client(replaceDatabaseName(DEV_DATABASE_URL, 'postgres'));
  await client.connect();
  try {
    await client.query(text);
  } finally {
    await client.end();
  }
}

/** Creates an empty database with a random name on the server of DEV_DATABASE_URL. */
export async function createTemporaryDatabase() {
  const databaseName = `leeward_test_${randomUUID().replaceAll('-', '')}`;
  await runMaintenanceQuery(`CREATE DATABASE ${databaseName} ENCODING 'UTF8' TEMPLATE template0`);
  return {
    databaseUrl: replaceDatabaseName(DEV_DATABASE_URL, databaseName),
    dropDatabase: () => runMaintenanceQuery(`DROP DATABASE ${databaseName} WITH (FORCE)`),
  };
}
