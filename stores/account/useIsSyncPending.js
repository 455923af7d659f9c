import { useStore } from 'zustand';
import { useStores } from '../../contexts/StoresContext';

/** Returns whether records from another phone may be about to arrive. */
export function useIsSyncPending() {
  return useStore(useStores().syncStore, (state) => state.isPullPending);
}
