import { createStore } from 'zustand';

export const VALUE_NAME_PREFIX = 'values/';

/** Small named values that stay on this phone and are never synced, such as drafts. */
export function createValueStore({ persistenceStore }) {
  const { readValues, writeValues } = persistenceStore.getState();

  return createStore((set) => ({
    values: {},

    async loadValues() {
      const storedValues = await readValues(VALUE_NAME_PREFIX);
      const pairs = storedValues.map(([name, value]) => [
        name.slice(VALUE_NAME_PREFIX.length),
        value,
      ]);
      set({ values: Object.fromEntries(pairs) });
    },

    /** Updates memory at once. Resolves to whether the value reached the disk. */
    setValue(name, value) {
      set(({ values }) => ({ values: { ...values, [name]: value } }));
      return writeValues([[VALUE_NAME_PREFIX + name, value]]);
    },
  }));
}
