export function createFakeDeviceInfoService() {
  return {};
}
