import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { createAiTestServer, createAiUser } from './support/aiServer.js';

const server = await createAiTestServer();

const getConversationUrl = (user) => `/v1/ai/conversations/${user.conversationId}`;

async function countMessages(user) {
  const { rowCount } = await server.services.database.query(
    'SELECT FROM ai_messages WHERE user_id = $1',
    [user.id],
  );
  return rowCount;
}

async function createUserWithExchange() {
  const user = await createAiUser(server);
  await user.sendMessage({ text: 'First' });
  return user;
}

describe('AI conversations', () => {
  it('titles a conversation with its first message', async () => {
    const user = await createUserWithExchange();
    await user.sendMessage({ text: 'Second' });

    const { conversations } = await user.getJson('/v1/ai/conversations');

    assert.deepEqual(
      conversations.map(({ title }) => title),
      ['First'],
    );
  });

  it('returns the oldest messages on the last page', async () => {
    const user = await createAiUser(server, { isPremium: true });
    for (let index = 0; index < 21; index += 1) {
      await user.sendMessage({ text: `Message ${index}` });
    }
    const { nextBefore } = await user.getJson(`${getConversationUrl(user)}/messages`);

    const page = await user.getJson(`${getConversationUrl(user)}/messages?before=${nextBefore}`);

    assert.equal(page.messages[1].text, 'Message 0');
    assert.equal(page.nextBefore, null);
  });

  it("does not show one user's messages to another", async () => {
    const owner = await createUserWithExchange();
    const otherUser = await createAiUser(server);

    const { messages } = await otherUser.getJson(`${getConversationUrl(owner)}/messages`);

    assert.deepEqual(messages, []);
  });

  it("does not let one user delete another's conversation", async () => {
    const owner = await createUserWithExchange();
    const otherUser = await createAiUser(server);

    await otherUser.sendRequest('DELETE', getConversationUrl(owner));

    assert.equal(await countMessages(owner), 2);
  });

  it('deletes the messages with their conversation', async () => {
    const user = await createUserWithExchange();

    await user.sendRequest('DELETE', getConversationUrl(user));

    assert.equal(await countMessages(user), 0);
  });

  it('deletes the messages as soon as the account is deleted', async () => {
    const user = await createUserWithExchange();

    await user.sendRequest('DELETE', '/v1/account');

    assert.equal(await countMessages(user), 0);
  });

  it('includes the messages in the account export', async () => {
    const user = await createUserWithExchange();

    const { ai } = await user.getJson('/v1/account/export');

    assert.equal(ai.messages[0].text, 'First');
  });
});
