export const DEVICE_NAMESPACE = 'device';
export const GUEST_NAMESPACE = 'guest';

const FORMAT_VERSION = 1;
const KEY_PREFIX = 'leeward/';

export function getStorageKey(namespace, name) {
  return `${KEY_PREFIX}${namespace}/${name}`;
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

/** Resolves to each namespace that has a value in `storage`. */
export async function listNamespaces(storage) {
  const keys = await storage.getAllKeys();
  const ownKeys = keys.filter((key) => key.startsWith(KEY_PREFIX));
  return [...new Set(ownKeys.map((key) => key.split('/')[1]))];
}

/** Versioned JSON values in AsyncStorage, under one `namespace`: "device", "guest" or an account id. */
export function createNamespacedStorage({ services: { storage, random }, namespace }) {
  const loadedNames = new Set();
  const unreadableKeys = new Set();

  async function listKeys(namePrefix) {
    const keys = await storage.getAllKeys();
    return keys.filter((key) => key.startsWith(getStorageKey(namespace, namePrefix))).sort();
  }

  async function removeKeys(keys) {
    if (keys.length > 0) await storage.multiRemove(keys);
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
      for (const [name] of values) loadedNames.add(name);
      return { values, unreadableCount: keys.length - values.length };
    },

    async writeValue(name, value) {
      const key = getStorageKey(namespace, name);
      if (unreadableKeys.has(key)) await backUpUnreadableValue(key);
      await storage.setItem(key, serializeValue(value));
    },

    /** Removes the values that `readValues` returned, except `keptNames`. Unreadable values stay. */
    removeLoadedValues(keptNames) {
      const names = [...loadedNames].filter((name) => !keptNames.includes(name));
      return removeKeys(names.map((name) => getStorageKey(namespace, name)));
    },

    removeAllValues: async () => removeKeys(await listKeys('')),
  };
}
