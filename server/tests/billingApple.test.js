import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { PRODUCT_IDS } from '@leeward/domain/billing';
import jsonwebtoken from 'jsonwebtoken';
import {
  createBillingServer,
  readEntitlement,
  readTier,
  redeemReceipt,
} from './support/billingServer.js';
import { createCertificateAuthority } from './support/certificateAuthority.js';
import { createTestUser } from './support/testServer.js';

const YESTERDAY_MS = Date.parse('2027-03-21T12:00:00Z');

const server = await createBillingServer();
const { appStore } = server;
const untrustedAuthority = createCertificateAuthority();

async function redeemAsNewUser(receipt) {
  const user = await createTestUser(server);
  return { user, response: await redeemReceipt(user, { store: 'apple', receipt }) };
}

async function createSubscriber(subscription) {
  const { id, receipt } = appStore.setSubscription(subscription);
  return { id, receipt, ...(await redeemAsNewUser(receipt)) };
}

function sendNotification(signedPayload) {
  return server.app.inject({
    method: 'POST',
    url: '/v1/billing/apple-notifications',
    payload: { signedPayload },
  });
}

function notifyChange(notificationType, subscription) {
  const { receipt } = appStore.setSubscription(subscription);
  return sendNotification(appStore.buildNotification({ notificationType, receipt }));
}

describe('an App Store receipt', () => {
  it('grants Premium until the end of the period', async () => {
    const { response } = await createSubscriber();

    assert.deepEqual(response.json().entitlement, {
      tier: 'premium',
      productId: 'leeward_premium_monthly',
      expiresAt: '2027-04-22T12:00:00.000Z',
      inTrial: false,
      store: 'apple',
      status: 'active',
      renewalProductId: 'leeward_premium_monthly',
    });
  });

  const grace = {
    status: 4,
    expiresDate: YESTERDAY_MS,
    renewalInfo: { gracePeriodExpiresDate: Date.parse('2027-04-06T12:00:00Z') },
  };
  for (const [description, subscription, field, expected] of [
    ['a free trial', { offerDiscountType: 'FREE_TRIAL' }, 'inTrial', true],
    ['a Sandbox purchase', { environment: 'Sandbox' }, 'tier', 'premium'],
    ['a grace period', grace, 'tier', 'premium'],
    ['a grace period', grace, 'expiresAt', '2027-04-06T12:00:00.000Z'],
    ['a billing retry', { status: 3 }, 'tier', 'free'],
    ['an expired subscription', { status: 2, expiresDate: YESTERDAY_MS }, 'tier', 'free'],
    ['an active status with a past expiry', { expiresDate: YESTERDAY_MS }, 'tier', 'free'],
    ['a revoked transaction', { revocationDate: YESTERDAY_MS }, 'tier', 'free'],
    ['a cancellation', { renewalInfo: { autoRenewStatus: 0 } }, 'renewalProductId', null],
    [
      'a scheduled plan change',
      { renewalInfo: { autoRenewProductId: PRODUCT_IDS.yearly } },
      'renewalProductId',
      'leeward_premium_yearly',
    ],
  ]) {
    it(`gives ${field} ${expected} for ${description}`, async () => {
      const { response } = await createSubscriber(subscription);

      assert.equal(response.json().entitlement[field], expected);
    });
  }

  it('grants nothing when it was refunded after it was signed', async () => {
    const { id, receipt } = appStore.setSubscription();
    appStore.setSubscription({ id, status: 5 });

    const { response } = await redeemAsNewUser(receipt);

    assert.equal(response.json().entitlement.tier, 'free');
  });

  for (const [description, subscription] of [
    ['another app', { bundleId: 'com.example.other' }],
    ['another product', { productId: 'coins' }],
    ['the Xcode environment', { environment: 'Xcode' }],
  ]) {
    it(`is refused for ${description}`, async () => {
      const { response } = await createSubscriber(subscription);

      assert.equal(response.json().code, 'invalid_receipt');
    });
  }

  for (const [description, forgeReceipt] of [
    [
      'another authority signed it',
      (receipt) => untrustedAuthority.signPayload(jsonwebtoken.decode(receipt)),
    ],
    [
      'its payload was replaced',
      (receipt) =>
        receipt.split('.').with(1, appStore.setSubscription().receipt.split('.')[1]).join('.'),
    ],
    ['its signature was removed', (receipt) => receipt.split('.').with(2, '').join('.')],
    ['it is not a JWS', () => 'premium'],
  ]) {
    it(`is refused when ${description}`, async () => {
      const { response } = await redeemAsNewUser(forgeReceipt(appStore.setSubscription().receipt));

      assert.equal(response.json().code, 'invalid_receipt');
    });
  }

  for (const statusCode of [401, 404, 429, 500]) {
    it(`can be sent again when Apple answers ${statusCode}`, async () => {
      server.interceptRequests((request, reply) => reply.code(statusCode).send());

      const { response } = await createSubscriber();

      assert.equal(response.json().code, 'store_unavailable');
    });
  }
});

describe('an App Store notification', () => {
  for (const [notificationType, change, field, expected] of [
    [
      'DID_RENEW',
      { expiresDate: Date.parse('2027-05-22T12:00:00Z') },
      'expiresAt',
      '2027-05-22T12:00:00.000Z',
    ],
    [
      'DID_CHANGE_RENEWAL_PREF',
      { productId: PRODUCT_IDS.yearly },
      'productId',
      'leeward_premium_yearly',
    ],
    ['EXPIRED', { status: 2 }, 'tier', 'free'],
    ['REFUND', { status: 5, revocationDate: YESTERDAY_MS }, 'status', 'refunded'],
  ]) {
    it(`sets ${field} to ${expected} on ${notificationType}`, async () => {
      const { id, user } = await createSubscriber();

      await notifyChange(notificationType, { id, ...change });

      assert.equal((await readEntitlement(user))[field], expected);
    });
  }

  it('grants a purchase that the phone never delivered', async () => {
    const user = await createTestUser(server);

    await notifyChange('SUBSCRIBED', { appAccountToken: user.id });

    assert.equal(await readTier(user), 'premium');
  });

  it('does not undo a refund when an older renewal arrives after it', async () => {
    const { id, receipt, user } = await createSubscriber();
    await notifyChange('REFUND', { id, status: 5 });

    await sendNotification(appStore.buildNotification({ notificationType: 'DID_RENEW', receipt }));

    assert.equal(await readTier(user), 'free');
  });

  it('changes nothing when it is delivered twice', async () => {
    const { receipt, user } = await createSubscriber();
    const notification = appStore.buildNotification({ notificationType: 'DID_RENEW', receipt });

    await Promise.all([sendNotification(notification), sendNotification(notification)]);

    assert.equal((await readEntitlement(user)).expiresAt, '2027-04-22T12:00:00.000Z');
  });

  it('is accepted for a subscription that no account owns', async () => {
    assert.equal((await notifyChange('DID_RENEW', {})).statusCode, 204);
  });

  it('is accepted without a transaction', async () => {
    const response = await sendNotification(
      appStore.buildNotification({ notificationType: 'TEST' }),
    );

    assert.equal(response.statusCode, 204);
  });

  it('is refused when another authority signed it', async () => {
    const notification = appStore.buildNotification({
      notificationType: 'TEST',
      signer: untrustedAuthority,
    });

    assert.equal((await sendNotification(notification)).statusCode, 422);
  });

  it('is refused when another authority signed its transaction', async () => {
    const receipt = untrustedAuthority.signPayload(
      jsonwebtoken.decode(appStore.setSubscription().receipt),
    );
    const notification = appStore.buildNotification({ notificationType: 'SUBSCRIBED', receipt });

    assert.equal((await sendNotification(notification)).statusCode, 422);
  });

  it('fails while the API is down, so that Apple sends it again', async () => {
    server.interceptRequests((request, reply) => reply.code(500).send());

    assert.equal((await notifyChange('DID_RENEW', {})).statusCode, 503);
  });
});
