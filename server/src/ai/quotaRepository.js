const SELECT_USAGE_SQL = `
  SELECT date, count, resets_at AS "resetsAt" FROM ai_usage WHERE user_id = $1 ORDER BY date DESC`;

export async function findLatestUsage(database, userId) {
  const { rows } = await database.query(`${SELECT_USAGE_SQL} LIMIT 1`, [userId]);
  return rows[0] ?? null;
}

export async function listUsage(database, userId) {
  const { rows } = await database.query(SELECT_USAGE_SQL, [userId]);
  return rows;
}

export async function insertUsage(database, { userId, date, resetsAt }) {
  await database.query(
    'INSERT INTO ai_usage (user_id, date, resets_at) VALUES ($1, $2, $3) ON CONFLICT DO NOTHING',
    [userId, date, resetsAt],
  );
}

export async function incrementUsage(database, { userId, date }) {
  await database.query('UPDATE ai_usage SET count = count + 1 WHERE user_id = $1 AND date = $2', [
    userId,
    date,
  ]);
}

/** Counts the attempts that are running at `now`, and those that failed after `failedSince`. */
export async function countAttempts(database, { userId, messageId, now, failedSince }) {
  const { rows } = await database.query(
    `SELECT count(*) FILTER (WHERE reserved_until > $3) AS "runningCount",
       count(*) FILTER (WHERE reserved_until > $3 AND message_id = $2) AS "duplicateCount",
       count(*) FILTER (WHERE reserved_until <= $3) AS "failedCount"
     FROM ai_attempts WHERE user_id = $1 AND reserved_until > $4`,
    [userId, messageId, now, failedSince],
  );
  return rows[0];
}

export async function insertAttempt(database, { userId, messageId, reservedUntil }) {
  const { rows } = await database.query(
    'INSERT INTO ai_attempts (user_id, message_id, reserved_until) VALUES ($1, $2, $3) RETURNING id',
    [userId, messageId, reservedUntil],
  );
  return rows[0].id;
}

export async function markAttemptFailed(database, { attemptId, now }) {
  await database.query('UPDATE ai_attempts SET reserved_until = $2 WHERE id = $1', [
    attemptId,
    now,
  ]);
}

export async function deleteAttempt(database, attemptId) {
  await database.query('DELETE FROM ai_attempts WHERE id = $1', [attemptId]);
}

export async function deleteAttemptsBefore(database, instant) {
  await database.query('DELETE FROM ai_attempts WHERE reserved_until < $1', [instant]);
}
