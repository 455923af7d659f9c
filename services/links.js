import * as Linking from 'expo-linking';

export function createLinkService() {
  return {
    getInitialUrl: () => Linking.getLinkingURL(),

    subscribe(listener) {
      const subscription = Linking.addEventListener('url', ({ url }) => listener(url));
      return () => subscription.remove();
    },

    /** Resolves to false when no app on the device handles `url`, such as `tel:` on a tablet. */
    async openUrl(url) {
      try {
        await Linking.openURL(url);
        return true;
      } catch {
        return false;
      }
    },

    openSettings: () => Linking.openSettings(),
  };
}
