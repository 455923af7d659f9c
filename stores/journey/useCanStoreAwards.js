import { useStore } from 'zustand';
import { useStores } from '../../contexts/StoresContext';
import { useIsSyncPending } from '../account/useIsSyncPending';

/**
 * Returns false while Panic Flow is open, which must not wait for a pass over the history, and
 * while a sync is pending, when a QuitPlan can be present without its lapses.
 */
export function useCanStoreAwards() {
  const isFlowOpen = useStore(useStores().panicFlowStore, (state) => state.flow !== null);
  const isSyncPending = useIsSyncPending();
  return !isFlowOpen && !isSyncPending;
}
