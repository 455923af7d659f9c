import { addMilliseconds, MINUTE_MS } from '@leeward/domain/localDate';
import { hashText } from '../hash.js';
import { HttpError } from './errors.js';

/**
 * The route `config` of a form that needs no token. Its limit is per IP address and instance, and is
 * high because a mobile carrier shares one address among many phones.
 */
export const PUBLIC_FORM_CONFIG = {
  isPublic: true,
  rateLimit: { max: 120, timeWindow: MINUTE_MS },
};

/**
 * Counts one attempt by `subject` against `limit`, in a fixed window that all instances share.
 * Throws a 429 HttpError when the count exceeds `limit.maxAttemptCount`.
 */
export async function enforceRateLimit({ database, clock }, { limit, subject }) {
  const now = clock.getNow();
  const { rows } = await database.query(
    `INSERT INTO rate_limits AS stored (key_hash, attempt_count, resets_at) VALUES ($1, 1, $3)
     ON CONFLICT (key_hash) DO UPDATE SET
       attempt_count = CASE WHEN stored.resets_at <= $2 THEN 1 ELSE stored.attempt_count + 1 END,
       resets_at = CASE WHEN stored.resets_at <= $2 THEN $3 ELSE stored.resets_at END
     RETURNING attempt_count AS "attemptCount", resets_at AS "resetsAt"`,
    [hashText(`${limit.name}:${subject}`), now, addMilliseconds(now, limit.windowMs)],
  );
  const [{ attemptCount, resetsAt }] = rows;
  if (attemptCount > limit.maxAttemptCount) {
    const message = `${limit.name} allows ${limit.maxAttemptCount} attempts until ${resetsAt}`;
    throw new HttpError(429, 'rate_limited', message);
  }
}
