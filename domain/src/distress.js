import { selectFocusTag } from './focusSelection.js';
import { getElapsedMs, HOUR_MS, MINUTE_MS } from './localDate.js';
import { needsSupport } from './panicFlow.js';

const FLOW_COOLDOWN_MS = 30 * MINUTE_MS;
const DISTRESS_COOLDOWN_MS = 12 * HOUR_MS;

/** Tells whether a DailySignal reports a high craving or a low mood. */
export function isDifficultDay(signal) {
  return ['urge_plan', 'grounding'].includes(selectFocusTag(signal));
}

/**
 * Tells whether `now` is within FLOW_COOLDOWN_MS of any session, or within DISTRESS_COOLDOWN_MS of
 * a session that ended badly, a difficult check-in or one of `lapseInstants`.
 */
export function hasRecentDistress({ flowSessions, dailySignals, lapseInstants, now }) {
  function isRecent(instant, cooldownMs) {
    return getElapsedMs(instant, now) < cooldownMs;
  }

  function isRecentSession(session) {
    const instant = session.endedAt ?? session.startedAt;
    if (isRecent(instant, FLOW_COOLDOWN_MS)) return true;
    // needsSupport classifies the note, which is too slow to do for the whole history.
    return isRecent(instant, DISTRESS_COOLDOWN_MS) && needsSupport(session);
  }

  const checkInInstants = dailySignals.filter(isDifficultDay).map((signal) => signal.createdAt);
  return (
    flowSessions.some(isRecentSession) ||
    [...checkInInstants, ...lapseInstants].some((instant) =>
      isRecent(instant, DISTRESS_COOLDOWN_MS),
    )
  );
}
