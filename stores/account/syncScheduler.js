import { MINUTE_MS } from '@leeward/domain/localDate';

const EDIT_DEBOUNCE_MS = 1000;
const MIN_RETRY_DELAY_MS = 5000;
const MAX_RETRY_DELAY_MS = 5 * MINUTE_MS;

/**
 * Syncs now, after an edit, on reconnection, on each change of app state, and with backoff after a
 * failure. No pass starts while Panic Flow is running. Returns a function that stops it.
 */
export function startSyncScheduler({ services, panicFlowStore, recordStore, syncStore }) {
  const { appState, network } = services;
  const { hasPendingChanges, syncNow } = syncStore.getState();
  let retryDelayMs = MIN_RETRY_DELAY_MS;
  let timeoutId = null;

  function syncIfNeeded() {
    if (panicFlowStore.getState().flow?.session.state === 'active') return;
    const { error, isPullPending, isSyncing } = syncStore.getState();
    if (isSyncing) return;
    if (isPullPending || error || hasPendingChanges()) syncNow();
  }

  function scheduleSync(delayMs) {
    clearTimeout(timeoutId);
    timeoutId = setTimeout(syncIfNeeded, delayMs);
  }

  function handleDeviceStateChange() {
    const canPull = appState.getStatus() === 'active' && !network.isOffline();
    if (canPull) syncStore.setState({ isPullPending: true });
    syncIfNeeded();
  }

  function handleSyncStateChange({ error, isSyncing }, previousState) {
    const hasPassEnded = previousState.isSyncing && !isSyncing;
    if (!hasPassEnded) return;
    scheduleSync(error ? retryDelayMs : EDIT_DEBOUNCE_MS);
    retryDelayMs = error ? Math.min(2 * retryDelayMs, MAX_RETRY_DELAY_MS) : MIN_RETRY_DELAY_MS;
  }

  const unsubscribers = [
    recordStore.subscribe(() => scheduleSync(EDIT_DEBOUNCE_MS)),
    syncStore.subscribe(handleSyncStateChange),
    appState.subscribe(handleDeviceStateChange),
    network.subscribe(handleDeviceStateChange),
  ];
  syncIfNeeded();

  return () => {
    clearTimeout(timeoutId);
    for (const unsubscribe of unsubscribers) unsubscribe();
  };
}
