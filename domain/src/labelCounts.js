// Labels that differ only in case are one label, shown with its first spelling.
function countLabels(labels) {
  const entries = new Map();
  for (const label of labels) {
    const key = label.toLowerCase();
    if (!entries.has(key)) entries.set(key, { label, count: 0 });
    entries.get(key).count += 1;
  }
  return [...entries.values()].sort((first, second) => second.count - first.count);
}

/** Returns `{ label, count }` for each trigger, most frequent first. */
export function countTriggers(flowSessions) {
  return countLabels(flowSessions.flatMap((session) => session.triggers));
}

/** Returns `{ label, count }` for each body signal, most frequent first. */
export function countBodySignals(dailySignals) {
  return countLabels(dailySignals.flatMap((signal) => signal.bodySignals));
}

/** Returns the labels that share the highest of the sorted `labelCounts`, or none if it is 1. */
export function findLeadingLabels(labelCounts) {
  return labelCounts
    .filter(({ count }) => count > 1 && count === labelCounts[0].count)
    .map(({ label }) => label);
}
