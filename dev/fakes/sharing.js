export function createFakeSharingService() {
  return {};
}
