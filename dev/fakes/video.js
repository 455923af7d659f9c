export function createFakeVideoService() {
  return {};
}
