import * as Linking from 'expo-linking';

// Android keeps the last URL for the life of the process, and would replay it to a new activity.
function consumeUrl(url) {
  Linking.clearInitialURL();
  return url;
}

export function createLinkService() {
  return {
    getInitialUrl: () => consumeUrl(Linking.getLinkingURL()),

    subscribe(listener) {
      const subscription = Linking.addEventListener('url', ({ url }) => listener(consumeUrl(url)));
      return () => subscription.remove();
    },

    /** Resolves to false when no app handles `url`, or the user cancels the call prompt of iOS. */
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
