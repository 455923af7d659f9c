import assert from 'node:assert/strict';
import { beforeEach, describe, it } from 'node:test';
import { buildFlowSession } from '../../domain/tests/recordBuilders.js';
import { createLogger } from '../src/logger.js';
import { buildChange, syncChanges } from './support/account.js';
import { createAiTestServer, createAiUser } from './support/aiServer.js';

const PRIVATE_TEXT = 'ABCD2345';

let logLines = [];
const destination = { write: (line) => logLines.push(line) };
const server = await createAiTestServer({
  serviceOverrides: { logger: createLogger({ level: 'debug', destination }) },
});
const user = await createAiUser(server);

const REQUESTS_WITH_PRIVATE_TEXT = {
  'a synced note': () =>
    syncChanges(user, [buildChange('flowSessions', buildFlowSession({ note: PRIVATE_TEXT }))]),
  'an invitation link': () => server.app.inject({ url: `/invite/${PRIVATE_TEXT}` }),
  'an unknown URL': () => server.app.inject({ url: `/${PRIVATE_TEXT}?code=${PRIVATE_TEXT}` }),
  'a malformed URL': () => server.app.inject({ url: `/invite/${PRIVATE_TEXT}%` }),
  'a refused token': () =>
    server.app.inject({ url: '/v1/circles', headers: { authorization: `Bearer ${PRIVATE_TEXT}` } }),
  'an error of the model server': () => {
    server.model.handleCompletion = (body, reply) =>
      reply.code(400).send({ error: { message: `refused:\n    at ${PRIVATE_TEXT}` } });
    return user.sendMessage({ text: PRIVATE_TEXT });
  },
  'an error of the SMTP server': (context) => {
    context.mock.method(server.services.mailer, 'sendMail', async ({ to }) => {
      throw new Error(`550 ${to} is unknown`);
    });
    const email = `${PRIVATE_TEXT}@example.com`;
    return user.sendRequest('POST', '/v1/auth/request-code', { email });
  },
};

describe('the log', () => {
  beforeEach(() => {
    logLines = [];
  });

  it('has one line for a request, with its route and status', async () => {
    await server.app.inject({ url: `/invite/${PRIVATE_TEXT}` });

    const entries = logLines.map((line) => JSON.parse(line));
    assert.deepEqual(
      entries.map(({ req, res }) => [req.route, res.statusCode]),
      [['/invite/:inviteCode', 200]],
    );
  });

  for (const [description, sendRequest] of Object.entries(REQUESTS_WITH_PRIVATE_TEXT)) {
    it(`omits the text of ${description}`, async (context) => {
      await sendRequest(context);

      assert.doesNotMatch(logLines.join(''), new RegExp(PRIVATE_TEXT, 'i'));
    });
  }
});
