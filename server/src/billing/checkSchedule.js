import { addMilliseconds, DAY_MS, getElapsedMs, MINUTE_MS } from '@leeward/domain/localDate';

export const RETRY_INTERVAL_MS = 15 * MINUTE_MS;

const FINAL_STATUSES = ['expired', 'refunded'];

/** Returns when to ask the store about a subscription again: daily and at expiry, or null for never. */
export function getNextCheckInstant({ tier, status, expiresAt, needsAcknowledgement, checkedAt }) {
  if (FINAL_STATUSES.includes(status)) return null;
  if (status === 'pending' || needsAcknowledgement) {
    return addMilliseconds(checkedAt, RETRY_INTERVAL_MS);
  }
  if (tier === 'free') return addMilliseconds(checkedAt, DAY_MS);

  const remainingMs = getElapsedMs(checkedAt, expiresAt);
  return addMilliseconds(
    checkedAt,
    remainingMs > 0 ? Math.min(remainingMs, DAY_MS) : RETRY_INTERVAL_MS,
  );
}
