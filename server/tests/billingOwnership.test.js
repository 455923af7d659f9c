import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { describe, it } from 'node:test';
import { SECOND_MS } from '@leeward/domain/localDate';
import { buildFakeReceipt } from '../../dev/fakes/billingService.js';
import { seedBillingData, startBillingStandIn } from '../../dev/features/billing.js';
import { readTier, redeemReceipt } from './support/billingServer.js';
import { createTestServer, createTestUser } from './support/testServer.js';

const server = await createTestServer(await startBillingStandIn());
const { clock, receiptVerifiers } = server.services;

function buildRequest(subscription) {
  const receipt = buildFakeReceipt({
    now: clock.getNow(),
    subscriptionId: randomUUID(),
    ...subscription,
  });
  return { store: 'apple', receipt };
}

/** Resolves to an `owner` who has redeemed `request`, and to an `otherUser` who has not. */
async function createOwnedSubscription(subscription) {
  const owner = await createTestUser(server);
  const request = buildRequest({ accountToken: owner.id, ...subscription });
  await redeemReceipt(owner, request);
  return { owner, otherUser: await createTestUser(server), request };
}

const readTiers = (users) => Promise.all(users.map(readTier));

describe('a subscription', () => {
  it('is refused to a second account', async () => {
    const { otherUser, request } = await createOwnedSubscription();

    const response = await redeemReceipt(otherUser, request);

    assert.equal(response.json().code, 'purchase_owned_by_other_account');
  });

  it('moves to a second account with allowTransfer', async () => {
    const { owner, otherUser, request } = await createOwnedSubscription();

    await redeemReceipt(otherUser, { ...request, allowTransfer: true });

    assert.deepEqual(await readTiers([owner, otherUser]), ['free', 'premium']);
  });

  it('does not return to its purchaser without allowTransfer', async () => {
    const { owner, otherUser, request } = await createOwnedSubscription();
    await redeemReceipt(otherUser, { ...request, allowTransfer: true });

    await redeemReceipt(owner, request);

    assert.deepEqual(await readTiers([owner, otherUser]), ['free', 'premium']);
  });

  it('goes to its purchaser when another account delivers it first', async () => {
    const [purchaser, otherUser] = [await createTestUser(server), await createTestUser(server)];

    await redeemReceipt(otherUser, buildRequest({ accountToken: purchaser.id }));

    assert.deepEqual(await readTiers([purchaser, otherUser]), ['premium', 'free']);
  });

  it('goes to a second account that buys it again after it expired', async () => {
    const subscriptionId = randomUUID();
    const { owner, otherUser } = await createOwnedSubscription({
      subscriptionId,
      status: 'expired',
    });

    await redeemReceipt(otherUser, buildRequest({ subscriptionId, accountToken: otherUser.id }));

    assert.deepEqual(await readTiers([owner, otherUser]), ['free', 'premium']);
  });

  it('goes to one of two accounts that claim it at the same time', async () => {
    const users = [await createTestUser(server), await createTestUser(server)];
    const request = buildRequest();

    const responses = await Promise.all(users.map((user) => redeemReceipt(user, request)));

    assert.deepEqual(responses.map(({ statusCode }) => statusCode).sort(), [200, 409]);
  });

  it('keeps a refund when the answer to an earlier check arrives after it', async (context) => {
    const subscriptionId = randomUUID();
    const { owner, request } = await createOwnedSubscription({ subscriptionId });
    const { verifyReceipt } = receiptVerifiers.apple;
    context.mock
      .method(receiptVerifiers.apple, 'verifyReceipt')
      .mock.mockImplementationOnce(async (receipt) => {
        const earlierAnswer = await verifyReceipt(receipt);
        clock.advanceTime(SECOND_MS);
        await redeemReceipt(owner, buildRequest({ subscriptionId, status: 'refunded' }));
        return earlierAnswer;
      });

    const response = await redeemReceipt(owner, request);

    assert.equal(response.json().entitlement.status, 'refunded');
  });

  it('can be restored by a new account once its owner is deleted', async () => {
    const { owner, otherUser, request } = await createOwnedSubscription();
    await owner.sendRequest('DELETE', '/v1/account');

    await redeemReceipt(otherUser, request);

    assert.equal(await readTier(otherUser), 'premium');
  });

  it('is part of the account export', async () => {
    const { owner } = await createOwnedSubscription({ expiresAt: '2028-03-22T12:00:00.000Z' });

    const response = await owner.sendRequest('GET', '/v1/account/export');

    assert.deepEqual(response.json().billing.subscriptions, [
      {
        store: 'apple',
        productId: 'leeward_premium_yearly',
        status: 'active',
        expiresAt: '2028-03-22T12:00:00.000Z',
        inTrial: false,
        renewalProductId: 'leeward_premium_yearly',
        checkedAt: clock.getNow(),
      },
    ]);
  });
});

describe('POST /v1/entitlement', () => {
  for (const [description, body] of [
    ['a tier in place of a receipt', { store: 'apple', tier: 'premium' }],
    ['an unknown store', { store: 'constructor', receipt: 'a' }],
    ['a receipt of 16,385 characters', { store: 'apple', receipt: 'a'.repeat(16_385) }],
  ]) {
    it(`refuses ${description}`, async () => {
      const response = await redeemReceipt(await createTestUser(server), body);

      assert.equal(response.json().code, 'invalid_input');
    });
  }

  it('refuses a request without a token', async () => {
    const response = await server.app.inject({
      method: 'POST',
      url: '/v1/entitlement',
      payload: buildRequest(),
    });

    assert.equal(response.statusCode, 401);
  });

  it('refuses a receipt of a store that is not configured', async () => {
    const response = await redeemReceipt(await createTestUser(server), {
      store: 'google',
      receipt: 'token',
    });

    assert.equal(response.json().code, 'store_not_configured');
  });
});

describe('seedBillingData', () => {
  it('gives the Premium test login Premium', async () => {
    const premium = await createTestUser(server);

    await seedBillingData(server.services, { premium });

    assert.equal(await readTier(premium), 'premium');
  });
});
