const FREE_ENTITLEMENT = { tier: 'free', productId: null, expiresAt: null, inTrial: false };

/** Resolves to `{ tier, productId, expiresAt, inTrial }`. The tier is free once `expiresAt` has passed. */
export async function getEntitlement({ database, clock }, userId) {
  const { rows } = await database.query(
    `SELECT tier, product_id AS "productId", expires_at AS "expiresAt", in_trial AS "inTrial"
     FROM entitlements WHERE user_id = $1 AND expires_at > $2`,
    [userId, clock.getNow()],
  );
  return rows[0] ?? FREE_ENTITLEMENT;
}
