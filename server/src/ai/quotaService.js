import { DAILY_AI_MESSAGE_LIMITS, getCurrentUsage } from '@leeward/domain/aiUsage';
import { addMilliseconds, HOUR_MS, SECOND_MS } from '@leeward/domain/localDate';
import { getEntitlement } from '../billing/entitlements.js';
import { HttpError } from '../http/errors.js';
import {
  countAttempts,
  deleteAttempt,
  deleteAttemptsBefore,
  findLatestUsage,
  incrementUsage,
  insertAttempt,
  insertUsage,
  markAttemptFailed,
} from './quotaRepository.js';

// Longer than the maximum of AI_TIMEOUT_MS.
const RESERVATION_TTL_MS = 45 * SECOND_MS;
const MAX_FAILED_ATTEMPT_COUNT = 20;
const FAILED_ATTEMPT_WINDOW_MS = HOUR_MS;

/** Resolves to `{ tier, dailyLimit, remainingCount, date, resetsAt }` for the current quota day. */
export async function getAllowance(services, { userId, utcOffsetMinutes }) {
  const { tier } = await getEntitlement(services, userId);
  const { date, count, resetsAt } = getCurrentUsage({
    latestUsage: await findLatestUsage(services.database, userId),
    now: services.clock.getNow(),
    utcOffsetMinutes,
  });
  const dailyLimit = DAILY_AI_MESSAGE_LIMITS[tier];
  return { tier, dailyLimit, remainingCount: Math.max(dailyLimit - count, 0), date, resetsAt };
}

/**
 * Holds one message of `allowance` for a model call. Resolves to the reservation, or to null if
 * none is left. `database` must be a transaction that has locked the user.
 */
export async function reserveMessage({ clock, database }, { userId, messageId, allowance }) {
  const now = clock.getNow();
  const { runningCount, duplicateCount, failedCount } = await countAttempts(database, {
    userId,
    messageId,
    now,
    failedSince: addMilliseconds(now, -FAILED_ATTEMPT_WINDOW_MS),
  });
  if (duplicateCount > 0) {
    throw new HttpError(409, 'ai_reply_pending', `message ${messageId} is already being answered`);
  }
  if (runningCount >= allowance.remainingCount) return null;
  if (failedCount >= MAX_FAILED_ATTEMPT_COUNT) {
    throw new HttpError(429, 'rate_limited', `${failedCount} model calls failed in the last hour`);
  }

  const { date, resetsAt } = allowance;
  await insertUsage(database, { userId, date, resetsAt });
  const reservedUntil = addMilliseconds(now, RESERVATION_TTL_MS);
  const attemptId = await insertAttempt(database, { userId, messageId, reservedUntil });
  return { attemptId, userId, date };
}

/** Counts a reservation as used. `client` must be a transaction that has locked the user. */
export async function chargeReservation(client, { attemptId, userId, date }) {
  await deleteAttempt(client, attemptId);
  await incrementUsage(client, { userId, date });
}

/** Returns a reservation to the allowance, and counts it as a failed attempt. */
export function releaseReservation({ clock, database }, { attemptId }) {
  return markAttemptFailed(database, { attemptId, now: clock.getNow() });
}

export function deleteExpiredAttempts({ clock, database }) {
  return deleteAttemptsBefore(database, addMilliseconds(clock.getNow(), -FAILED_ATTEMPT_WINDOW_MS));
}
