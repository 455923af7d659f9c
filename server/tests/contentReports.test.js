import assert from 'node:assert/strict';
import { beforeEach, describe, it } from 'node:test';
import { listReportsByReporter } from '../src/moderation/repository.js';
import { createAiTestServer, createAiUser } from './support/aiServer.js';
import { runJob } from './support/testServer.js';

const server = await createAiTestServer();
const { database, mailer } = server.services;

async function createReply() {
  const user = await createAiUser(server);
  const { reply } = (await user.sendMessage()).json();
  return { user, reply };
}

function reportReply({ user, reply }) {
  return user.sendRequest('POST', `/v1/ai/messages/${reply.id}/reports`, { reason: 'unsafe' });
}

describe('content reports', () => {
  beforeEach(async () => {
    await database.query('TRUNCATE content_reports');
    mailer.sentMessages.length = 0;
  });

  it('keeps the reported text after its conversation is deleted', async () => {
    const { user, reply } = await createReply();
    await reportReply({ user, reply });

    await user.sendRequest('DELETE', `/v1/ai/conversations/${user.conversationId}`);

    const [report] = await listReportsByReporter(database, user.id);
    assert.equal(report.contentText, reply.text);
  });

  it('emails SUPPORT_EMAIL once for a repeated report', async () => {
    const exchange = await createReply();
    await reportReply(exchange);
    await runJob(server, 'email_content_reports');

    await reportReply(exchange);
    await runJob(server, 'email_content_reports');

    assert.deepEqual(
      mailer.sentMessages.map(({ to }) => to),
      ['support@leeward.example'],
    );
  });

  it('keeps the reported text out of the email', async () => {
    const exchange = await createReply();
    await reportReply(exchange);

    await runJob(server, 'email_content_reports');

    assert.equal(mailer.sentMessages[0].text.includes(exchange.reply.text), false);
  });

  it('sends the email on the next run after an SMTP failure', async (context) => {
    await reportReply(await createReply());
    context.mock.method(mailer, 'sendMail', () => Promise.reject(new Error('timeout')), {
      times: 1,
    });
    await assert.rejects(runJob(server, 'email_content_reports'));

    await runJob(server, 'email_content_reports');

    assert.equal(mailer.sentMessages.length, 1);
  });

  it("refuses a report of another user's reply", async () => {
    const { reply } = await createReply();

    const response = await reportReply({ user: await createAiUser(server), reply });

    assert.equal(response.statusCode, 404);
  });
});
