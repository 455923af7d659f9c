import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import {
  addTestMember,
  createTestCircle,
  fetchCircles,
  fetchPage,
  fetchTexts,
  storeText,
} from './support/circles.js';
import { createTestServer } from './support/testServer.js';

const server = await createTestServer();

/** The owner writes "1" to `messageCount`, which take the sequence numbers from 3. */
async function createCircleWithMessages(messageCount) {
  const testCircle = await createTestCircle(server);
  const { circle, owner } = testCircle;
  for (let number = 1; number <= messageCount; number += 1) {
    await storeText(server, { circle, author: owner, text: String(number) });
  }
  return testCircle;
}

describe('GET /v1/circles/:circleId/messages', () => {
  it('starts at the time that the member joined', async () => {
    const { circle, owner } = await createCircleWithMessages(2);
    const newMember = await addTestMember(server, circle, 'Jo');
    await storeText(server, { circle, author: owner, text: 'Welcome' });

    assert.deepEqual(await fetchTexts(newMember, circle), ['Welcome']);
  });

  it('returns what follows the sequence number in after', async () => {
    const { circle, member } = await createCircleWithMessages(3);

    assert.deepEqual(await fetchTexts(member, circle, { after: 3 }), ['2', '3']);
  });

  it('pages back 50 messages at a time', async () => {
    const { circle, member } = await createCircleWithMessages(52);

    const { messages, hasMore } = await fetchPage(member, circle);

    const before = messages.at(-1).sequenceNumber;
    assert.equal(hasMore, true);
    assert.deepEqual(await fetchTexts(member, circle, { before }), ['1', '2']);
  });

  it('ignores after once messages have been removed', async () => {
    const { circle, path, owner, member } = await createCircleWithMessages(2);
    const { revision } = await fetchPage(member, circle);

    await owner.sendRequest('PUT', `${path}/sharing`, { sharesProgress: false });

    assert.deepEqual(await fetchTexts(member, circle, { after: 4, revision }), ['1', '2']);
  });
});

describe('GET /v1/circles', () => {
  it('gives the last message and the unread count', async () => {
    const { member } = await createCircleWithMessages(3);

    const [{ lastMessage, unreadCount }] = await fetchCircles(member);

    assert.deepEqual([lastMessage.authorName, lastMessage.text, unreadCount], ['Sam', '3', 3]);
  });

  it('counts from the furthest read position', async () => {
    const { path, member } = await createCircleWithMessages(3);

    await member.sendRequest('PUT', `${path}/read-position`, { sequenceNumber: 4 });
    await member.sendRequest('PUT', `${path}/read-position`, { sequenceNumber: 3 });

    assert.equal((await fetchCircles(member))[0].unreadCount, 1);
  });
});
