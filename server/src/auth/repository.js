export async function upsertUser(database, { email, now }) {
  const { rows } = await database.query(
    `INSERT INTO users (auth_subject, created_at) VALUES ($1, $2)
     ON CONFLICT (auth_subject) DO UPDATE SET auth_subject = excluded.auth_subject
     RETURNING id`,
    [email, now],
  );
  return rows[0];
}

export async function insertSession(database, session) {
  const { userId, tokenHash, deviceId, deviceName, now, expiresAt } = session;
  await database.query(
    `INSERT INTO sessions (user_id, token_hash, device_id, device_name, created_at, expires_at)
     VALUES ($1, $2, $3, $4, $5, $6)`,
    [userId, tokenHash, deviceId, deviceName, now, expiresAt],
  );
}

export async function findSession(database, { tokenHash, now }) {
  const { rows } = await database.query({
    name: 'findSession',
    text: `SELECT sessions.id, user_id AS "userId", expires_at AS "expiresAt",
             token_hash <> $1 AS "isNextToken", last_sequence_number AS "lastSequenceNumber",
             lost_cursor_ranges AS "lostCursorRanges"
           FROM sessions JOIN users ON users.id = user_id
           WHERE (token_hash = $1 OR next_token_hash = $1)
             AND expires_at > $2 AND deleted_at IS NULL`,
    values: [tokenHash, now],
  });
  return rows[0] ?? null;
}

export async function setNextToken(database, { sessionId, tokenHash, expiresAt }) {
  await database.query('UPDATE sessions SET next_token_hash = $2, expires_at = $3 WHERE id = $1', [
    sessionId,
    tokenHash,
    expiresAt,
  ]);
}

export async function promoteNextToken(database, tokenHash) {
  await database.query(
    'UPDATE sessions SET token_hash = $1, next_token_hash = NULL WHERE next_token_hash = $1',
    [tokenHash],
  );
}

export async function listSessions(database, { userId, now }) {
  const { rows } = await database.query(
    `SELECT id, device_id AS "deviceId", device_name AS "deviceName",
       created_at AS "createdAt", expires_at AS "expiresAt"
     FROM sessions WHERE user_id = $1 AND expires_at > $2 ORDER BY created_at DESC`,
    [userId, now],
  );
  return rows;
}

/** Resolves to whether `userId` had that session. */
export async function deleteSession(database, { userId, sessionId }) {
  const { rowCount } = await database.query('DELETE FROM sessions WHERE id = $1 AND user_id = $2', [
    sessionId,
    userId,
  ]);
  return rowCount > 0;
}

export async function isDeletedAccountToken(database, tokenHash) {
  const { rowCount } = await database.query(
    'SELECT FROM deleted_account_tokens WHERE token_hash = $1',
    [tokenHash],
  );
  return rowCount > 0;
}

export async function upsertCode(database, { emailHash, purpose, codeHash, expiresAt }) {
  await database.query(
    `INSERT INTO email_codes (email_hash, purpose, code_hash, expires_at) VALUES ($1, $2, $3, $4)
     ON CONFLICT (email_hash, purpose)
     DO UPDATE SET code_hash = $3, expires_at = $4, attempt_count = 0`,
    [emailHash, purpose, codeHash, expiresAt],
  );
}

/** Counts one attempt. Resolves to false if the address has no code with an attempt left. */
export async function countCodeAttempt(database, { emailHash, purpose, maxAttemptCount, now }) {
  const { rowCount } = await database.query(
    `UPDATE email_codes SET attempt_count = attempt_count + 1
     WHERE email_hash = $1 AND purpose = $2 AND attempt_count < $3 AND expires_at > $4`,
    [emailHash, purpose, maxAttemptCount, now],
  );
  return rowCount > 0;
}

/** Resolves to whether the code matched. Of concurrent calls, only one can resolve to true. */
export async function deleteMatchingCode(database, { emailHash, purpose, codeHash }) {
  const { rowCount } = await database.query(
    'DELETE FROM email_codes WHERE email_hash = $1 AND purpose = $2 AND code_hash = $3',
    [emailHash, purpose, codeHash],
  );
  return rowCount > 0;
}

export async function deleteExpiredRows(database, now) {
  await database.query('DELETE FROM email_codes WHERE expires_at <= $1', [now]);
  await database.query('DELETE FROM sessions WHERE expires_at <= $1', [now]);
  await database.query('DELETE FROM deleted_account_tokens WHERE expires_at <= $1', [now]);
  await database.query('DELETE FROM rate_limits WHERE resets_at <= $1', [now]);
}
