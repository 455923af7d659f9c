import { useStore } from 'zustand';
import { useStores } from '../../contexts/StoresContext';
import { useIsOffline } from '../deviceHooks';
import { useLocalValue } from '../valueHooks';
import { useAccount } from './useAccount';

/** `status` is "guest", "expired", "offline", "syncing", "failed", "rejected" or "synced". */
export function useSyncStatus() {
  const { isSignedIn, isSessionExpired } = useAccount();
  const { isSyncing, error, rejectedCount } = useStore(useStores().syncStore);
  const [lastSyncedAt] = useLocalValue('lastSyncedAt');
  const isOffline = useIsOffline();

  function getStatus() {
    if (!isSignedIn) return 'guest';
    if (isSessionExpired) return 'expired';
    if (isOffline) return 'offline';
    if (isSyncing) return 'syncing';
    if (error) return 'failed';
    if (rejectedCount > 0) return 'rejected';
    return lastSyncedAt ? 'synced' : 'syncing';
  }
  return { status: getStatus(), rejectedCount, lastSyncedAt };
}
