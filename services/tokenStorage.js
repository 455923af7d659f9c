import {
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  deleteItemAsync,
  getItemAsync,
  setItemAsync,
} from 'expo-secure-store';

const CREDENTIALS_KEY = 'leeward.credentials';

/** Keeps `{ accountId, token, expiresAt }` in the keychain, outside every backup. */
export function createTokenStorage() {
  return {
    readCredentials: async () => JSON.parse(await getItemAsync(CREDENTIALS_KEY)),
    writeCredentials: (credentials) =>
      setItemAsync(CREDENTIALS_KEY, JSON.stringify(credentials), {
        keychainAccessible: AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      }),
    removeCredentials: () => deleteItemAsync(CREDENTIALS_KEY),
  };
}
