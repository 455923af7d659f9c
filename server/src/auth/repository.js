export async function upsertUser(database, { email, now }) {
  const { rows } = await database.query(
    `INSERT INTO users (auth_subject, created_at) VALUES ($1, $2)
     ON CONFLICT (auth_subject) DO UPDATE SET auth_subject = excluded.auth_subject
     RETURNING id`,
    [email, now],
  );
  return rows[0];
}

export async function insertSession(database, { userId, tokenHash, deviceId, now, expiresAt }) {
  await database.query(
    `INSERT INTO sessions (user_id, token_hash, device_id, created_at, expires_at)
     VALUES ($1, $2, $3, $4, $5)`,
    [userId, tokenHash, deviceId, now, expiresAt],
  );
}

export async function findSession(database, { tokenHash, now }) {
  const { rows } = await database.query({
    name: 'findSession',
    text: `SELECT id, user_id AS "userId", expires_at AS "expiresAt"
           FROM sessions WHERE token_hash = $1 AND expires_at > $2`,
    values: [tokenHash, now],
  });
  return rows[0] ?? null;
}
