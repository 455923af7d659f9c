export function createFakeAppLockService() {
  const promptMessages = [];
  let result = 'authenticated';
  let isSecure = false;
  return {
    promptMessages,
    async authenticateUser({ promptMessage }) {
      promptMessages.push(promptMessage);
      return result;
    },
    setWindowSecure(value) {
      isSecure = value;
    },
    isWindowSecure: () => isSecure,
    /** Sets the result of every later prompt. A pending promise keeps the prompt open. */
    setResult(value) {
      result = value;
    },
  };
}
