import { getElapsedMs, SECOND_MS } from './localDate.js';

// Android reports a permission dialog, the share sheet and a purchase as "background". The timeout
// keeps them from locking the app in the middle of a task.
export const APP_LOCK_TIMEOUT_SEC = 30;

/** A clock that was set back counts as expired, since the time in the background is unknown. */
export function hasAppLockTimeoutExpired({ backgroundedAt, now }) {
  const elapsedMs = getElapsedMs(backgroundedAt, now);
  return elapsedMs < 0 || elapsedMs >= APP_LOCK_TIMEOUT_SEC * SECOND_MS;
}
