export function createFakeWatchSessionQueue() {
  return {};
}
