import { focusManager, onlineManager } from '@tanstack/react-query';
import {
  persistQueryClientRestore,
  persistQueryClientSave,
} from '@tanstack/react-query-persist-client';

const CACHE_VALUE_NAME = 'queryCache';
const SAVE_DELAY_MS = 1000;
// At three bytes a character, this is below the 2 MB that Android can read as one value.
const MAX_CACHE_CHARACTER_COUNT = 500_000;

/** Returns the most recently updated of `queries` that fit in MAX_CACHE_CHARACTER_COUNT. */
function selectQueriesThatFit(queries) {
  const selectedQueries = [];
  let freeCharacterCount = MAX_CACHE_CHARACTER_COUNT;
  const newestFirst = [...queries].sort(
    (first, second) => second.state.dataUpdatedAt - first.state.dataUpdatedAt,
  );
  for (const query of newestFirst) {
    const characterCount = JSON.stringify(query).length;
    if (characterCount > freeCharacterCount) continue;
    selectedQueries.push(query);
    freeCharacterCount -= characterCount;
  }
  return selectedQueries;
}

function createPersister(persistenceStore) {
  const { readValues, writeValues } = persistenceStore.getState();
  return {
    persistClient({ clientState, ...metadata }) {
      const queries = selectQueriesThatFit(clientState.queries);
      return writeValues([[CACHE_VALUE_NAME, { ...metadata, clientState: { queries } }]]);
    },
    restoreClient: async () => new Map(await readValues(CACHE_VALUE_NAME)).get(CACHE_VALUE_NAME),
    removeClient: () => writeValues([[CACHE_VALUE_NAME, null]]),
  };
}

/**
 * Restores the account's queries from disk, and saves them after each change. A query opts out with
 * `meta: { isPersisted: false }`. Returns a function that stops it.
 */
export function startQueryPersistence({ persistenceStore, queryClient }) {
  const options = {
    queryClient,
    persister: createPersister(persistenceStore),
    maxAge: Infinity,
    dehydrateOptions: {
      // The default would drop the data of a query whose latest refetch failed.
      shouldDehydrateQuery: ({ meta, state }) =>
        state.data !== undefined && meta?.isPersisted !== false,
    },
  };
  // The library discards a cache that it cannot restore.
  const restoration = Promise.allSettled([persistQueryClientRestore(options)]);
  let timeoutId = null;

  function scheduleSave() {
    timeoutId ??= setTimeout(async () => {
      timeoutId = null;
      await restoration;
      await persistQueryClientSave(options);
    }, SAVE_DELAY_MS);
  }

  const unsubscribe = queryClient.getQueryCache().subscribe(({ type, action }) => {
    if (type === 'removed' || action?.type === 'success') scheduleSave();
  });
  scheduleSave();

  return () => {
    unsubscribe();
    clearTimeout(timeoutId);
  };
}

/** Makes stale queries refetch on reconnection and in the foreground. Returns a stop function. */
export function startQueryRefetching({ appState, network }) {
  function reportDeviceState() {
    focusManager.setFocused(appState.getStatus() === 'active');
    onlineManager.setOnline(!network.isOffline());
  }
  reportDeviceState();
  const unsubscribers = [
    appState.subscribe(reportDeviceState),
    network.subscribe(reportDeviceState),
  ];
  return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
}
