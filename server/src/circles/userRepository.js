/** Resolves to `{ displayName, circleCount, rulesAcceptedAt }`. */
export async function findCircleUser(database, userId) {
  const { rows } = await database.query({
    name: 'findCircleUser',
    text: `SELECT (SELECT display_name FROM profiles WHERE user_id = $1) AS "displayName",
             (SELECT count(*) FROM circle_members WHERE user_id = $1) AS "circleCount",
             (SELECT accepted_at FROM community_rule_acceptances WHERE user_id = $1)
               AS "rulesAcceptedAt"`,
    values: [userId],
  });
  return rows[0];
}

export async function insertRuleAcceptance(database, { userId, now }) {
  await database.query(
    `INSERT INTO community_rule_acceptances (user_id, accepted_at) VALUES ($1, $2)
     ON CONFLICT DO NOTHING`,
    [userId, now],
  );
}

/** Every past or present member has written at least their member_joined message. */
export async function hasSharedCircle(database, { userId, otherUserId }) {
  const { rowCount } = await database.query(
    `SELECT FROM circle_members JOIN circle_messages USING (circle_id)
     WHERE user_id = $1 AND author_id = $2 AND author_id <> user_id LIMIT 1`,
    [userId, otherUserId],
  );
  return rowCount === 1;
}

export async function insertBlock(database, { blockerId, blockedId, now }) {
  await database.query(
    `INSERT INTO user_blocks (blocker_id, blocked_id, created_at) VALUES ($1, $2, $3)
     ON CONFLICT DO NOTHING`,
    [blockerId, blockedId, now],
  );
}

export async function deleteBlock(database, { blockerId, blockedId }) {
  await database.query('DELETE FROM user_blocks WHERE blocker_id = $1 AND blocked_id = $2', [
    blockerId,
    blockedId,
  ]);
}

export async function listBlocks(database, blockerId) {
  const { rows } = await database.query(
    `SELECT blocked_id AS "userId", created_at AS "createdAt"
     FROM user_blocks WHERE blocker_id = $1 ORDER BY created_at`,
    [blockerId],
  );
  return rows;
}
