const FORMAT_VERSION = 1;

export function getStorageKey(namespace, name) {
  return `leeward/${namespace}/${name}`;
}

export function serializeValue(value) {
  return JSON.stringify({ formatVersion: FORMAT_VERSION, value });
}

function parseValue(text, isValid) {
  const { formatVersion, value } = JSON.parse(text);
  if (formatVersion !== FORMAT_VERSION || !isValid(value)) {
    throw new TypeError(`stored value with formatVersion ${formatVersion} is not readable`);
  }
  return value;
}

/** Versioned JSON values in AsyncStorage, under one `namespace`: "device", "guest" or an account id. */
export function createNamespacedStorage({ services: { storage, random }, namespace }) {
  const unreadableKeys = new Set();

  async function listKeys(namePrefix) {
    const keys = await storage.getAllKeys();
    return keys.filter((key) => key.startsWith(getStorageKey(namespace, namePrefix))).sort();
  }

  // Rejects if the copy fails, which stops the write that would have replaced the original.
  async function backUpUnreadableValue(key) {
    const text = await storage.getItem(key);
    await storage.setItem(getStorageKey(namespace, `unreadable/${random.createUuid()}`), text);
    unreadableKeys.delete(key);
  }

  return {
    /**
     * Reads every value whose name starts with `namePrefix`. Returns `values` as `[name, value]`
     * pairs, and `unreadableCount` for those that failed to load or to pass `isValid`.
     */
    async readValues(namePrefix, isValid = () => true) {
      const keys = await listKeys(namePrefix);
      // One read per key, because a failed multiGet would hide the readable values too.
      const results = await Promise.allSettled(
        keys.map(async (key) => parseValue(await storage.getItem(key), isValid)),
      );
      const values = [];
      results.forEach(({ status, value }, index) => {
        const name = keys[index].slice(getStorageKey(namespace, '').length);
        if (status === 'fulfilled') values.push([name, value]);
        else unreadableKeys.add(keys[index]);
      });
      return { values, unreadableCount: keys.length - values.length };
    },

    async writeValue(name, value) {
      const key = getStorageKey(namespace, name);
      if (unreadableKeys.has(key)) await backUpUnreadableValue(key);
      await storage.setItem(key, serializeValue(value));
    },

    async removeAllValues() {
      const keys = await listKeys('');
      if (keys.length > 0) await storage.multiRemove(keys);
      unreadableKeys.clear();
    },
  };
}
