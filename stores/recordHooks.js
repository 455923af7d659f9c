import { listActiveDates } from '@leeward/domain/streak';
import { useStore } from 'zustand';
import { useStores } from '../contexts/StoresContext';
import { selectPreferences, selectProfile } from './recordStore';

const activeDatesByRecords = new WeakMap();

// Several mounted components need these dates, which take a pass over the history.
function selectActiveDates({ records }) {
  if (!activeDatesByRecords.has(records))
    activeDatesByRecords.set(records, listActiveDates(records));
  return activeDatesByRecords.get(records);
}

export function useRecords(collection) {
  return useStore(useStores().recordStore, (state) => state.records[collection]);
}

export function useProfile() {
  return useStore(useStores().recordStore, selectProfile);
}

export function usePreferences() {
  return useStore(useStores().recordStore, selectPreferences);
}

export function useActiveDates() {
  return useStore(useStores().recordStore, selectActiveDates);
}

export function useActiveDayCount() {
  return useStore(useStores().recordStore, (state) => selectActiveDates(state).length);
}

export function useHasCompletedFlow() {
  return useStore(useStores().recordStore, ({ records }) =>
    records.flowSessions.some((session) => session.state === 'completed'),
  );
}

export function useIsHistoryLoaded() {
  return useStore(useStores().recordStore, (state) => state.isHistoryLoaded);
}

export function useRecordActions() {
  const { saveRecord, saveRecords, deleteRecord, updateProfile, updatePreferences } =
    useStores().recordStore.getState();
  return { saveRecord, saveRecords, deleteRecord, updateProfile, updatePreferences };
}
