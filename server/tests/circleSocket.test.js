import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { describe, it } from 'node:test';
import { joinCircleClient, openCircleClient } from '../../dev/circleClient.js';
import {
  addTestMember,
  createNamedUser,
  createTestCircle,
  fetchTexts,
  listenOnLoopback,
  listReceivedTexts,
  requestJoin,
  SAMPLE_CARD,
  waitForText,
} from './support/circles.js';
import { createTestServer } from './support/testServer.js';

const server = await createTestServer();
const serverUrl = await listenOnLoopback(server);

async function createConnectedCircle() {
  const testCircle = await createTestCircle(server);
  return {
    ...testCircle,
    ownerClient: await joinCircleClient(serverUrl, testCircle.owner.token),
    memberClient: await joinCircleClient(serverUrl, testCircle.member.token),
  };
}

/** The pong follows every frame that the server has already sent to `client`. */
function flushFrames(client) {
  return client.sendFrame({ type: 'ping' });
}

function waitForType(client, type) {
  return client.waitForFrame((frame) => frame.type === type);
}

function buildCardFrame(circle) {
  return { type: 'progress_card', id: randomUUID(), circleId: circle.id, card: SAMPLE_CARD };
}

describe('events', () => {
  it('delivers a message with its author’s display name', async () => {
    const { circle, ownerClient, memberClient } = await createConnectedCircle();

    await ownerClient.sendText(circle.id, ' Hello <b> ');

    const { message } = await waitForType(memberClient, 'message');
    assert.deepEqual([message.authorName, message.text], ['Sam', 'Hello <b>']);
  });

  it('acknowledges a resend without a second delivery', async () => {
    const { circle, ownerClient, memberClient } = await createConnectedCircle();
    const frame = { type: 'message', id: randomUUID(), circleId: circle.id, text: 'Once' };
    const firstAck = await ownerClient.sendFrame(frame);

    const secondAck = await ownerClient.sendFrame(frame);

    await flushFrames(memberClient);
    assert.deepEqual(secondAck, firstAck);
    assert.deepEqual(listReceivedTexts(memberClient), ['Once']);
  });

  it('refuses a progress card until sharesProgress is turned on', async () => {
    const { circle, ownerClient } = await createConnectedCircle();

    assert.equal((await ownerClient.sendFrame(buildCardFrame(circle))).code, 'sharing_off');
  });

  it('delivers a progress card', async () => {
    const { circle, path, owner, ownerClient, memberClient } = await createConnectedCircle();
    await owner.sendRequest('PUT', `${path}/sharing`, { sharesProgress: true });

    await ownerClient.sendFrame(buildCardFrame(circle));

    assert.deepEqual((await waitForType(memberClient, 'progress_card')).message.card, SAMPLE_CARD);
  });

  it('announces a new member', async () => {
    const { circle, ownerClient } = await createConnectedCircle();

    await addTestMember(server, circle, 'Jo');

    assert.equal((await waitForType(ownerClient, 'member_joined')).message.authorName, 'Jo');
  });

  it('announces a member who leaves', async () => {
    const { path, member, ownerClient } = await createConnectedCircle();

    await member.sendRequest('POST', `${path}/leave`);

    assert.equal((await waitForType(ownerClient, 'leave')).message.authorName, 'Alex');
  });

  it('delivers to a socket that was open before its user joined the Circle', async () => {
    const { circle, ownerClient } = await createConnectedCircle();
    const user = await createNamedUser(server, 'Jo');
    const client = await joinCircleClient(serverUrl, user.token);
    await requestJoin(user, circle.inviteCode);
    await waitForType(client, 'circles_changed');

    await ownerClient.sendText(circle.id, 'Welcome');

    assert.equal((await waitForText(client, 'Welcome')).message.circleId, circle.id);
  });

  it('reveals nothing when another member connects', async () => {
    const { ownerClient } = await createConnectedCircle();

    await flushFrames(ownerClient);

    assert.deepEqual(ownerClient.frames, [{ type: 'joined' }, { type: 'pong' }]);
  });
});

describe('access', () => {
  async function connectNonMember() {
    return joinCircleClient(serverUrl, (await createNamedUser(server, 'Kit')).token);
  }

  it('sends a non-member nothing', async () => {
    const { circle, ownerClient } = await createConnectedCircle();
    const client = await connectNonMember();

    await ownerClient.sendText(circle.id, 'Private');

    await flushFrames(client);
    assert.deepEqual(client.frames, [{ type: 'joined' }, { type: 'pong' }]);
  });

  it('stores nothing from a non-member', async () => {
    const { circle, owner } = await createTestCircle(server);
    const client = await connectNonMember();

    const answer = await client.sendText(circle.id, 'Hello');

    assert.equal(answer.code, 'circle_not_found');
    assert.deepEqual(await fetchTexts(owner, circle), []);
  });

  it('does not treat the id of another member’s message as a resend', async () => {
    const { circle, ownerClient, memberClient } = await createConnectedCircle();
    const frame = { type: 'message', id: randomUUID(), circleId: circle.id, text: 'Mine' };
    await ownerClient.sendFrame(frame);

    assert.equal((await memberClient.sendFrame(frame)).code, 'invalid_input');
  });

  it('stops delivering to a removed member', async () => {
    const { circle, path, owner, member, ownerClient, memberClient } =
      await createConnectedCircle();
    await owner.sendRequest('DELETE', `${path}/members/${member.id}`);

    await ownerClient.sendText(circle.id, 'After the removal');

    await flushFrames(memberClient);
    assert.deepEqual(listReceivedTexts(memberClient), []);
  });

  it('stops delivering from a blocked member', async () => {
    const { circle, owner, member, ownerClient, memberClient } = await createConnectedCircle();
    await owner.sendRequest('PUT', `/v1/blocks/${member.id}`, { isBlocked: true });

    await memberClient.sendText(circle.id, 'After the block');

    await flushFrames(ownerClient);
    assert.deepEqual(listReceivedTexts(ownerClient), []);
  });

  for (const [title, request, reason] of [
    ['signs out', ['POST', '/v1/auth/sign-out'], 'unauthorized'],
    ['deletes their account', ['DELETE', '/v1/account'], 'account_deleted'],
  ]) {
    it(`closes the socket of a member who ${title}`, async () => {
      const { member, memberClient } = await createConnectedCircle();

      await member.sendRequest(...request);

      assert.deepEqual(await memberClient.waitForClose(), { code: 4401, reason });
    });
  }
});

describe('limits', () => {
  for (const [title, text, expectedCode] of [
    ['an unknown token', JSON.stringify({ type: 'join', token: 'unknown' }), 4401],
    ['a first frame that is not join', JSON.stringify({ type: 'ping' }), 1008],
    ['a first frame that is not JSON', 'hello', 1008],
    ['a frame above 16 KiB', 'a'.repeat(16 * 1024 + 1), 1009],
  ]) {
    it(`closes with ${expectedCode} after ${title}`, async () => {
      const client = await openCircleClient(serverUrl);

      client.socket.send(text);

      assert.equal((await client.waitForClose()).code, expectedCode);
    });
  }

  for (const [title, text] of [
    ['blank text', '  '],
    ['2,001 characters', 'a'.repeat(2001)],
    ['U+0000', 'a\u0000b'],
  ]) {
    it(`refuses a message with ${title}`, async () => {
      const { circle, ownerClient } = await createConnectedCircle();

      assert.equal((await ownerClient.sendText(circle.id, text)).code, 'invalid_input');
    });
  }

  it('closes a user’s oldest socket when they open a thirteenth', async () => {
    const { owner, ownerClient } = await createConnectedCircle();

    for (let index = 0; index < 12; index += 1) await joinCircleClient(serverUrl, owner.token);

    assert.deepEqual(await ownerClient.waitForClose(), { code: 1008, reason: 'too_many_sockets' });
  });

  it('refuses the thirty-first message in 10 seconds', async ({ mock }) => {
    const { circle, ownerClient } = await createConnectedCircle();
    mock.timers.enable({ apis: ['Date'], now: Date.now() });
    for (let index = 0; index < 30; index += 1) await ownerClient.sendText(circle.id, 'Hello');

    assert.equal((await ownerClient.sendText(circle.id, 'Hello')).code, 'rate_limited');
  });

  it('closes a socket that sends no join frame in 10 seconds', async ({ mock }) => {
    mock.timers.enable({ apis: ['setTimeout'] });
    const client = await openCircleClient(serverUrl);

    mock.timers.tick(10_000);

    assert.deepEqual(await client.waitForClose(), { code: 1008, reason: 'join_timeout' });
  });

  it('drops a socket that does not answer a heartbeat', async ({ mock }) => {
    mock.timers.enable({ apis: ['setInterval'] });
    const client = await openCircleClient(serverUrl, { autoPong: false });

    mock.timers.tick(30_000);
    mock.timers.tick(30_000);

    assert.equal((await client.waitForClose()).code, 1006);
  });
});
