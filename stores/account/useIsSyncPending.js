export function useIsSyncPending() {
  return false;
}
