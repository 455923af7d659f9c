import { randomBytes } from 'node:crypto';
import { addMilliseconds } from '@leeward/domain/localDate';
import { SESSION_TTL_MS } from '@leeward/domain/signIn';
import { SESSION_REVOKED_TOPIC } from '../eventBus.js';
import { hashText } from '../hash.js';
import { HttpError } from '../http/errors.js';
import {
  deleteSession,
  findSession,
  insertSession,
  isDeletedAccountToken,
  promoteNextToken,
  setNextToken,
  upsertUser,
} from './repository.js';

const TOKEN_BYTE_COUNT = 32;

function createToken(now) {
  const token = randomBytes(TOKEN_BYTE_COUNT).toString('base64url');
  return { token, tokenHash: hashText(token), expiresAt: addMilliseconds(now, SESSION_TTL_MS) };
}

/** Starts a session for a verified `email`, and creates the user if the address is new. */
export async function startSession({ database, clock }, { email, deviceId, deviceName = null }) {
  const now = clock.getNow();
  const { id: userId } = await upsertUser(database, { email, now });
  const { token, tokenHash, expiresAt } = createToken(now);
  await insertSession(database, { userId, tokenHash, deviceId, deviceName, now, expiresAt });
  return { userId, token, expiresAt };
}

/**
 * Returns the session `{ id, userId, expiresAt, lastSequenceNumber, lostCursorRanges }` of `token`.
 * Throws a 401 HttpError whose code is "unauthorized" or "account_deleted".
 */
export async function authenticateToken({ database, clock }, token) {
  const tokenHash = hashText(token);
  const row = await findSession(database, { tokenHash, now: clock.getNow() });
  if (row) {
    const { isNextToken, ...session } = row;
    if (isNextToken) await promoteNextToken(database, tokenHash);
    return session;
  }
  if (await isDeletedAccountToken(database, tokenHash)) {
    throw new HttpError(401, 'account_deleted', 'token belongs to a deleted account');
  }
  throw new HttpError(401, 'unauthorized', 'token is unknown, expired or revoked');
}

/** Issues the session's next token. The current one works until the next one is first used. */
export async function refreshSession({ database, clock }, sessionId) {
  const { token, tokenHash, expiresAt } = createToken(clock.getNow());
  await setNextToken(database, { sessionId, tokenHash, expiresAt });
  return { token, expiresAt };
}

export async function revokeSession({ database, eventBus }, { userId, sessionId }) {
  if (!(await deleteSession(database, { userId, sessionId }))) {
    throw new HttpError(404, 'not_found', 'sessionId names no session of this user');
  }
  await eventBus.publish(SESSION_REVOKED_TOPIC, { sessionId, userId });
}
