export function createCameraService() {
  return {};
}
