export function createWatchSessionQueue() {
  return {};
}
