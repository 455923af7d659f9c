/** Lists the subscriptions of `userId` that no plan change has replaced, latest expiry first. */
export async function listEntitlements(database, userId) {
  const { rows } = await database.query(
    `SELECT tier, product_id AS "productId", expires_at AS "expiresAt", in_trial AS "inTrial",
       store, status, renewal_product_id AS "renewalProductId"
     FROM entitlements AS owned
     WHERE user_id = $1 AND NOT EXISTS (
       SELECT FROM entitlements
       WHERE store = owned.store AND replaced_subscription_id = owned.subscription_id
     )
     ORDER BY expires_at DESC`,
    [userId],
  );
  return rows;
}

/** Lists every subscription of `userId`. It omits subscription_id, with which Premium can be claimed. */
export async function listSubscriptions(database, userId) {
  const { rows } = await database.query(
    `SELECT store, product_id AS "productId", status, expires_at AS "expiresAt",
       in_trial AS "inTrial", renewal_product_id AS "renewalProductId", checked_at AS "checkedAt"
     FROM entitlements WHERE user_id = $1 ORDER BY id`,
    [userId],
  );
  return rows;
}

/** Locks a subscription, stored or not, until the transaction ends. Resolves to its row, if any. */
export async function lockSubscription(client, { store, subscriptionId }) {
  await client.query('SELECT pg_advisory_xact_lock(hashtext($1), hashtext($2))', [
    store,
    subscriptionId,
  ]);
  const { rows } = await client.query(
    `SELECT user_id AS "userId", purchaser_id AS "purchaserId", checked_at AS "checkedAt"
     FROM entitlements WHERE store = $1 AND subscription_id = $2`,
    [store, subscriptionId],
  );
  return rows[0];
}

/** Resolves to `userId` if it is an account that has not been deleted, and otherwise to null. */
export async function findLiveUserId(database, userId) {
  const { rows } = await database.query(
    'SELECT id FROM users WHERE id = $1 AND deleted_at IS NULL',
    [userId],
  );
  return rows[0]?.id ?? null;
}

export async function upsertSubscription(database, subscription) {
  await database.query(
    `INSERT INTO entitlements (store, subscription_id, user_id, purchaser_id, tier, product_id,
       expires_at, in_trial, is_sandbox, status, renewal_product_id, replaced_subscription_id,
       checked_at, next_check_at)
     VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11, $12, $13, $14)
     ON CONFLICT (store, subscription_id) DO UPDATE SET user_id = $3, purchaser_id = $4, tier = $5,
       product_id = $6, expires_at = $7, in_trial = $8, is_sandbox = $9, status = $10,
       renewal_product_id = $11, replaced_subscription_id = $12, checked_at = $13,
       next_check_at = $14`,
    [
      subscription.store,
      subscription.subscriptionId,
      subscription.userId,
      subscription.purchaserId,
      subscription.tier,
      subscription.productId,
      subscription.expiresAt,
      subscription.inTrial,
      subscription.isSandbox,
      subscription.status,
      subscription.renewalProductId,
      subscription.replacedSubscriptionId,
      subscription.checkedAt,
      subscription.nextCheckAt,
    ],
  );
}

export async function transferSubscription(database, { store, subscriptionId }, userId) {
  await database.query(
    'UPDATE entitlements SET user_id = $3 WHERE store = $1 AND subscription_id = $2',
    [store, subscriptionId, userId],
  );
}

/**
 * Resolves to at most `limit` subscriptions whose check is due at `dueAt`, of `userId` unless it is
 * null. Each is postponed to `retryAt`, or for good if it expired before `minExpiresAt`.
 */
export async function claimDueSubscriptions(
  database,
  { userId, dueAt, retryAt, minExpiresAt, limit },
) {
  const { rows } = await database.query(
    `UPDATE entitlements SET next_check_at = CASE WHEN expires_at >= $4 THEN $3::timestamptz END
     WHERE id = ANY (ARRAY(
       SELECT id FROM entitlements WHERE next_check_at <= $2 AND ($1::uuid IS NULL OR user_id = $1)
       ORDER BY next_check_at LIMIT $5 FOR UPDATE SKIP LOCKED
     ))
     RETURNING store, subscription_id AS "subscriptionId", is_sandbox AS "isSandbox"`,
    [userId, dueAt, retryAt, minExpiresAt, limit],
  );
  return rows;
}

export async function deleteSubscriptions(database, userId) {
  await database.query('DELETE FROM entitlements WHERE user_id = $1', [userId]);
}
