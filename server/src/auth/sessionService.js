import { randomBytes } from 'node:crypto';
import { addMilliseconds, DAY_MS } from '@leeward/domain/localDate';
import { hashText } from '../hash.js';
import { HttpError } from '../http/errors.js';
import { findSession, insertSession, upsertUser } from './repository.js';

const SESSION_TTL_MS = 90 * DAY_MS;
const TOKEN_BYTE_COUNT = 32;

/** Starts a session for a verified `email`, and creates the user if the address is new. */
export async function startSession({ database, clock }, { email, deviceId }) {
  const now = clock.getNow();
  const user = await upsertUser(database, { email, now });
  const token = randomBytes(TOKEN_BYTE_COUNT).toString('base64url');
  const expiresAt = addMilliseconds(now, SESSION_TTL_MS);
  await insertSession(database, {
    userId: user.id,
    tokenHash: hashText(token),
    deviceId,
    now,
    expiresAt,
  });
  return { userId: user.id, token, expiresAt };
}

/** Returns the session `{ id, userId, expiresAt }` of `token`, or throws a 401 HttpError. */
export async function authenticateToken({ database, clock }, token) {
  const session = await findSession(database, { tokenHash: hashText(token), now: clock.getNow() });
  if (!session) throw new HttpError(401, 'unauthorized', 'token is unknown, expired or revoked');
  return session;
}
