import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { describe, it } from 'node:test';
import { DAY_MS, MINUTE_MS } from '@leeward/domain/localDate';
import { buildFlowSession, buildProfile } from '../../domain/tests/recordBuilders.js';
import { SESSION_REVOKED_TOPIC } from '../src/eventBus.js';
import {
  createEmailAddress,
  findTablesContaining,
  getWrongCode,
  readLatestCode,
} from './support/account.js';
import { createTestServer, createTestUser, runJob } from './support/testServer.js';

const server = await createTestServer();
const { clock, database, eventBus, mailer } = server.services;

function requestCode(email, { app } = server) {
  return app.inject({ method: 'POST', url: '/v1/auth/request-code', payload: { email } });
}

function verifyCode(fields) {
  const payload = { deviceId: randomUUID(), ...fields };
  return server.app.inject({ method: 'POST', url: '/v1/auth/verify-code', payload });
}

async function receiveCode(email = createEmailAddress()) {
  await requestCode(email);
  return { email, code: readLatestCode(server) };
}

async function getTokenStatus(token) {
  const headers = { authorization: `Bearer ${token}` };
  return (await server.app.inject({ url: '/v1/auth/sessions', headers })).statusCode;
}

async function listSessions(user) {
  return (await user.sendRequest('GET', '/v1/auth/sessions')).json().sessions;
}

async function refreshToken(user) {
  return (await user.sendRequest('POST', '/v1/auth/refresh')).json().token;
}

describe('POST /v1/auth/request-code', () => {
  it('answers alike for a known and an unknown address', async () => {
    const { email } = await createTestUser(server);

    const responses = [await requestCode(email), await requestCode(createEmailAddress())];

    assert.deepEqual(
      responses.map(({ statusCode, body }) => `${statusCode}${body}`),
      ['204', '204'],
    );
  });

  it('stores no hash from which the address can be guessed', async () => {
    const email = createEmailAddress();

    await requestCode(email);

    const { rowCount } = await database.query(
      'SELECT FROM rate_limits WHERE key_hash = sha256($1)',
      [Buffer.from(`code_request:${email}`)],
    );
    assert.equal(rowCount, 0);
  });

  it('refuses a sixth code for an address on another instance', async () => {
    const email = createEmailAddress();
    for (let index = 0; index < 5; index += 1) await requestCode(email);

    const response = await requestCode(email.toUpperCase(), await server.addInstance());

    assert.equal(response.json().code, 'rate_limited');
  });

  it('refuses the 121st request in a minute from one IP address', async () => {
    const instance = await server.addInstance();
    for (let index = 0; index < 120; index += 1) await requestCode('', instance);

    const response = await requestCode(createEmailAddress(), instance);

    assert.equal(response.json().code, 'rate_limited');
  });

  it('returns mail_unavailable when SMTP fails', async (context) => {
    context.mock.method(mailer, 'sendMail', () => Promise.reject(new Error('ETIMEDOUT')));

    const response = await requestCode(createEmailAddress());

    assert.equal(response.json().code, 'mail_unavailable');
  });

  for (const email of [null, 'sam', 'sam@example.com\nBcc: jo@example.com', 'a'.repeat(5000)]) {
    it(`names email when it is ${JSON.stringify(email).slice(0, 24)}`, async () => {
      const response = await requestCode(email);

      assert.equal(response.statusCode, 400);
      assert.match(response.json().message, /^body\.email:/);
    });
  }
});

describe('POST /v1/auth/verify-code', () => {
  it('issues a token for an address and a code as people type them', async () => {
    const { code } = await receiveCode('sam@example.com');

    const response = await verifyCode({
      email: ' Sam@Example.com ',
      code: `${code.slice(0, 3)} ${code.slice(3)}`,
    });

    assert.equal(await getTokenStatus(response.json().token), 200);
  });

  it('returns the profile of an existing account without its history', async () => {
    const records = { profiles: [buildProfile()], flowSessions: [buildFlowSession()] };
    const { email } = await createTestUser(server, { records });

    const response = await verifyCode(await receiveCode(email));

    assert.deepEqual(
      response.json().changes.map(({ record }) => record),
      records.profiles,
    );
  });

  it('accepts a code once when two requests race', async () => {
    const fields = await receiveCode();

    const responses = await Promise.all([verifyCode(fields), verifyCode(fields)]);

    assert.deepEqual(responses.map(({ statusCode }) => statusCode).sort(), [200, 400]);
  });

  it('refuses a code after 10 minutes', async () => {
    const fields = await receiveCode();
    clock.advanceTime(10 * MINUTE_MS);

    assert.equal((await verifyCode(fields)).json().code, 'code_expired');
  });

  for (const [wrongAttemptCount, expectedStatus] of [
    [4, 200],
    [5, 400],
  ]) {
    it(`returns ${expectedStatus} after ${wrongAttemptCount} wrong attempts`, async () => {
      const { email, code } = await receiveCode();
      for (let index = 0; index < wrongAttemptCount; index += 1) {
        await verifyCode({ email, code: getWrongCode(code) });
      }

      assert.equal((await verifyCode({ email, code })).statusCode, expectedStatus);
    });
  }

  it('refuses the code of another address', async () => {
    const { code } = await receiveCode();
    const { email } = await createTestUser(server);

    assert.equal((await verifyCode({ email, code })).statusCode, 400);
  });

  it('stores no token in the clear', async () => {
    const { token } = (await verifyCode(await receiveCode())).json();

    assert.deepEqual(await findTablesContaining(server, token), []);
  });

  for (const [field, value] of [
    ['code', '12345'],
    ['code', '1'.repeat(5000)],
    ['deviceId', 'phone'],
    ['deviceName', 'a'.repeat(81)],
    ['deviceName', 'a\u0000'],
  ]) {
    it(`names ${field} when its ${value.length} characters are invalid`, async () => {
      const response = await verifyCode({
        email: 'sam@example.com',
        code: '123456',
        [field]: value,
      });

      assert.equal(response.statusCode, 400);
      assert.match(response.json().message, new RegExp(`^body\\.${field}:`));
    });
  }
});

describe('POST /v1/auth/refresh', () => {
  it('keeps the current token valid when responses are lost', async () => {
    const user = await createTestUser(server);

    await refreshToken(user);
    await refreshToken(user);

    assert.equal(await getTokenStatus(user.token), 200);
  });

  it('revokes the previous token once the next one is used', async () => {
    const user = await createTestUser(server);

    await getTokenStatus(await refreshToken(user));

    assert.equal(await getTokenStatus(user.token), 401);
  });

  it('extends the session', async () => {
    const user = await createTestUser(server);
    clock.advanceTime(80 * DAY_MS);

    const token = await refreshToken(user);
    clock.advanceTime(80 * DAY_MS);

    assert.equal(await getTokenStatus(token), 200);
  });
});

describe('a session', () => {
  it('expires after 90 days', async () => {
    const { token } = await createTestUser(server);
    clock.advanceTime(90 * DAY_MS);

    assert.equal(await getTokenStatus(token), 401);
  });

  it('is removed by a job once it has expired', async () => {
    await createTestUser(server);
    clock.advanceTime(90 * DAY_MS);
    const currentUser = await createTestUser(server);

    await runJob(server, 'delete_expired_credentials');

    const { rows } = await database.query('SELECT user_id FROM sessions');
    assert.deepEqual(rows, [{ user_id: currentUser.id }]);
  });

  it('ends at sign-out', async () => {
    const user = await createTestUser(server);

    await user.sendRequest('POST', '/v1/auth/sign-out');

    assert.equal(await getTokenStatus(user.token), 401);
  });

  it('publishes its revocation', async (context) => {
    const user = await createTestUser(server);
    const [{ id: sessionId }] = await listSessions(user);
    const events = [];
    context.after(eventBus.subscribe(SESSION_REVOKED_TOPIC, (event) => events.push(event)));

    await user.sendRequest('POST', '/v1/auth/sign-out');

    assert.deepEqual(events, [{ sessionId, userId: user.id }]);
  });
});

describe('DELETE /v1/auth/sessions/:sessionId', () => {
  it('signs out another phone of the same user', async () => {
    const lostPhone = await createTestUser(server);
    const phone = await createTestUser(server, { email: lostPhone.email });
    const { id } = (await listSessions(phone)).find(({ isCurrent }) => !isCurrent);

    await phone.sendRequest('DELETE', `/v1/auth/sessions/${id}`);

    assert.equal(await getTokenStatus(lostPhone.token), 401);
  });

  it('returns not_found for the session of another user', async () => {
    const [{ id }] = await listSessions(await createTestUser(server));
    const user = await createTestUser(server);

    const response = await user.sendRequest('DELETE', `/v1/auth/sessions/${id}`);

    assert.equal(response.json().code, 'not_found');
  });

  it('names sessionId when it is not a UUID', async () => {
    const user = await createTestUser(server);

    const response = await user.sendRequest('DELETE', '/v1/auth/sessions/1');

    assert.match(response.json().message, /^params\.sessionId:/);
  });
});
