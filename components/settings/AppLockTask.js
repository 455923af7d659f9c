export function AppLockTask() {
  return null;
}
