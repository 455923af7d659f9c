export function createFakeDeviceInfoService() {
  return { getDeviceName: () => 'Preview phone' };
}
