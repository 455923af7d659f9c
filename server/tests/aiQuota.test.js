import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { beforeEach, describe, it } from 'node:test';
import { insertAttempt } from '../src/ai/quotaRepository.js';
import { createAiTestServer, createAiUser } from './support/aiServer.js';

const server = await createAiTestServer();
const { model } = server;
const { clock, database } = server.services;

describe('the daily AI allowance', () => {
  beforeEach(() => clock.setNow('2027-03-22T12:00:00.000Z'));

  it('makes exactly 10 model calls for 30 concurrent messages from a free user', async () => {
    const user = await createAiUser(server);

    await Promise.all(Array.from({ length: 30 }, () => user.sendMessage()));

    assert.equal(model.requests.length, 10);
  });

  for (const [options, expectedCode] of [
    [{ usedCount: 10 }, 'ai_limit_reached'],
    [{ usedCount: 300, isPremium: true }, 'ai_fair_use_reached'],
  ]) {
    it(`returns ${expectedCode} after ${options.usedCount} messages`, async () => {
      const user = await createAiUser(server, options);

      const response = await user.sendMessage();

      assert.equal(response.json().code, expectedCode);
    });
  }

  it('answers the 300th message of a Premium user', async () => {
    const user = await createAiUser(server, { usedCount: 299, isPremium: true });

    const response = await user.sendMessage();

    assert.equal(response.json().allowance.remainingCount, 0);
  });

  it('returns the stored reply for a repeated id, also once the allowance is used', async () => {
    const user = await createAiUser(server, { usedCount: 9 });
    const id = randomUUID();
    const firstResponse = await user.sendMessage({ id });

    const secondResponse = await user.sendMessage({ id });

    assert.equal(secondResponse.json().reply.id, firstResponse.json().reply.id);
  });

  it('charges once for concurrent requests with the same id', async () => {
    const user = await createAiUser(server);
    const id = randomUUID();

    await Promise.all(Array.from({ length: 5 }, () => user.sendMessage({ id })));

    assert.equal(await user.getRemainingCount(), 9);
  });

  it('makes no model call for a message that has the id of a reply', async () => {
    const user = await createAiUser(server);
    const { reply } = (await user.sendMessage()).json();

    await user.sendMessage({ id: reply.id });

    assert.equal(server.model.requests.length, 1);
  });

  it('does not return the reply that another user received for the same id', async () => {
    const id = randomUUID();
    await (await createAiUser(server)).sendMessage({ id, text: 'Private' });

    const response = await (await createAiUser(server)).sendMessage({ id, text: 'Mine' });

    assert.equal(response.json().userMessage.text, 'Mine');
  });

  it('grants nothing for a change of time zone', async () => {
    const user = await createAiUser(server, { usedCount: 10 });

    const response = await user.sendMessage({ utcOffsetMinutes: 840 });

    assert.equal(response.json().code, 'ai_limit_reached');
  });

  it('renews at local midnight', async () => {
    const user = await createAiUser(server, { usedCount: 10 });
    clock.setNow('2027-03-23T00:00:00.000Z');

    await user.sendMessage();

    assert.equal(await user.getRemainingCount(), 9);
  });

  it('grants nothing for deleting a conversation', async () => {
    const user = await createAiUser(server);
    await user.sendMessage();

    await user.sendRequest('DELETE', `/v1/ai/conversations/${user.conversationId}`);

    assert.equal(await user.getRemainingCount(), 9);
  });

  it('frees the reservation of an instance that died during a model call', async () => {
    const user = await createAiUser(server, { usedCount: 9 });
    const id = randomUUID();
    const reservedUntil = '2027-03-22T12:00:45.000Z';
    await insertAttempt(database, { userId: user.id, messageId: id, reservedUntil });
    clock.setNow(reservedUntil);

    const response = await user.sendMessage({ id });

    assert.equal(response.statusCode, 200);
  });
});
