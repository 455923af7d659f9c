import assert from 'node:assert/strict';
import { once } from 'node:events';
import net from 'node:net';
import { text as readText } from 'node:stream/consumers';
import { after, describe, it } from 'node:test';
import { joinCircleClient } from '../../dev/circleClient.js';
import { startServerProcess } from '../../dev/serverProcess.js';
import { buildFlowSession } from '../../domain/tests/recordBuilders.js';
import { buildChange } from './support/account.js';
import { buildEveryRecord } from './support/everyRecord.js';
import { createPresentTimeServer, pushChanges, sendAppRequest } from './support/faults.js';
import { createTestUser } from './support/testServer.js';

const MEBIBYTE = 1024 * 1024;
const UUID = '7b0f3c52-6f0e-4a57-9d3b-0c1f5a2e8d41';
const UPGRADE_HEADERS = ['connection: upgrade', 'upgrade: websocket'];

const server = await createPresentTimeServer();
const instance = await startServerProcess({
  databaseUrl: server.services.config.DATABASE_URL,
  environment: { NODE_OPTIONS: '--max-old-space-size=160' },
});
const user = await createTestUser(server);

function postBody(path, body) {
  return sendAppRequest(instance, { method: 'POST', path, token: user.token, body });
}

/** Writes the head of a request, and returns its socket. */
function sendRequestHead(route, headers) {
  const { hostname, port } = new URL(instance.url);
  const socket = net.connect(port, hostname);
  socket.write([`${route} HTTP/1.1`, `host: ${hostname}`, ...headers, '\r\n'].join('\r\n'));
  return socket;
}

describe('a server process with a 160 MB heap', { timeout: 300_000 }, () => {
  after(instance.killProcess);

  for (const [collection, field, maxLength] of [
    ['profiles', 'displayName', 40],
    ['reminders', 'label', 80],
    ['urgePlans', 'action', 300],
    ['flowSessions', 'note', 1000],
    ['savedQuotes', 'text', 4000],
  ]) {
    it(`rejects ${collection}.${field} past ${maxLength} characters`, async () => {
      const record = { ...buildEveryRecord()[collection][0], [field]: 'a'.repeat(maxLength + 1) };

      const { rejections } = await pushChanges(instance, user, [buildChange(collection, record)]);

      assert.match(rejections[0].message, new RegExp(`^record.${field}: .*${maxLength}`));
    });
  }

  it('rejects a record with a list of 500,000 invalid items', async () => {
    const record = buildFlowSession({ triggers: Array(500_000).fill(0) });

    const { rejections } = await pushChanges(instance, user, [buildChange('flowSessions', record)]);

    assert.match(rejections[0].message, /^record.triggers: .*40/);
  });

  it('refuses a push of 340,000 changes', async () => {
    const error = await pushChanges(instance, user, Array(340_000).fill({}));

    assert.match(error.message, /^body.changes: .*200/);
  });

  it('survives 20 concurrent pushes that each hold 340,000 objects in an unknown field', async () => {
    const record = buildFlowSession({ unknown: Array(340_000).fill({}) });
    const changes = [buildChange('flowSessions', record)];

    await Promise.all(Array.from({ length: 20 }, () => pushChanges(instance, user, changes)));

    assert.deepEqual(await sendAppRequest(instance, { path: '/health' }), { status: 'ok' });
  });

  it('completes 20 concurrent exports of 10,000 long records', async () => {
    const flowSessions = Array.from({ length: 10_000 }, () =>
      buildFlowSession({ note: 'é—'.repeat(500) }),
    );
    const { token } = await createTestUser(server, { records: { flowSessions } });
    async function countExportedSessions() {
      const body = await sendAppRequest(instance, { path: '/v1/account/export', token });
      return body.records?.flowSessions.length;
    }

    const sessionCounts = await Promise.all(Array.from({ length: 20 }, countExportedSessions));

    assert.deepEqual(sessionCounts, Array(20).fill(10_000));
  });

  const aiFields = { conversationId: UUID, aiConsent: true, aiDataSharing: true };
  for (const [path, field, body] of [
    ['/v1/circles', 'name', { id: UUID, name: 'a'.repeat(41) }],
    ['/v1/ai/messages', 'text', { ...aiFields, id: UUID, text: 'a'.repeat(2001) }],
    ['/v1/entitlement', 'receipt', { store: 'apple', receipt: 'a'.repeat(16_385) }],
    ['/v1/auth/request-code', 'email', { email: `${'a.'.repeat(30_000)}@example.com` }],
    ['/v1/circles/preview', 'inviteCode', { inviteCode: 'a-'.repeat(30_000) }],
  ]) {
    it(`names an overlong ${field} at ${path}`, async () => {
      const error = await postBody(path, body);

      assert.match(error.message, new RegExp(`^body.${field}: `));
    });
  }

  it('refuses a body of 1 GiB before it is sent', async () => {
    const socket = sendRequestHead('POST /v1/sync', [
      `authorization: Bearer ${user.token}`,
      'content-type: application/json',
      `content-length: ${1024 * MEBIBYTE}`,
    ]);

    assert.match(await readText(socket), /payload_too_large/);
  });

  it('refuses a recording past 2 MiB', async () => {
    const form = new FormData();
    form.set('aiConsent', 'true');
    form.set('audio', new Blob([Buffer.alloc(2 * MEBIBYTE + 1)]));

    assert.equal((await postBody('/v1/ai/transcriptions', form)).code, 'payload_too_large');
  });

  it('closes a socket that sends a frame past 16 KiB', async () => {
    const client = await joinCircleClient(instance.url, user.token);

    client.socket.send('a'.repeat(16 * 1024 + 1));

    assert.equal((await client.waitForClose()).code, 1009);
  });

  it('closes a socket that sends 5,000 messages at once', async () => {
    const client = await joinCircleClient(instance.url, user.token);
    const text = JSON.stringify({ type: 'message', id: UUID, circleId: UUID, text: 'Hello' });

    for (let index = 0; index < 5000; index += 1) client.socket.send(text);

    assert.equal((await client.waitForClose()).reason, 'rate_limited');
  });

  for (const path of ['/health', '/v1/circles', '/unknown']) {
    it(`closes the connection after a WebSocket upgrade to ${path}`, async () => {
      const socket = sendRequestHead(`GET ${path}`, UPGRADE_HEADERS);

      assert.match(await readText(socket), /^HTTP\/1.1 /);
    });
  }

  it('survives a client that resets its connection during an upgrade', async () => {
    const socket = sendRequestHead('GET /ready', UPGRADE_HEADERS);
    await once(socket, 'data');

    await once(socket.resetAndDestroy(), 'close');

    assert.deepEqual(await sendAppRequest(instance, { path: '/ready' }), { status: 'ok' });
  });
});
