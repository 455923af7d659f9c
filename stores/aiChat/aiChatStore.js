export function createAiChatStore() {
  return null;
}
