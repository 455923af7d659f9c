/** Adds a member whose history starts at the Circle's next message. The Circle must be locked. */
export async function insertMember(client, { circleId, userId, role, now }) {
  await client.query(
    `INSERT INTO circle_members
       (circle_id, user_id, role, joined_at, first_sequence_number, read_sequence_number)
     SELECT id, $2, $3, $4, last_sequence_number + 1, last_sequence_number + 1
     FROM circles WHERE id = $1`,
    [circleId, userId, role, now],
  );
}

export async function findMember(database, { circleId, userId }) {
  const { rows } = await database.query({
    name: 'findCircleMember',
    text: `SELECT role, shares_progress AS "sharesProgress", history_revision AS "historyRevision"
           FROM circle_members WHERE circle_id = $1 AND user_id = $2`,
    values: [circleId, userId],
  });
  return rows[0] ?? null;
}

/** Lists the members of `circleIds`, longest-standing first. `isBlocked` is by `viewerId`. */
export async function listMembers(database, { circleIds, viewerId = null }) {
  const { rows } = await database.query({
    name: 'listCircleMembers',
    text: `SELECT circle_id AS "circleId", user_id AS "userId", display_name AS "displayName",
             member.role, joined_at AS "joinedAt",
             EXISTS (SELECT FROM user_blocks WHERE blocker_id = $2 AND blocked_id = user_id)
               AS "isBlocked"
           FROM circle_members member LEFT JOIN profiles USING (user_id)
           WHERE circle_id = ANY($1) ORDER BY first_sequence_number`,
    values: [circleIds, viewerId],
  });
  return rows;
}

export async function updateRole(database, { circleId, userId, role }) {
  await database.query(
    'UPDATE circle_members SET role = $3 WHERE circle_id = $1 AND user_id = $2',
    [circleId, userId, role],
  );
}

export async function updateSharesProgress(database, { circleId, userId, sharesProgress }) {
  await database.query(
    'UPDATE circle_members SET shares_progress = $3 WHERE circle_id = $1 AND user_id = $2',
    [circleId, userId, sharesProgress],
  );
}

/** The read position never moves back, nor past the Circle's last message. */
export async function updateReadPosition(database, { circleId, userId, sequenceNumber }) {
  await database.query(
    `UPDATE circle_members
     SET read_sequence_number = GREATEST(read_sequence_number, LEAST($3, last_sequence_number))
     FROM circles WHERE circles.id = circle_id AND circle_id = $1 AND user_id = $2`,
    [circleId, userId, sequenceNumber],
  );
}

/** Makes the phones of every member fetch the Circle's history anew. */
export async function invalidateCircleHistories(database, circleId) {
  await database.query(
    'UPDATE circle_members SET history_revision = DEFAULT WHERE circle_id = $1',
    [circleId],
  );
}

/** Makes the phones of `userId` fetch the history of each of their Circles anew. */
export async function invalidateUserHistories(database, userId) {
  await database.query('UPDATE circle_members SET history_revision = DEFAULT WHERE user_id = $1', [
    userId,
  ]);
}

export async function deleteMember(database, { circleId, userId }) {
  await database.query('DELETE FROM circle_members WHERE circle_id = $1 AND user_id = $2', [
    circleId,
    userId,
  ]);
}
