/** An in-memory AsyncStorage. `setDiskFull(true)` makes every write reject. */
export function createFakeStorage(initialItems = []) {
  const items = new Map(initialItems);
  let isDiskFull = false;
  return {
    items,
    getAllKeys: async () => [...items.keys()],
    getItem: async (key) => items.get(key) ?? null,
    async setItem(key, text) {
      if (isDiskFull) throw new Error('database or disk is full (code 13 SQLITE_FULL)');
      items.set(key, text);
    },
    async multiRemove(keys) {
      for (const key of keys) items.delete(key);
    },
    setDiskFull(value) {
      isDiskFull = value;
    },
  };
}
