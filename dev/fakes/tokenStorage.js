export function createFakeTokenStorage() {
  return {};
}
