export function createFakeCameraService() {
  return {};
}
