export function createFakeLinkService({ initialUrl = null, canOpenUrls = true } = {}) {
  const listeners = new Set();
  const openedUrls = [];
  return {
    openedUrls,
    getInitialUrl: () => initialUrl,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    async openUrl(url) {
      if (canOpenUrls) openedUrls.push(url);
      return canOpenUrls;
    },
    openSettings: async () => openedUrls.push('app-settings:'),
    /** Delivers a deep link to the running app. */
    emitUrl: (url) => listeners.forEach((listener) => listener(url)),
  };
}
