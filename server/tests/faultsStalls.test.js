import assert from 'node:assert/strict';
import { after, describe, it } from 'node:test';
import { startMailServer } from '../../dev/mailServer.js';
import { startModelServer } from '../../dev/modelServer.js';
import { createMailer } from '../src/mailer.js';
import { createEmailAddress } from './support/account.js';
import { createAiUser } from './support/aiServer.js';
import { startTcpProxy } from './support/tcpProxy.js';
import { createTestServer } from './support/testServer.js';

// The requests that follow a stall must succeed within it, also on a busy machine.
const TIMEOUT_MS = 4000;

const mailServer = await startMailServer(() => {});
const modelServer = await startModelServer({});
const mailProxy = await startTcpProxy(mailServer.environment.SMTP_URL);
const modelProxy = await startTcpProxy(modelServer.environment.AI_BASE_URL);
const mailer = createMailer({
  smtpUrl: mailProxy.url,
  from: 'hello@leeward.example',
  timeoutMs: TIMEOUT_MS,
});
const server = await createTestServer({
  environment: {
    ...modelServer.environment,
    AI_BASE_URL: modelProxy.url,
    AI_TIMEOUT_MS: TIMEOUT_MS,
  },
  serviceOverrides: { mailer },
});

after(async () => {
  for (const resource of [mailProxy, modelProxy, mailServer, modelServer]) await resource.close();
});

function requestCode(email) {
  return server.app.inject({ method: 'POST', url: '/v1/auth/request-code', payload: { email } });
}

describe('a stalled SMTP server', () => {
  it('makes a code request return mail_unavailable', async () => {
    mailProxy.stallConnections();

    const response = await requestCode(createEmailAddress());

    assert.equal(response.json().code, 'mail_unavailable');
  });

  it('accepts the next code once it answers again', async () => {
    const email = createEmailAddress();
    mailProxy.stallConnections();
    await requestCode(email);
    mailProxy.forwardConnections();

    const response = await requestCode(email);

    assert.equal(response.statusCode, 204);
  });
});

describe('a stalled model server', () => {
  it('makes a recording return ai_transcription_failed', async () => {
    const user = await createAiUser(server);
    modelProxy.stallConnections();

    const { code } = await user.uploadRecording('Hello');

    assert.equal(code, 'ai_transcription_failed');
  });

  it('leaves the whole allowance for the messages that follow the stall', async () => {
    const user = await createAiUser(server);
    modelProxy.stallConnections();
    await Promise.all(Array.from({ length: 10 }, () => user.sendMessage()));
    modelProxy.forwardConnections();

    const response = await user.sendMessage();

    assert.equal(response.json().allowance.remainingCount, 9);
  });
});
