import { useStore } from 'zustand';
import { useStores } from '../contexts/StoresContext';
import { selectPreferences, selectProfile } from './recordStore';

export function useRecords(collection) {
  return useStore(useStores().recordStore, (state) => state.records[collection]);
}

export function useProfile() {
  return useStore(useStores().recordStore, selectProfile);
}

export function usePreferences() {
  return useStore(useStores().recordStore, selectPreferences);
}

export function useIsHistoryLoaded() {
  return useStore(useStores().recordStore, (state) => state.isHistoryLoaded);
}

export function useRecordActions() {
  const { saveRecord, saveRecords, deleteRecord, updateProfile, updatePreferences } =
    useStores().recordStore.getState();
  return { saveRecord, saveRecords, deleteRecord, updateProfile, updatePreferences };
}
