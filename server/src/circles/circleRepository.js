/** Resolves to false, and changes nothing, if a Circle has this `id`. */
export async function insertCircle(database, { id, name, inviteCode, inviteExpiresAt, now }) {
  const { rowCount } = await database.query(
    `INSERT INTO circles (id, name, invite_code, invite_expires_at, created_at)
     VALUES ($1, $2, $3, $4, $5) ON CONFLICT (id) DO NOTHING`,
    [id, name, inviteCode, inviteExpiresAt, now],
  );
  return rowCount === 1;
}

/** Locks the Circle's row until the transaction of `client` ends, and increments its revision. */
export async function lockCircle(client, circleId) {
  await client.query('UPDATE circles SET revision = revision + 1 WHERE id = $1', [circleId]);
}

export async function findCircleByInviteCode(database, inviteCode) {
  const { rows } = await database.query(
    'SELECT id, name, invite_expires_at AS "inviteExpiresAt" FROM circles WHERE invite_code = $1',
    [inviteCode],
  );
  return rows[0] ?? null;
}

export async function listCirclesOfUser(database, userId) {
  const { rows } = await database.query({
    name: 'listCirclesOfUser',
    text: `SELECT id, name, invite_code AS "inviteCode", invite_expires_at AS "inviteExpiresAt",
             created_at AS "createdAt", role, shares_progress AS "sharesProgress",
             joined_at AS "joinedAt"
           FROM circle_members JOIN circles ON circles.id = circle_id
           WHERE user_id = $1 ORDER BY joined_at`,
    values: [userId],
  });
  return rows;
}

/** Resolves to no rows once the session has been revoked. */
export async function listCirclesOfSession(database, sessionId) {
  const { rows } = await database.query({
    name: 'listCirclesOfSession',
    text: `SELECT circles.id, last_sequence_number AS "lastSequenceNumber"
           FROM sessions JOIN circle_members USING (user_id) JOIN circles ON circles.id = circle_id
           WHERE sessions.id = $1`,
    values: [sessionId],
  });
  return rows;
}

export async function updateInvitation(database, { circleId, inviteCode, inviteExpiresAt }) {
  await database.query(
    'UPDATE circles SET invite_code = $2, invite_expires_at = $3 WHERE id = $1',
    [circleId, inviteCode, inviteExpiresAt],
  );
}

export async function deleteCircle(database, circleId) {
  await database.query('DELETE FROM circles WHERE id = $1', [circleId]);
}
