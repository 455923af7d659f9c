import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { PRODUCT_IDS } from '@leeward/domain/billing';
import { DAY_MS, MINUTE_MS } from '@leeward/domain/localDate';
import { getEntitlement } from '../src/billing/entitlements.js';
import {
  createBillingServer,
  readEntitlement,
  readTier,
  redeemReceipt,
} from './support/billingServer.js';
import { createTestUser, runJob } from './support/testServer.js';

const UNACKNOWLEDGED = { acknowledgementState: 'ACKNOWLEDGEMENT_STATE_PENDING' };
const UNPAID = {
  ...UNACKNOWLEDGED,
  state: 'PENDING',
  startTime: undefined,
  item: { expiryTime: undefined },
};

const server = await createBillingServer();
const { googlePlay, services } = server;

async function createSubscriber(subscription) {
  const user = await createTestUser(server);
  const token = googlePlay.setSubscription(subscription);
  return { user, token, response: await redeemReceipt(user, { store: 'google', receipt: token }) };
}

function runChecksAfter(durationMs) {
  services.clock.advanceTime(durationMs);
  return runJob(server, 'check_due_subscriptions');
}

function failRequests(urlPart, statusCode) {
  server.interceptRequests(
    ({ url }, reply) => url.includes(urlPart) && reply.code(statusCode).send(),
  );
}

describe('a Google Play purchase token', () => {
  it('grants Premium until expiryTime', async () => {
    const { response } = await createSubscriber();

    assert.deepEqual(response.json().entitlement, {
      tier: 'premium',
      productId: 'leeward_premium_monthly',
      expiresAt: '2027-04-22T12:00:00.000Z',
      inTrial: false,
      store: 'google',
      status: 'active',
      renewalProductId: 'leeward_premium_monthly',
    });
  });

  for (const [state, expected] of [
    ['IN_GRACE_PERIOD', 'premium'],
    ['CANCELED', 'premium'],
    ['ON_HOLD', 'free'],
    ['PAUSED', 'free'],
    ['EXPIRED', 'free'],
    ['UNSPECIFIED', 'free'],
  ]) {
    it(`gives tier ${expected} in state ${state}`, async () => {
      const { response } = await createSubscriber({ state });

      assert.equal(response.json().entitlement.tier, expected);
    });
  }

  for (const [description, subscription, field, expected] of [
    ['a free trial', { item: { offerPhase: { freeTrial: {} } } }, 'inTrial', true],
    ['an unpaid purchase', UNPAID, 'tier', 'free'],
    [
      'a cancellation',
      { state: 'CANCELED', item: { autoRenewingPlan: {} } },
      'renewalProductId',
      null,
    ],
    [
      'a cancellation past its expiry',
      { state: 'CANCELED', item: { expiryTime: '2027-03-21T12:00:00Z' } },
      'tier',
      'free',
    ],
    [
      'a deferred plan change',
      { item: { deferredItemReplacement: { productId: PRODUCT_IDS.yearly } } },
      'renewalProductId',
      'leeward_premium_yearly',
    ],
  ]) {
    it(`gives ${field} ${expected} for ${description}`, async () => {
      const { response } = await createSubscriber(subscription);

      assert.equal(response.json().entitlement[field], expected);
    });
  }

  it('is refused when it belongs to another app', async () => {
    const { response } = await createSubscriber({ packageName: 'com.example.other' });

    assert.equal(response.json().code, 'invalid_receipt');
  });

  for (const [description, forgeToken] of [
    ['Google did not issue it', () => 'forged'],
    ['it is a real token with a URL suffix', (token) => `${token}?copy=2`],
  ]) {
    it(`is refused when ${description}`, async () => {
      const receipt = forgeToken(googlePlay.setSubscription());

      const response = await redeemReceipt(await createTestUser(server), {
        store: 'google',
        receipt,
      });

      assert.equal(response.json().code, 'invalid_receipt');
    });
  }

  for (const [host, statusCode] of [
    ['androidpublisher', 403],
    ['androidpublisher', 503],
    ['oauth2', 400],
  ]) {
    it(`can be sent again when ${host} answers ${statusCode}`, async () => {
      failRequests(host, statusCode);

      const { response } = await createSubscriber();

      assert.equal(response.json().code, 'store_unavailable');
    });
  }
});

describe('a Google Play plan change', () => {
  async function redeemReplacement(linkedPurchaseToken, subscription) {
    await createSubscriber({ linkedPurchaseToken, ...subscription });
  }

  it('ends the subscription that it replaces', async () => {
    const { user, token } = await createSubscriber();

    await redeemReplacement(token);

    assert.equal(await readTier(user), 'free');
  });

  it('grants nothing for a replaced token that arrives later', async () => {
    await redeemReplacement('replaced-token');

    const { response } = await createSubscriber({ token: 'replaced-token' });

    assert.equal(response.json().entitlement.tier, 'free');
  });

  it('replaces nothing while it is unpaid', async () => {
    const { user, token } = await createSubscriber();

    await redeemReplacement(token, UNPAID);

    assert.equal(await readTier(user), 'premium');
  });
});

describe('acknowledgement', () => {
  it('is sent for a paid purchase', async () => {
    const { token } = await createSubscriber(UNACKNOWLEDGED);

    assert.equal(googlePlay.isAcknowledged(token), true);
  });

  it('is not sent for an unpaid purchase', async () => {
    const { token } = await createSubscriber(UNPAID);

    assert.equal(googlePlay.isAcknowledged(token), false);
  });

  it('does not withhold Premium when it fails', async () => {
    failRequests(':acknowledge', 409);

    const { response } = await createSubscriber(UNACKNOWLEDGED);

    assert.equal(response.json().entitlement.tier, 'premium');
  });

  it('is repeated 15 minutes after a failure', async () => {
    failRequests(':acknowledge', 409);
    const { token } = await createSubscriber(UNACKNOWLEDGED);
    server.interceptRequests(null);

    await runChecksAfter(15 * MINUTE_MS);

    assert.equal(googlePlay.isAcknowledged(token), true);
  });
});

describe('polling', () => {
  it('ends a refunded subscription within a day', async () => {
    const { user, token } = await createSubscriber();
    googlePlay.setSubscription({ token, state: 'EXPIRED' });

    await runChecksAfter(DAY_MS);

    assert.equal((await getEntitlement(services, user.id)).tier, 'free');
  });

  it('checks more subscriptions than fit in one batch', async () => {
    const user = await createTestUser(server);
    for (let index = 0; index < 11; index += 1) {
      const token = googlePlay.setSubscription();
      await redeemReceipt(user, { store: 'google', receipt: token });
      googlePlay.setSubscription({ token, state: 'EXPIRED' });
    }

    await runChecksAfter(DAY_MS);

    assert.equal((await getEntitlement(services, user.id)).tier, 'free');
  });

  it('finds a renewal when the app asks at the moment of expiry', async () => {
    const { user, token } = await createSubscriber({
      item: { expiryTime: '2027-03-22T13:00:00Z' },
    });
    googlePlay.setSubscription({ token });
    services.clock.setNow('2027-03-22T13:00:00.000Z');

    assert.equal((await readEntitlement(user)).expiresAt, '2027-04-22T12:00:00.000Z');
  });

  for (const [dayCount, expected] of [
    [30, 'premium'],
    [31, 'free'],
  ]) {
    it(`leaves a 31-day period ${expected} after ${dayCount} days of store failures`, async () => {
      const { user } = await createSubscriber();
      failRequests('androidpublisher', 403);

      await runChecksAfter(dayCount * DAY_MS);

      assert.equal(await readTier(user), expected);
    });
  }

  it('stops once a subscription has expired', async (context) => {
    await createSubscriber({ state: 'EXPIRED' });
    const handleRequest = context.mock.fn();
    server.interceptRequests(handleRequest);

    await runChecksAfter(DAY_MS);

    assert.equal(handleRequest.mock.callCount(), 0);
  });
});
