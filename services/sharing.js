export function createSharingService() {
  return {};
}
