export const CREDENTIALS_KEY = 'keychain/credentials';

/** Keeps the credentials in `storage`, so that they survive a reload of the preview. */
export function createFakeTokenStorage({ storage }) {
  return {
    readCredentials: async () => JSON.parse(await storage.getItem(CREDENTIALS_KEY)),
    writeCredentials: (credentials) =>
      storage.setItem(CREDENTIALS_KEY, JSON.stringify(credentials)),
    removeCredentials: () => storage.multiRemove([CREDENTIALS_KEY]),
  };
}
