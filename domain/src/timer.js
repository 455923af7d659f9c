import { getElapsedMs } from './localDate.js';

// A timer is plain data whose time derives from timestamps, so it runs on while the phone is locked.

export function startTimer({ durationMs, now }) {
  return { durationMs, accumulatedMs: 0, resumedAt: now };
}

export function isTimerPaused(timer) {
  return timer.resumedAt === null;
}

export function getTimerElapsedMs(timer, now) {
  const runningMs = isTimerPaused(timer) ? 0 : Math.max(getElapsedMs(timer.resumedAt, now), 0);
  return Math.min(timer.accumulatedMs + runningMs, timer.durationMs);
}

/** Pauses a running timer, or resumes a paused one. */
export function toggleTimer(timer, now) {
  return {
    ...timer,
    accumulatedMs: getTimerElapsedMs(timer, now),
    resumedAt: isTimerPaused(timer) ? now : null,
  };
}

/** Adds `extraMs` to the time that remains, also when the timer has already ended. */
export function extendTimer(timer, { extraMs, now }) {
  return {
    durationMs: timer.durationMs + extraMs,
    accumulatedMs: getTimerElapsedMs(timer, now),
    resumedAt: isTimerPaused(timer) ? null : now,
  };
}
