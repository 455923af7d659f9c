export function createDeviceInfoService() {
  return {};
}
