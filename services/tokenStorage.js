export function createTokenStorage() {
  return {};
}
