import { DAY_MS, getElapsedMs } from '@leeward/domain/localDate';
import { SESSION_TTL_MS } from '@leeward/domain/signIn';
import { AccountError } from './errors';

const REFRESH_INTERVAL_MS = 7 * DAY_MS;

/** Holds the token of `accountId`, sends requests with it, and handles its refusal. */
export function createSession({
  services: { apiClient, tokenStorage },
  accountId,
  persistenceStore,
  valueStore,
  onExpire,
  onAccountDelete,
}) {
  let credentials = null;

  function assertAccountIsOpen() {
    if (persistenceStore.getState().isClosed) {
      throw new AccountError('account_switched', 'accountId is no longer the active account');
    }
  }

  function expireSession() {
    const { values, setValue } = valueStore.getState();
    if (accountId === null || values.isSessionExpired) return;
    setValue('isSessionExpired', true);
    onExpire();
  }

  // A keychain read that throws, as it can before the first unlock, does not end the session.
  async function getToken() {
    if (accountId !== null) credentials ??= await tokenStorage.readCredentials();
    assertAccountIsOpen();
    if (credentials?.accountId === accountId) return credentials.token;

    expireSession();
    throw new AccountError('unauthorized', 'tokenStorage holds no token for accountId');
  }

  async function saveCredentials({ token, expiresAt }) {
    const nextCredentials = { accountId, token, expiresAt };
    // The first use of a token revokes the previous one, so it must be in the keychain by then.
    await tokenStorage.writeCredentials(nextCredentials);
    credentials = nextCredentials;
  }

  async function reportRefusedToken({ token, code }) {
    if (persistenceStore.getState().isClosed) return;
    if (code === 'account_deleted') await onAccountDelete();
    else if (code === 'unauthorized' && token === credentials?.token) expireSession();
  }

  async function sendRequest(request) {
    const token = await getToken();
    try {
      const response = await apiClient.sendRequest({ ...request, token });
      assertAccountIsOpen();
      return response;
    } catch (error) {
      const wasTokenReplaced = error.code === 'unauthorized' && token !== credentials.token;
      if (wasTokenReplaced) return sendRequest(request);
      await reportRefusedToken({ token, code: error.code });
      throw error;
    }
  }

  async function refreshTokenIfDue(serverTime) {
    const remainingMs = getElapsedMs(serverTime, credentials.expiresAt);
    if (remainingMs > SESSION_TTL_MS - REFRESH_INTERVAL_MS) return;
    await saveCredentials(await sendRequest({ method: 'POST', path: '/v1/auth/refresh' }));
  }

  return { getToken, saveCredentials, reportRefusedToken, sendRequest, refreshTokenIfDue };
}
