import { buildWatchRecords, parseWatchSession } from '@leeward/domain/watchSession';

// A watch sends a session when it ends and again when it is rated, and either delivery can repeat
// or arrive first.
function collectNewRecords({ watchSessions, deviceId, getEntry }) {
  const flowSessions = new Map();
  const feedbackRecords = new Map();
  for (const watchSession of watchSessions) {
    const { id, rating } = watchSession;
    const sessionEntry = getEntry('flowSessions', id);
    const isDeleted = sessionEntry?.record === null;
    if (isDeleted) continue;

    const { flowSession, watchFeedback } = buildWatchRecords({ watchSession, deviceId });
    if (!sessionEntry) flowSessions.set(id, flowSession);

    const knownFeedback = feedbackRecords.get(id) ?? getEntry('watchFeedback', id)?.record;
    const isFirstRating = rating !== null && knownFeedback?.rating === null;
    if (!knownFeedback || isFirstRating) feedbackRecords.set(id, watchFeedback);
  }
  return { flowSessions: [...flowSessions.values()], watchFeedback: [...feedbackRecords.values()] };
}

async function importDeliveries({ services: { watchSessionQueue }, device, recordStore }) {
  // An unreadable payload stays queued, because a later version of the app may be able to read it.
  const deliveries = (await watchSessionQueue.getPendingSessions())
    .map(({ deliveryId, payload }) => ({ deliveryId, watchSession: parseWatchSession(payload) }))
    .filter(({ watchSession }) => watchSession !== null);
  if (deliveries.length === 0) return true;

  const { getEntry, saveRecords } = recordStore.getState();
  const { flowSessions, watchFeedback } = collectNewRecords({
    watchSessions: deliveries.map(({ watchSession }) => watchSession),
    deviceId: device.deviceId,
    getEntry,
  });
  // Saving an empty list still retries the writes of an earlier import that failed.
  const writeResults = await Promise.all([
    saveRecords('flowSessions', flowSessions),
    saveRecords('watchFeedback', watchFeedback),
  ]);
  if (writeResults.includes(false)) return false;

  await watchSessionQueue.acknowledgeSessions(deliveries.map(({ deliveryId }) => deliveryId));
  return true;
}

/**
 * Records the sessions that a watch has delivered, and acknowledges them once they are on disk.
 * Resolves to false if the queue or the disk failed, which leaves them queued for the next call.
 */
export async function importWatchSessions(stores) {
  try {
    return await importDeliveries(stores);
  } catch {
    // The queue always rejects on an Android phone that has no Wear OS companion app.
    return false;
  }
}
