import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import {
  createEmailAddress,
  getWrongCode,
  readLatestCode,
  syncChanges,
} from './support/account.js';
import { createTestServer, createTestUser } from './support/testServer.js';

const server = await createTestServer();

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
