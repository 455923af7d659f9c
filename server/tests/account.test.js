import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { seedDatabase } from '../../dev/seed.js';
import { ACCOUNT_DELETED_TOPIC } from '../src/eventBus.js';
import {
  createEmailAddress,
  findTablesContaining,
  getWrongCode,
  readLatestCode,
  syncChanges,
} from './support/account.js';
import { buildEveryRecord } from './support/everyRecord.js';
import { createTestServer, createTestUser, runJob } from './support/testServer.js';

const server = await createTestServer();
const seededUsers = await seedDatabase(server.services);

function submitForm(url, fields) {
  return server.app.inject({
    method: 'POST',
    url,
    headers: { 'content-type': 'application/x-www-form-urlencoded' },
    payload: new URLSearchParams(fields).toString(),
  });
}

async function receiveDeletionCode(email) {
  await submitForm('/delete-account', { email });
  return readLatestCode(server);
}

describe('GET /v1/account/export', () => {
  it('holds every record of the user', async () => {
    const records = buildEveryRecord();
    const user = await createTestUser(server, { records });

    const response = await user.sendRequest('GET', '/v1/account/export');

    assert.deepEqual(response.json().records, records);
  });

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

describe('the wipe job', () => {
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

  it('is blocked by no foreign key', async () => {
    const { rows } = await server.services.database.query(
      `SELECT conname FROM pg_constraint
       WHERE confrelid = 'users'::regclass AND pg_get_constraintdef(oid) !~ 'ON DELETE (CASCADE|SET NULL)'`,
    );

    assert.deepEqual(rows, []);
  });
});

describe('the public deletion page', () => {
  for (const url of ['/delete-account', '/pages/page.css', '/pages/newsreader-500.ttf']) {
    it(`serves ${url} without a token`, async () => {
      assert.equal((await server.app.inject({ url })).statusCode, 200);
    });
  }

  it('deletes the account once the emailed code is confirmed', async () => {
    const user = await createTestUser(server);
    const code = await receiveDeletionCode(` ${user.email.toUpperCase()} `);

    await submitForm('/delete-account/confirm', { email: user.email, code });

    assert.equal((await syncChanges(user)).code, 'account_deleted');
  });

  it('keeps the account when the code is wrong', async () => {
    const user = await createTestUser(server);
    const code = getWrongCode(await receiveDeletionCode(user.email));

    await submitForm('/delete-account/confirm', { email: user.email, code });

    assert.deepEqual((await syncChanges(user)).changes, []);
  });

  it('refuses a sign-in code', async () => {
    const { email, sendRequest } = await createTestUser(server);
    await sendRequest('POST', '/v1/auth/request-code', { email });

    const response = await submitForm('/delete-account/confirm', {
      email,
      code: readLatestCode(server),
    });

    assert.match(response.body, /That code no longer works/);
  });

  it('answers alike for a known and an unknown address', async () => {
    const emails = [(await createTestUser(server)).email, createEmailAddress()];

    const [knownPage, unknownPage] = await Promise.all(
      emails.map(async (email) =>
        (await submitForm('/delete-account', { email })).body.replaceAll(email, ''),
      ),
    );

    assert.equal(knownPage, unknownPage);
  });

  it('keeps an invalid address as text beside its error', async () => {
    const response = await submitForm('/delete-account', { email: '"><b>sam' });

    assert.equal(response.statusCode, 400);
    assert.match(response.body, /value="&quot;&gt;&lt;b&gt;sam".*Enter an email address/s);
  });

  it('names the code when it has five digits', async () => {
    const response = await submitForm('/delete-account/confirm', {
      email: 'sam@example.com',
      code: '12345',
    });

    assert.equal(response.statusCode, 400);
    assert.match(response.body, /Enter the 6-digit code/);
  });
});
