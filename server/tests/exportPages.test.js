import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { describe, it } from 'node:test';
import { seedMembers, seedMessages } from '../../dev/seedCircles.js';
import { buildFlowSession } from '../../domain/tests/recordBuilders.js';
import { insertMessage, upsertConversation } from '../src/ai/messageRepository.js';
import { createPresentTimeServer } from './support/faults.js';
import { createTestUser } from './support/testServer.js';

const server = await createPresentTimeServer();
const { database, clock } = server.services;

async function fetchExport({ token }) {
  const headers = { authorization: `Bearer ${token}` };
  const response = await server.app.inject({ url: '/v1/account/export', headers });
  return response.json();
}

function buildTexts(count) {
  return Array.from({ length: count }, (_, index) => `Message ${index + 1}`);
}

function listSortedIds(records) {
  return records.map(({ id }) => id).sort();
}

async function seedAiMessages(userId, texts) {
  const now = clock.getNow();
  const conversationId = randomUUID();
  const fields = { userId, conversationId, role: 'user', viaVoice: false, risk: 'none' };
  await upsertConversation(database, { userId, conversationId, text: texts[0], now });
  for (const text of texts) {
    const id = randomUUID();
    await insertMessage(database, {
      ...fields,
      id,
      exchangeId: id,
      text,
      followUps: [],
      createdAt: now,
    });
  }
}

describe('an export that is read in pages of 500 rows', () => {
  for (const recordCount of [0, 500, 1001]) {
    it(`holds each of ${recordCount} records once`, async () => {
      const flowSessions = Array.from({ length: recordCount }, () => buildFlowSession());
      const user = await createTestUser(server, { records: { flowSessions } });

      const { records } = await fetchExport(user);

      assert.deepEqual(listSortedIds(records.flowSessions), listSortedIds(flowSessions));
    });
  }

  it('holds 501 AI messages in order', async () => {
    const user = await createTestUser(server);
    await seedAiMessages(user.id, buildTexts(501));

    const { ai } = await fetchExport(user);

    assert.deepEqual(
      ai.messages.map(({ text }) => text),
      buildTexts(501),
    );
  });

  it('holds 501 Circle messages in order', async () => {
    const [member] = await seedMembers(database, 1);
    await seedMessages(database, { ...member, messageCount: 501 });

    const { circles } = await fetchExport(member);

    assert.deepEqual(
      circles.messages.map(({ text }) => text),
      buildTexts(501),
    );
  });
});
