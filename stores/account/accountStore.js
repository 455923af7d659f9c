import { createStore } from 'zustand';
import { assertSaved } from './errors';
import { eraseAccountData, eraseAllData } from './localData';
import { CODE_REQUEST_VALUE_NAME } from './pendingSignIn';
import { applyServerChanges } from './syncEntries';

/** Signs in and out, and erases data. Each action rejects with an error that has a `code`. */
export function createAccountStore({
  services,
  accountId,
  device,
  queryClient,
  recordStore,
  valueStore,
  session,
  syncStore,
  switchAccount,
}) {
  const { apiClient, clock, deviceInfo, tokenStorage } = services;
  const { setValue } = valueStore.getState();

  function switchToGuest({ exitReason, eraseData }) {
    return switchAccount({
      accountId: null,
      eraseData,
      async prepareStores(guestStores) {
        await tokenStorage.removeCredentials();
        guestStores.accountStore.setState({ exitReason });
      },
    });
  }

  // Signing out works offline. A session that the server is not told about expires by itself.
  async function endSession(options) {
    if (syncStore.getState().hasPendingChanges()) await syncStore.getState().syncNow();
    const [{ value: token }] = await Promise.allSettled([session.getToken()]);
    await switchToGuest(options);
    if (!token) return;
    Promise.allSettled([
      apiClient.sendRequest({ method: 'POST', path: '/v1/auth/sign-out', token }),
    ]);
  }

  return createStore((set, get) => ({
    // Why the previous stores were closed: "signedOut", "erased" or "deleted".
    exitReason: null,
    isSignInPromptPending: false,
    isGuestWhyKept: false,

    async requestCode(email) {
      await apiClient.sendRequest({
        method: 'POST',
        path: '/v1/auth/request-code',
        body: { email },
      });
      setValue(CODE_REQUEST_VALUE_NAME, { email, sentAt: clock.getNow() });
    },

    clearCodeRequest: () => setValue(CODE_REQUEST_VALUE_NAME, null),

    async signIn({ email, code }) {
      const response = await apiClient.sendRequest({
        method: 'POST',
        path: '/v1/auth/verify-code',
        body: { email, code, deviceId: device.deviceId, deviceName: deviceInfo.getDeviceName() },
      });
      get().clearCodeRequest();
      if (response.userId === accountId) {
        await get().resumeSession(response);
        return;
      }
      await switchAccount({
        accountId: response.userId,
        prepareStores: (stores) =>
          stores.accountStore.getState().startSession({ ...response, email }),
      });
    },

    async startSession({ email, changes, ...credentials }) {
      await recordStore.getState().loadHistory();
      await applyServerChanges(recordStore, { pulledChanges: changes });
      setValue('email', email);
      setValue('isSessionExpired', false);
      assertSaved(await setValue('isGuestMergePending', true));
      await session.saveCredentials(credentials);
    },

    async resumeSession(credentials) {
      await session.saveCredentials(credentials);
      setValue('isSessionExpired', false);
      set({ isSignInPromptPending: false });
      queryClient.invalidateQueries();
      syncStore.getState().syncNow();
    },

    signOut: () => endSession({ exitReason: 'signedOut' }),

    erasePhone: () => endSession({ exitReason: 'erased', eraseData: () => eraseAllData(services) }),

    eraseDeletedAccount: () =>
      switchToGuest({
        exitReason: 'deleted',
        eraseData: () => eraseAccountData(services, accountId),
      }),

    async deleteAccount() {
      try {
        await session.sendRequest({ method: 'DELETE', path: '/v1/account' });
      } catch (error) {
        // Another request, or an earlier attempt, has already reported the deletion.
        if (['account_deleted', 'account_switched'].includes(error.code)) return;
        throw error;
      }
      await get().eraseDeletedAccount();
    },
  }));
}
