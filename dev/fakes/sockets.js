export function createFakeSocketService() {
  return {};
}
