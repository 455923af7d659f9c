export function createFakeSharingService() {
  const sharedTexts = [];
  const copiedTexts = [];
  return {
    sharedTexts,
    copiedTexts,
    shareText: async (text) => sharedTexts.push(text),
    copyText: async (text) => copiedTexts.push(text),
  };
}
