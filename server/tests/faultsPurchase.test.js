import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { MINUTE_MS } from '@leeward/domain/localDate';
import { startServerProcess } from '../../dev/serverProcess.js';
import { createBillingServer, redeemReceipt } from './support/billingServer.js';
import { interruptStatement, sendAppRequest } from './support/faults.js';
import { createTestUser, runJob } from './support/testServer.js';

const server = await createBillingServer();
const { clock, config } = server.services;

/** Starts a server process, and buys a subscription that `sendReceipt` delivers to it. */
async function startPurchase(context) {
  const instance = await startServerProcess({
    databaseUrl: config.DATABASE_URL,
    environment: { ...server.storeEnvironment, NOW: clock.getNow() },
    entryUrl: import.meta.resolve('./support/billingProcess.js'),
  });
  context.after(instance.killProcess);

  const user = await createTestUser(server);
  const acknowledgementState = 'ACKNOWLEDGEMENT_STATE_PENDING';
  const receipt = server.googlePlay.setSubscription({ acknowledgementState });
  const body = { store: 'google', receipt };
  const sendReceipt = () =>
    sendAppRequest(instance, { method: 'POST', path: '/v1/entitlement', token: user.token, body });
  return { user, body, sendReceipt, killProcess: instance.killProcess };
}

describe('a purchase whose server process receives SIGKILL', { timeout: 300_000 }, () => {
  it('is stored once when the phone sends its receipt again', async (context) => {
    const { user, body, sendReceipt, killProcess } = await startPurchase(context);
    await interruptStatement(server, {
      tableName: 'entitlements',
      startStatement: sendReceipt,
      injectFault: killProcess,
    });

    await redeemReceipt(user, body);

    const { billing } = (await user.sendRequest('GET', '/v1/account/export')).json();
    assert.deepEqual(
      billing.subscriptions.map(({ status }) => status),
      ['active'],
    );
  });

  it('is acknowledged by the job when the process had only stored it', async (context) => {
    const { body, sendReceipt, killProcess } = await startPurchase(context);
    server.interceptRequests(async (request, reply) => {
      if (!request.url.endsWith(':acknowledge')) return;
      reply.hijack();
      await killProcess();
    });
    await sendReceipt();
    server.interceptRequests(null);
    clock.advanceTime(15 * MINUTE_MS);

    await runJob(server, 'check_due_subscriptions');

    assert.equal(server.googlePlay.isAcknowledged(body.receipt), true);
  });
});
