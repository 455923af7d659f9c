import { createStore } from 'zustand';
import { createNamespacedStorage } from './namespacedStorage';

/**
 * Reads and writes one namespace without ever rejecting, so that a storage fault cannot block a
 * screen. Writes are applied in order. A failed write stays queued, with those after it, and is
 * retried by the next write or by `flushWrites`.
 */
export function createPersistenceStore({ services, namespace }) {
  const storage = createNamespacedStorage({ services, namespace });
  const pendingValues = new Map();
  let lastFlush = Promise.resolve(true);

  return createStore((set, get) => {
    async function writePendingValues() {
      try {
        for (const [name, value] of [...pendingValues]) {
          await storage.writeValue(name, value);
          if (pendingValues.get(name) === value) pendingValues.delete(name);
        }
        set({ hasWriteError: false });
        return true;
      } catch {
        set({ hasWriteError: true });
        return false;
      }
    }

    return {
      hasReadError: false,
      hasWriteError: false,
      isClosed: false,

      /** Resolves to the readable `[name, value]` pairs whose name starts with `namePrefix`. */
      async readValues(namePrefix, isValid) {
        try {
          const { values, unreadableCount } = await storage.readValues(namePrefix, isValid);
          if (unreadableCount > 0) set({ hasReadError: true });
          return values;
        } catch {
          set({ hasReadError: true });
          return [];
        }
      },

      /** Queues `[name, value]` pairs. Resolves to true once every queued value is on disk. */
      async writeValues(values) {
        if (get().isClosed) return false;
        for (const [name, value] of values) {
          // Deleting first moves the name to the end of the queue, behind the writes it follows.
          pendingValues.delete(name);
          pendingValues.set(name, value);
        }
        return get().flushWrites();
      },

      flushWrites() {
        if (!get().isClosed) lastFlush = lastFlush.then(writePendingValues);
        return lastFlush;
      },

      /**
       * Drops later writes, so that replaced stores cannot overwrite their successors' data.
       * Resolves to whether the earlier writes are on disk.
       */
      closeNamespace() {
        const flush = get().flushWrites();
        set({ isClosed: true });
        return flush;
      },

      reopenNamespace: () => set({ isClosed: false }),

      /** Unlike the other operations, this one rejects on a storage fault. */
      removeLoadedValues: storage.removeLoadedValues,
    };
  });
}
