export function createVideoService() {
  return {};
}
