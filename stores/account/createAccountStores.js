import { createAccountStore } from './accountStore';
import { createSession } from './session';
import { createSyncStore } from './syncStore';

/** Creates `accountStore`, `syncStore`, and the `api` through which features reach the server. */
export function createAccountStores(stores) {
  const session = createSession({
    ...stores,
    onExpire: () => accountStore.setState({ isSignInPromptPending: true }),
    onAccountDelete: () => accountStore.getState().eraseDeletedAccount(),
  });
  const syncStore = createSyncStore({ ...stores, session });
  const accountStore = createAccountStore({ ...stores, session, syncStore });

  const { sendRequest, getToken, reportRefusedToken } = session;
  const { syncNow } = syncStore.getState();
  return { accountStore, syncStore, api: { sendRequest, getToken, reportRefusedToken, syncNow } };
}
