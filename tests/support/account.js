import { buildProfile } from '../../domain/tests/recordBuilders';
import { createRootStore } from '../../stores/rootStore';
import { renderApp } from './renderApp';
import { createStubApiClient } from './testServices';

export const ACCOUNT_ID = '3f1d7c0a-52b4-4c1e-8a55-6f0c2b9e7d11';

export function buildChange(collection, record, updatedAt = '2021-01-01T00:00:00.000Z') {
  return { collection, id: record.id, record, updatedAt };
}

/** Returns handlers that sign in to ACCOUNT_ID, whose server copy holds `changes`. */
export function buildSignInHandlers({ changes = [] } = {}) {
  return {
    'POST /v1/auth/request-code': () => null,
    'POST /v1/auth/verify-code': () => ({
      userId: ACCOUNT_ID,
      token: 'new-token',
      expiresAt: '2099-01-01T00:00:00.000Z',
      changes,
    }),
  };
}

/** Renders the app for the onboarded owner of ACCOUNT_ID. `handlers` answer its requests. */
export function renderSignedInApp({ handlers, records, ...options } = {}) {
  return renderApp({
    accountId: ACCOUNT_ID,
    records: { profiles: [buildProfile()], ...records },
    services: { apiClient: createStubApiClient(handlers) },
    ...options,
  });
}

/** Launches the stores without a screen. Resolves to `getStores()`, which follows account switches. */
export async function launchPhone(services) {
  const rootStore = createRootStore(services);
  const { recordStore } = await rootStore.getState().launchApp();
  await recordStore.getState().loadHistory();
  return () => rootStore.getState().stores;
}

export function listRequests({ apiClient }, route) {
  return apiClient.requests.filter((request) => request.route === route);
}

/** Returns `{ promise, resolve, reject }`, for a response that the test releases later. */
export function createDeferred() {
  const deferred = {};
  deferred.promise = new Promise((resolve, reject) => Object.assign(deferred, { resolve, reject }));
  return deferred;
}

/** Makes `storage` refuse every write after the next `writeCount`, as if the process had died. */
export function limitStorageWrites(storage, writeCount) {
  const { setItem, multiRemove } = storage;
  let remainingCount = writeCount;
  const limitWrite =
    (write) =>
    async (...parameters) => {
      remainingCount -= 1;
      if (remainingCount < 0) throw new Error(`storage allows ${writeCount} writes`);
      return write(...parameters);
    };
  Object.assign(storage, { setItem: limitWrite(setItem), multiRemove: limitWrite(multiRemove) });
  return () => Object.assign(storage, { setItem, multiRemove });
}
