export function createCircleChatStore() {
  return null;
}
