import { useCallback } from 'react';
import { useStore } from 'zustand';
import { useStores } from '../contexts/StoresContext';

function useStoredValue(valueStore, name, defaultValue) {
  const value = useStore(valueStore, (state) => state.values[name]);
  const setValue = useCallback(
    (nextValue) => valueStore.getState().setValue(name, nextValue),
    [valueStore, name],
  );
  return [value ?? defaultValue, setValue];
}

/** Like useState, for a value of the active account that survives a restart and is not synced. */
export function useLocalValue(name, defaultValue = null) {
  return useStoredValue(useStores().valueStore, name, defaultValue);
}

/** Like useLocalValue, for a value of this installation that every account shares. */
export function useDeviceValue(name, defaultValue = null) {
  return useStoredValue(useStores().device.valueStore, name, defaultValue);
}
