import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { describe, it } from 'node:test';
import { buildCannedCompletion, buildCompletion } from '../../dev/modelServer.js';
import { aiConfigSchema } from '../src/ai/config.js';
import { buildReplyCompletion, createAiTestServer, createAiUser } from './support/aiServer.js';
import { createTestServer } from './support/testServer.js';

const server = await createAiTestServer({ environment: { AI_TIMEOUT_MS: '2000' } });
const unconfiguredServer = await createTestServer();
const { model } = server;

const sendServerError = (body, reply) => reply.code(500).send({ error: { message: 'overloaded' } });

function sendPartialBody(body, reply) {
  reply.hijack().raw.writeHead(200, { 'content-type': 'application/json' }).write('{');
}

const FAILING_HANDLERS = {
  'never arrives': (body, reply) => reply.hijack(),
  'stalls after its headers': sendPartialBody,
  'has status 500': sendServerError,
  'has no choices': () => ({ choices: [] }),
  'has no content': () => buildCompletion(null),
  'has blank text': () => buildReplyCompletion({ text: ' ' }),
  'is truncated': () => buildCompletion('{"risk":"none","text":"Take a"}', 'length'),
  'is not JSON': () => buildCompletion('Take a slow breath.'),
  'has no risk assessment': () => buildReplyCompletion({ risk: undefined }),
};

describe('a failed model reply', () => {
  for (const [description, handleCompletion] of Object.entries(FAILING_HANDLERS)) {
    it(`returns ai_reply_failed at no cost when the response ${description}`, async () => {
      const user = await createAiUser(server);
      model.handleCompletion = handleCompletion;

      const response = await user.sendMessage();

      assert.equal(response.json().code, 'ai_reply_failed');
      assert.equal(await user.getRemainingCount(), 10);
    });
  }

  it('can be retried with the last message of the allowance', async () => {
    const user = await createAiUser(server, { usedCount: 9 });
    const id = randomUUID();
    model.handleCompletion = sendServerError;
    await user.sendMessage({ id });
    model.handleCompletion = buildCannedCompletion;

    const response = await user.sendMessage({ id });

    assert.equal(response.statusCode, 200);
  });

  it('is rate limited after 20 failures in an hour', async () => {
    const user = await createAiUser(server);
    model.handleCompletion = sendServerError;
    for (let index = 0; index < 20; index += 1) await user.sendMessage();

    const response = await user.sendMessage();

    assert.equal(response.json().code, 'rate_limited');
  });
});

describe('an invalid message', () => {
  for (const [description, text] of [
    ['blank', ' \n'],
    ['longer than 2,000 characters', 'a'.repeat(2001)],
    ['unstorable', 'a\u0000b'],
  ]) {
    it(`is refused when its text is ${description}`, async () => {
      const user = await createAiUser(server);

      const response = await user.sendMessage({ text });

      assert.equal(response.json().code, 'invalid_input');
    });
  }
});

describe('AI configuration', () => {
  it('reports the companion as unavailable without AI_BASE_URL', async () => {
    const user = await createAiUser(unconfiguredServer);

    const status = await user.getJson('/v1/ai/status?utcOffsetMinutes=0');

    assert.equal(status.isAvailable, false);
  });

  it('refuses a message without AI_BASE_URL', async () => {
    const user = await createAiUser(unconfiguredServer);

    const response = await user.sendMessage();

    assert.equal(response.json().code, 'ai_unavailable');
  });

  it('names the variables that AI_BASE_URL requires', () => {
    const { error } = aiConfigSchema.safeParse({ AI_BASE_URL: 'http://127.0.0.1/v1' });

    assert.deepEqual(
      error.issues.map(({ path }) => path[0]),
      ['AI_API_KEY', 'AI_CHAT_MODEL'],
    );
  });
});
