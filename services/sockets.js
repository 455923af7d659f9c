export function createSocketService() {
  return {};
}
