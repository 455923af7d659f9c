export function createFakeVideoFileService() {
  return {};
}
