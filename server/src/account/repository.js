export async function findUser(database, userId) {
  const { rows } = await database.query(
    'SELECT id, auth_subject AS email, created_at AS "createdAt" FROM users WHERE id = $1',
    [userId],
  );
  return rows[0] ?? null;
}

export async function findUserIdByEmail(database, email) {
  const { rows } = await database.query('SELECT id FROM users WHERE auth_subject = $1', [email]);
  return rows[0]?.id ?? null;
}

/** Locks the user's row until the transaction of `client` ends. */
export async function lockUser(client, userId) {
  await client.query('SELECT FROM users WHERE id = $1 FOR NO KEY UPDATE', [userId]);
}

/** Clears the address and turns each of the user's tokens into a deleted account's token. */
export async function markUserDeleted(database, { userId, now, tokensExpireAt }) {
  await database.query(
    `WITH marked AS (
       UPDATE users SET auth_subject = NULL, deleted_at = $2 WHERE id = $1 AND deleted_at IS NULL
     ), revoked AS (
       DELETE FROM sessions WHERE user_id = $1 RETURNING token_hash, next_token_hash
     )
     INSERT INTO deleted_account_tokens (token_hash, expires_at)
     SELECT hash, $3 FROM revoked, unnest(ARRAY[token_hash, next_token_hash]) hash
     WHERE hash IS NOT NULL`,
    [userId, now, tokensExpireAt],
  );
}

export async function listDeletedUserIds(database) {
  const { rows } = await database.query('SELECT id FROM users WHERE deleted_at IS NOT NULL');
  return rows.map(({ id }) => id);
}

/** Every table that names a user cascades from this row. */
export async function deleteUser(database, userId) {
  await database.query('DELETE FROM users WHERE id = $1', [userId]);
}
