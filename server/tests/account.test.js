import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { seedDatabase } from '../../dev/seed.js';
import { ACCOUNT_DELETED_TOPIC } from '../src/eventBus.js';
import { findTablesContaining, syncChanges } from './support/account.js';
import { createAiTestServer } from './support/aiServer.js';
import { buildEveryRecord } from './support/everyRecord.js';
import { seedEveryTable } from './support/everyTable.js';
import { createTestUser, runJob } from './support/testServer.js';

const server = await createAiTestServer();
const seededUsers = await seedDatabase(server.services);

describe('GET /v1/account/export', () => {
  it('holds every record of the user', async () => {
    const records = buildEveryRecord();
    const user = await createTestUser(server, { records });

    const response = await user.sendRequest('GET', '/v1/account/export');

    assert.deepEqual(response.json().records, records);
  });

  for (const [feature, listName] of [
    ['billing', 'subscriptions'],
    ['ai', 'conversations'],
    ['ai', 'messages'],
    ['ai', 'usage'],
    ['circles', 'memberships'],
    ['circles', 'messages'],
    ['circles', 'blocks'],
    ['moderation', 'reports'],
  ]) {
    it(`holds ${feature}.${listName}`, async () => {
      const { user } = await seedEveryTable(server);

      const accountData = await user.getJson('/v1/account/export');

      assert.ok(accountData[feature][listName].length > 0);
    });
  }

  it('holds no address but that of the user', async () => {
    const user = await createTestUser(server, { email: seededUsers.free.email });

    const { body } = await user.sendRequest('GET', '/v1/account/export');

    assert.deepEqual(body.match(/\w+@[\w.]+/g), ['free@leeward.example']);
  });
});

describe('DELETE /v1/account', () => {
  it('answers the other phones with account_deleted at once', async () => {
    const phone = await createTestUser(server);
    const otherPhone = await createTestUser(server, { email: phone.email });

    await phone.sendRequest('DELETE', '/v1/account');

    assert.equal((await syncChanges(otherPhone)).code, 'account_deleted');
  });

  it('still answers with account_deleted after the wipe', async () => {
    const user = await createTestUser(server);
    await user.sendRequest('DELETE', '/v1/account');

    await runJob(server, 'wipe_deleted_accounts');

    assert.equal((await syncChanges(user)).code, 'account_deleted');
  });

  it('publishes the deletion', async (context) => {
    const user = await createTestUser(server);
    const events = [];
    context.after(
      server.services.eventBus.subscribe(ACCOUNT_DELETED_TOPIC, (event) => events.push(event)),
    );

    await user.sendRequest('DELETE', '/v1/account');

    assert.deepEqual(events, [{ userId: user.id }]);
  });

  it('frees the address for an empty account', async () => {
    const user = await createTestUser(server, { records: buildEveryRecord() });
    await user.sendRequest('DELETE', '/v1/account');

    const newUser = await createTestUser(server, { email: user.email });

    assert.deepEqual((await syncChanges(newUser)).changes, []);
  });
});

// A new table fails this test until it is seeded, and so covered by the test of the wipe job.
describe('seedEveryTable', () => {
  it('leaves out only the tables that name no user', async () => {
    const { user } = await seedEveryTable(server);

    const { rows } = await server.services.database.query(
      `SELECT tablename FROM pg_tables
       WHERE schemaname = 'public' AND 'public.' || tablename <> ALL($1) ORDER BY tablename`,
      [await findTablesContaining(server, user.id)],
    );

    assert.deepEqual(
      rows.map(({ tablename }) => tablename),
      [
        'circles',
        'deleted_account_tokens',
        'email_codes',
        'migrations',
        'pulse_stats',
        'rate_limits',
      ],
    );
  });
});

describe('the wipe job', () => {
  it('leaves no row of a user who had one in every table', async () => {
    const { user } = await seedEveryTable(server);
    await user.sendRequest('DELETE', '/v1/account');

    await runJob(server, 'wipe_deleted_accounts');

    assert.deepEqual(await findTablesContaining(server, user.id), []);
  });

  for (const [name, { email }] of Object.entries(seededUsers)) {
    it(`leaves no row of the seeded ${name} user in any table`, async () => {
      const user = await createTestUser(server, { email, records: buildEveryRecord() });
      await user.sendRequest('DELETE', '/v1/account');

      await runJob(server, 'wipe_deleted_accounts');

      assert.deepEqual(await findTablesContaining(server, user.id), []);
      assert.deepEqual(await findTablesContaining(server, email), []);
    });
  }

  it('keeps the rows of an account that was not deleted', async () => {
    const user = await createTestUser(server, { records: buildEveryRecord() });

    await runJob(server, 'wipe_deleted_accounts');

    assert.ok((await findTablesContaining(server, user.id)).includes('public.flow_sessions'));
  });

  it('has an index for every foreign key that it follows', async () => {
    const { rows } = await server.services.database.query(
      `SELECT conname FROM pg_constraint
       WHERE contype = 'f' AND connamespace = 'public'::regnamespace AND NOT EXISTS (
         SELECT FROM pg_index WHERE indrelid = conrelid AND indkey[0] = conkey[1] AND indpred IS NULL
       )`,
    );

    assert.deepEqual(rows, []);
  });

  it('is blocked by no foreign key', async () => {
    const { rows } = await server.services.database.query(
      `SELECT conname FROM pg_constraint
       WHERE confrelid = 'users'::regclass AND pg_get_constraintdef(oid) !~ 'ON DELETE (CASCADE|SET NULL)'`,
    );

    assert.deepEqual(rows, []);
  });
});
