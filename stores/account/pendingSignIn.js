import { getElapsedMs, MINUTE_MS } from '@leeward/domain/localDate';
import { CODE_TTL_MINUTES } from '@leeward/domain/signIn';

// The system can end the process while the user fetches the code from their mail app.
// These local values let the next launch continue.

/** Holds `{ email, sentAt }` from a code request until the user signs in or leaves the step. */
export const CODE_REQUEST_VALUE_NAME = 'signInCodeRequest';

/** Holds the invite code that led to sign-in, until the user leaves the invitation. */
export const INVITE_CODE_VALUE_NAME = 'pendingInviteCode';

/** Returns the address whose emailed code has not expired, or null. */
export function findPendingEmail({ services: { clock }, valueStore }) {
  const codeRequest = valueStore.getState().values[CODE_REQUEST_VALUE_NAME];
  if (!codeRequest) return null;
  const ageMs = getElapsedMs(codeRequest.sentAt, clock.getNow());
  return ageMs < CODE_TTL_MINUTES * MINUTE_MS ? codeRequest.email : null;
}
