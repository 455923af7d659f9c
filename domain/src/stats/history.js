import { addMilliseconds, MINUTE_MS } from '../localDate.js';

// An entry is `{ collection, record, date, instant }` for a FlowSession or a DailySignal.

export const HISTORY_FILTERS = ['all', 'flowSessions', 'dailySignals'];

export function buildHistoryEntry(collection, record) {
  return collection === 'flowSessions'
    ? { collection, record, date: record.localDate, instant: record.startedAt }
    : { collection, record, date: record.date, instant: record.createdAt };
}

/** Returns the `HH:mm` time that the user's clock showed when the entry was recorded. */
export function getEntryTime({ instant, record }) {
  return addMilliseconds(instant, record.utcOffsetMinutes * MINUTE_MS).slice(11, 16);
}

function compareNewestFirst(first, second) {
  if (first.date !== second.date) return first.date < second.date ? 1 : -1;
  return Date.parse(second.instant) - Date.parse(first.instant);
}

/**
 * Returns `{ date, entries }` for each local date, newest first, for a `filter` in HISTORY_FILTERS.
 * A session that is still active is omitted.
 */
export function groupHistoryByDate({ flowSessions, dailySignals }, filter) {
  const endedSessions = flowSessions.filter((session) => session.state !== 'active');
  const entries = [
    ...endedSessions.map((session) => buildHistoryEntry('flowSessions', session)),
    ...dailySignals.map((signal) => buildHistoryEntry('dailySignals', signal)),
  ]
    .filter((entry) => filter === 'all' || entry.collection === filter)
    .sort(compareNewestFirst);

  const groups = [];
  for (const entry of entries) {
    if (groups.at(-1)?.date !== entry.date) groups.push({ date: entry.date, entries: [] });
    groups.at(-1).entries.push(entry);
  }
  return groups;
}
