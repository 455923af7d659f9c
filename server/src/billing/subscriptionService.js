import { getPlan, isEntitlementActive } from '@leeward/domain/billing';
import { addMilliseconds, DAY_MS } from '@leeward/domain/localDate';
import { z } from 'zod';
import { runInTransaction } from '../database.js';
import { HttpError } from '../http/errors.js';
import { getNextCheckInstant, RETRY_INTERVAL_MS } from './checkSchedule.js';
import { InvalidReceiptError, logStoreFailure } from './errors.js';
import {
  claimDueSubscriptions,
  findLiveUserId,
  lockSubscription,
  transferSubscription,
  upsertSubscription,
} from './repository.js';

const PREMIUM_STATUSES = ['active', 'grace'];
const CHECK_BATCH_SIZE = 10;
// Google Play forgets a purchase token this long after its expiry.
const MAX_RETRY_AGE_MS = 60 * DAY_MS;

function getVerifier({ receiptVerifiers }, store) {
  if (receiptVerifiers[store]) return receiptVerifiers[store];
  throw new HttpError(
    503,
    'store_not_configured',
    `the ${store.toUpperCase()}_ variables are not set`,
  );
}

/** Calls `request(verifier)`, and adds what the server derives from the store's answer. */
async function queryStore(services, store, request) {
  const checkedAt = services.clock.getNow();
  const subscription = await request(getVerifier(services, store));
  if (!getPlan(subscription.productId)) {
    throw new InvalidReceiptError(`productId "${subscription.productId}" is not a Premium plan`);
  }
  const tier = PREMIUM_STATUSES.includes(subscription.status) ? 'premium' : 'free';
  return {
    ...subscription,
    store,
    tier,
    checkedAt,
    expiresAt: subscription.expiresAt ?? checkedAt,
  };
}

/**
 * Saves `subscription` unless a later check is stored, and resolves to the id of its owner. A new
 * purchase goes to the account that made it, and one without an owner goes to `claimantId`.
 */
function saveSubscription({ database }, subscription, claimantId) {
  return runInTransaction(database, async (client) => {
    const stored = await lockSubscription(client, subscription);
    if (stored && stored.checkedAt > subscription.checkedAt) return stored.userId;

    const purchaserId = await findLiveUserId(
      client,
      z.guid().safeParse(subscription.accountToken).data,
    );
    // Apple keeps the subscription id when the same Apple Account subscribes again.
    const isNewPurchase = purchaserId !== null && purchaserId !== stored?.purchaserId;
    const userId = isNewPurchase ? purchaserId : (stored?.userId ?? claimantId);
    if (userId === null) return null;

    const nextCheckAt = getNextCheckInstant(subscription);
    await upsertSubscription(client, { ...subscription, userId, purchaserId, nextCheckAt });
    return userId;
  });
}

/** Saves `subscription`, then acknowledges it. The next check repeats a failed acknowledgement. */
async function applySubscription(services, subscription, claimantId = null) {
  const ownerId = await saveSubscription(services, subscription, claimantId);
  if (ownerId !== null && subscription.tier === 'premium' && subscription.needsAcknowledgement) {
    await getVerifier(services, subscription.store)
      .acknowledgeSubscription(subscription)
      .catch((error) => logStoreFailure(services.logger, error));
  }
  return ownerId;
}

/** Verifies `receipt` for `userId`. Another account's active subscription needs `allowTransfer`. */
export async function redeemReceipt(services, { userId, store, receipt, allowTransfer }) {
  const subscription = await queryStore(services, store, (verifier) =>
    verifier.verifyReceipt(receipt),
  );
  const ownerId = await applySubscription(services, subscription, userId);
  if (ownerId === userId || !isEntitlementActive(subscription, subscription.checkedAt)) return;

  if (!allowTransfer) {
    const message = 'the subscription belongs to another account, and allowTransfer is false';
    throw new HttpError(409, 'purchase_owned_by_other_account', message);
  }
  await transferSubscription(services.database, subscription, userId);
}

/** A notification only prompts a query for the current state, so its order and repeats are harmless. */
export async function handleAppleNotification(services, signedPayload) {
  const receipt = await getVerifier(services, 'apple').readNotificationReceipt(signedPayload);
  if (!receipt) return;
  const subscription = await queryStore(services, 'apple', (verifier) =>
    verifier.verifyReceipt(receipt),
  );
  await applySubscription(services, subscription);
}

async function checkSubscription(services, stored) {
  try {
    const subscription = await queryStore(services, stored.store, (verifier) =>
      verifier.fetchSubscription(stored),
    );
    await applySubscription(services, subscription);
  } catch (error) {
    logStoreFailure(services.logger, error);
  }
}

/** Checks the due subscriptions of `userId`, or of everyone. A failure leaves the stored tier. */
export async function checkDueSubscriptions(services, userId = null) {
  const dueAt = services.clock.getNow();
  const claim = {
    userId,
    dueAt,
    retryAt: addMilliseconds(dueAt, RETRY_INTERVAL_MS),
    minExpiresAt: addMilliseconds(dueAt, -MAX_RETRY_AGE_MS),
    limit: CHECK_BATCH_SIZE,
  };
  let batch;
  do {
    batch = await claimDueSubscriptions(services.database, claim);
    await Promise.all(batch.map((stored) => checkSubscription(services, stored)));
  } while (batch.length === CHECK_BATCH_SIZE);
}
