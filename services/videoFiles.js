export function createVideoFileService() {
  return {};
}
