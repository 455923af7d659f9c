export function createFakeAppLockService() {
  return {};
}
