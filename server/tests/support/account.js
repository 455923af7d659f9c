import { randomUUID } from 'node:crypto';

export function createEmailAddress() {
  return `${randomUUID()}@example.com`;
}

export function readLatestCode({ services }) {
  return services.mailer.sentMessages.at(-1).text.match(/\d{6}/)[0];
}

export function getWrongCode(code) {
  return code === '000000' ? '000001' : '000000';
}

export function buildChange(collection, record, updatedAt = '2027-03-22T10:00:00.000Z') {
  return { collection, id: record.id, record, updatedAt };
}

export async function syncChanges(user, changes = [], cursor = 0) {
  const response = await user.sendRequest('POST', '/v1/sync', { cursor, changes });
  return response.json();
}

/** Resolves to the tables in which any value of any row contains `text`. */
export async function findTablesContaining({ services: { database } }, text) {
  const { rows: tables } = await database.query(
    `SELECT format('%I.%I', schemaname, tablename) AS name FROM pg_tables
     WHERE schemaname NOT IN ('pg_catalog', 'information_schema')`,
  );
  const tableNames = [];
  for (const { name } of tables) {
    const { rowCount } = await database.query(
      `SELECT FROM ${name} stored WHERE strpos(stored::text, $1) > 0 OR strpos(stored::text, $2) > 0`,
      [text, Buffer.from(text).toString('hex')],
    );
    if (rowCount > 0) tableNames.push(name);
  }
  return tableNames;
}
