import { calculateBatchSize, getChangeKey } from '@leeward/domain/sync/protocol';
import { calculateClockOffsetMs } from '@leeward/domain/sync/timestamps';
import { createStore } from 'zustand';
import { applyServerChanges, listUnsyncedChanges, markAllEntriesDirty } from './syncEntries';

const SYNC_TIMEOUT_MS = 30_000;

function getVersionKey(change) {
  return `${getChangeKey(change)}@${change.updatedAt}`;
}

/** Pushes the dirty entries of the account and pulls the changes after its cursor. */
export function createSyncStore({
  services: { clock, network },
  accountId,
  device,
  recordStore,
  valueStore,
  session,
}) {
  // A rejected record stays dirty, and is pushed again after an edit or a restart.
  const rejectedVersionKeys = new Set();
  let cursor = null;
  let lastPass = Promise.resolve();
  let queuedPass = null;

  const isRejected = (change) => rejectedVersionKeys.has(getVersionKey(change));
  const listPendingChanges = () =>
    listUnsyncedChanges({ recordStore, valueStore }).filter((change) => !isRejected(change));

  // Fewer entries than at the last sync means that a page was unreadable. A full pull restores it.
  function loadCursor() {
    const { syncCheckpoint } = valueStore.getState().values;
    const isHistoryIntact = recordStore.getState().countEntries() >= syncCheckpoint?.entryCount;
    return isHistoryIntact ? syncCheckpoint.cursor : 0;
  }

  // Call it only once the records up to `nextCursor` are on disk.
  function saveCursor(nextCursor) {
    cursor = nextCursor;
    const entryCount = recordStore.getState().countEntries();
    return valueStore.getState().setValue('syncCheckpoint', { cursor, entryCount });
  }

  function saveClockOffset(clockReadings) {
    const { values, setValue } = device.valueStore.getState();
    const clockOffsetMs = calculateClockOffsetMs(clockReadings);
    if (clockOffsetMs !== (values.clockOffsetMs ?? 0)) setValue('clockOffsetMs', clockOffsetMs);
  }

  async function exchangeChanges(changes) {
    const sentAt = clock.getNow();
    const response = await session.sendRequest({
      method: 'POST',
      path: '/v1/sync',
      body: { cursor, changes },
      timeoutMs: SYNC_TIMEOUT_MS,
    });
    saveClockOffset({ sentAt, receivedAt: clock.getNow(), serverTime: response.serverTime });

    const rejectedKeys = new Set(response.rejections.map(getChangeKey));
    for (const change of changes) {
      if (rejectedKeys.has(getChangeKey(change))) rejectedVersionKeys.add(getVersionKey(change));
    }
    await applyServerChanges(recordStore, {
      acceptedChanges: changes.filter((change) => !isRejected(change)),
      pulledChanges: response.changes,
    });
    await saveCursor(response.cursor);
    return response;
  }

  async function exchangeAllChanges() {
    const changes = listPendingChanges();
    let response;
    do {
      response = await exchangeChanges(changes.splice(0, calculateBatchSize(changes)));
    } while (changes.length > 0 || response.hasMore);
    await session.refreshTokenIfDue(response.serverTime);
  }

  async function syncHistory() {
    await recordStore.getState().loadHistory();
    cursor ??= loadCursor();
    try {
      await exchangeAllChanges();
    } catch (error) {
      if (error.code !== 'cursor_invalid') throw error;
      // The server was restored from a backup, and may lack records that it had accepted.
      await markAllEntriesDirty(recordStore);
      await saveCursor(0);
      await exchangeAllChanges();
    }
  }

  return createStore((set) => {
    async function runPass() {
      queuedPass = null;
      set({ isSyncing: true });
      try {
        await syncHistory();
        valueStore.getState().setValue('lastSyncedAt', clock.getNow());
        const unsyncedChanges = listUnsyncedChanges({ recordStore, valueStore });
        set({ error: null, rejectedCount: unsyncedChanges.filter(isRejected).length });
        return true;
      } catch (error) {
        set({ error });
        return false;
      } finally {
        set({ isSyncing: false, isPullPending: false });
      }
    }

    return {
      isSyncing: false,
      // True from a launch or a return to the foreground until the next pass has ended.
      isPullPending: accountId !== null,
      error: null,
      rejectedCount: 0,

      hasPendingChanges: () => listPendingChanges().length > 0,

      /** Runs a pass that starts after this call. Resolves to whether it succeeded. */
      async syncNow() {
        const { isSessionExpired } = valueStore.getState().values;
        if (accountId === null || isSessionExpired || network.isOffline()) {
          set({ isPullPending: false });
          return false;
        }
        queuedPass ??= lastPass.then(runPass);
        lastPass = queuedPass;
        return queuedPass;
      },
    };
  });
}
