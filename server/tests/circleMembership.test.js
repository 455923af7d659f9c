import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { describe, it } from 'node:test';
import { lockCircle } from '../src/circles/circleRepository.js';
import { deleteMember } from '../src/circles/memberRepository.js';
import { postMessage } from '../src/circles/messageService.js';
import {
  addTestMember,
  createNamedUser,
  createTestCircle,
  fetchCircles,
  fetchRoles,
  fetchTexts,
  requestCircleCreation,
  requestJoin,
  storeCard,
  storeText,
} from './support/circles.js';
import { createTestServer, runJob } from './support/testServer.js';

const server = await createTestServer();

async function fetchCards(user, path) {
  return (await user.sendRequest('GET', `${path}/cards`)).json().cards;
}

function listOwnerRequests({ path, member }) {
  return [
    ['POST', `${path}/invitation`],
    ['PUT', `${path}/owner`, { memberId: member.id }],
    ['DELETE', `${path}/members/${member.id}`],
    ['DELETE', path],
  ];
}

describe('access', () => {
  it('answers 404 to every request of a non-member', async () => {
    const { circle, path, member } = await createTestCircle(server);
    const message = await storeText(server, { circle, author: member, text: 'Private' });
    const nonMember = await createNamedUser(server, 'Kit');

    for (const request of [
      ...listOwnerRequests({ path, member }),
      ['GET', `${path}/messages`],
      ['GET', `${path}/cards`],
      ['POST', `${path}/leave`],
      ['PUT', `${path}/sharing`, { sharesProgress: true }],
      ['PUT', `${path}/read-position`, { sequenceNumber: 1 }],
      ['POST', `${path}/messages/${message.id}/reports`, { reason: 'other' }],
      ['PUT', `/v1/blocks/${member.id}`, { isBlocked: true }],
    ]) {
      assert.equal((await nonMember.sendRequest(...request)).statusCode, 404, request[1]);
    }
  });

  it('does not return a Circle to a non-member who creates one with its id', async () => {
    const { circle } = await createTestCircle(server);

    const response = await requestCircleCreation(await createNamedUser(server, 'Kit'), circle);

    assert.equal(response.statusCode, 404);
  });

  it('answers 403 when a member sends a request of the owner', async () => {
    const { path, member } = await createTestCircle(server);

    for (const request of listOwnerRequests({ path, member })) {
      assert.equal((await member.sendRequest(...request)).statusCode, 403, request[1]);
    }
  });

  it('shows a member neither email addresses nor the invite code', async () => {
    const { circle, member } = await createTestCircle(server);

    const { body } = await member.sendRequest('GET', '/v1/circles');

    assert.doesNotMatch(body, new RegExp(`@|${circle.inviteCode}`));
  });
});

describe('leaving', () => {
  it('removes the cards of that member alone', async () => {
    const { circle, path, owner, member } = await createTestCircle(server);
    await storeCard(server, { circle, author: owner });
    await storeCard(server, { circle, author: member });

    await member.sendRequest('POST', `${path}/leave`);

    const authorNames = (await fetchCards(owner, path)).map((card) => card.authorName);
    assert.deepEqual(authorNames, ['Sam']);
  });

  it('passes ownership to the longest-standing member', async () => {
    const { circle, path, owner, member } = await createTestCircle(server);
    await addTestMember(server, circle, 'Jo');

    await owner.sendRequest('POST', `${path}/leave`);

    assert.deepEqual(await fetchRoles(member), { Alex: 'owner', Jo: 'member' });
  });

  it('closes the Circle with its last member', async () => {
    const { circle, path, owner, member } = await createTestCircle(server);

    await Promise.all([owner, member].map((user) => user.sendRequest('POST', `${path}/leave`)));

    assert.equal((await requestJoin(member, circle.inviteCode)).json().code, 'invite_unknown');
  });
});

describe('the owner', () => {
  it('removes a member', async () => {
    const { path, owner, member } = await createTestCircle(server);

    await owner.sendRequest('DELETE', `${path}/members/${member.id}`);

    assert.deepEqual(await fetchCircles(member), []);
  });

  it('voids the invite code by removing a member', async () => {
    const { circle, path, owner, member } = await createTestCircle(server);

    await owner.sendRequest('DELETE', `${path}/members/${member.id}`);

    assert.equal((await requestJoin(member, circle.inviteCode)).json().code, 'invite_unknown');
  });

  it('cannot remove themselves', async () => {
    const { path, owner } = await createTestCircle(server);

    const response = await owner.sendRequest('DELETE', `${path}/members/${owner.id}`);

    assert.equal(response.json().code, 'member_not_found');
  });

  it('transfers ownership', async () => {
    const { path, owner, member } = await createTestCircle(server);

    await owner.sendRequest('PUT', `${path}/owner`, { memberId: member.id });

    assert.deepEqual(await fetchRoles(owner), { Sam: 'member', Alex: 'owner' });
  });

  it('closes the Circle for everyone', async () => {
    const { path, owner, member } = await createTestCircle(server);

    await owner.sendRequest('DELETE', path);

    assert.deepEqual(await fetchCircles(member), []);
  });
});

describe('postMessage', () => {
  const { database } = server.services;

  async function waitUntilQueryIsBlocked() {
    const { rowCount } = await database.query(
      `SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'`,
    );
    if (rowCount === 0) await waitUntilQueryIsBlocked();
  }

  it('leaves out a member who was removed while it waited for the lock', async () => {
    const { circle, owner, member } = await createTestCircle(server);
    const draft = { id: randomUUID(), circleId: circle.id, authorId: owner.id };
    const client = await database.connect();
    await client.query('BEGIN');
    await lockCircle(client, circle.id);
    await deleteMember(client, { circleId: circle.id, userId: member.id });

    const posting = postMessage(server.services, { ...draft, kind: 'text', text: 'Private' });
    await waitUntilQueryIsBlocked();
    await client.query('COMMIT');
    client.release();

    assert.deepEqual((await posting).recipientIds, [owner.id]);
  });
});

describe('sharesProgress', () => {
  it('removes the member’s cards when it is turned off', async () => {
    const { circle, path, owner, member } = await createTestCircle(server);
    await storeCard(server, { circle, author: member });

    await member.sendRequest('PUT', `${path}/sharing`, { sharesProgress: false });

    assert.deepEqual(await fetchCards(owner, path), []);
  });
});

describe('blocks and reports', () => {
  async function createBlockedMember() {
    const { circle, owner, member } = await createTestCircle(server);
    await storeText(server, { circle, author: member, text: 'Unkind' });
    await owner.sendRequest('PUT', `/v1/blocks/${member.id}`, { isBlocked: true });
    return { circle, owner, member };
  }

  it('hides a blocked member’s messages from the blocker alone', async () => {
    const { circle, owner, member } = await createBlockedMember();

    assert.deepEqual(await fetchTexts(owner, circle), []);
    assert.deepEqual(await fetchTexts(member, circle), ['Unkind']);
  });

  it('shows the messages again after an unblock', async () => {
    const { circle, owner, member } = await createBlockedMember();

    await owner.sendRequest('PUT', `/v1/blocks/${member.id}`, { isBlocked: false });

    assert.deepEqual(await fetchTexts(owner, circle), ['Unkind']);
  });

  it('emails a report to the support address', async () => {
    const { circle, path, owner, member } = await createTestCircle(server);
    const { id } = await storeText(server, { circle, author: member, text: 'Unkind' });

    await owner.sendRequest('POST', `${path}/messages/${id}/reports`, { reason: 'abusive' });
    await runJob(server, 'email_content_reports');

    const { to, subject } = server.services.mailer.sentMessages.at(-1);
    assert.equal(to, 'support@leeward.example');
    assert.equal(subject, 'Content report: circle_message, abusive');
  });
});

describe('account data', () => {
  async function createConversation() {
    const { circle, owner, member } = await createTestCircle(server);
    await storeText(server, { circle, author: owner, text: 'From Sam' });
    await storeText(server, { circle, author: member, text: 'From Alex' });
    return { circle, owner, member };
  }

  it('exports only the user’s own messages', async () => {
    const { owner } = await createConversation();

    const { circles } = (await owner.sendRequest('GET', '/v1/account/export')).json();

    const texts = circles.messages.flatMap((message) => message.text ?? []);
    assert.deepEqual(texts, ['From Sam']);
  });

  it('passes ownership on when the owner deletes their account', async () => {
    const { owner, member } = await createConversation();

    await owner.sendRequest('DELETE', '/v1/account');

    assert.deepEqual(await fetchRoles(member), { Alex: 'owner' });
  });

  it('removes the messages of a deleted account at once', async () => {
    const { circle, owner, member } = await createConversation();

    await owner.sendRequest('DELETE', '/v1/account');

    assert.deepEqual(await fetchTexts(member, circle), ['From Alex']);
  });
});
