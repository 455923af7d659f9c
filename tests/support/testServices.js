import { randomUUID } from 'node:crypto';
import { createFakeDeviceServices } from '../../dev/fakes/deviceServices';
import {
  createFakeAppStateService,
  createFakeLocaleService,
  createFakeNetworkService,
} from '../../dev/fakes/deviceState';
import { createFakeLinkService } from '../../dev/fakes/links';
import { createFakeStorage } from '../../dev/fakes/storage';
import { buildStorageItems } from '../../dev/storageItems';
import { createClock } from '../../services/clock';
import { createRootStore } from '../../stores/rootStore';

// The app sends these by itself, whichever screen a test is about.
const BACKGROUND_HANDLERS = {
  'GET /v1/circles': () => ({ circles: [], hasAcceptedRules: false }),
  // A failure leaves a seeded entitlement as it is.
  'GET /v1/entitlement': () => Promise.reject(buildApiError({ status: 0, code: 'network_error' })),
  'GET /v1/pulse': () => ({ pulse: null }),
  'POST /v1/sync': () => buildSyncResponse(),
};

export function buildSyncResponse(overrides) {
  const serverTime = new Date().toISOString();
  return { cursor: 0, hasMore: false, changes: [], rejections: [], serverTime, ...overrides };
}

/**
 * An API client that answers from `handlers`, keyed as "GET /path" without the query string. A
 * handler receives the request. A request without a handler fails as a network error, except
 * that BACKGROUND_HANDLERS answers its own routes without adding to `requests`.
 */
export function createStubApiClient(handlers = {}) {
  const requests = [];
  return {
    baseUrl: 'https://leeward.example',
    requests,
    async sendRequest(request) {
      const route = `${request.method ?? 'GET'} ${request.path.split('?')[0]}`;
      if (!handlers[route] && BACKGROUND_HANDLERS[route]) return BACKGROUND_HANDLERS[route]();
      requests.push({ route, ...request });
      if (!handlers[route]) throw buildApiError({ status: 0, code: 'network_error' });
      return handlers[route](request);
    },
  };
}

export function buildApiError({ status, code }) {
  return Object.assign(new Error(code), { status, code });
}

/** `services` replaces individual fakes. The other options go to `buildStorageItems`. */
export function createTestServices({ services, ...storedData } = {}) {
  const baseServices = {
    storage: createFakeStorage(buildStorageItems(storedData)),
    clock: createClock(),
    random: { createUuid: randomUUID },
    ...services,
  };
  return {
    ...createFakeDeviceServices(baseServices),
    locale: createFakeLocaleService(),
    appState: createFakeAppStateService(),
    network: createFakeNetworkService(),
    apiClient: createStubApiClient(),
    links: createFakeLinkService(),
    ...baseServices,
  };
}

/** Launches the stores without a screen. A second call with the same `services` acts as a restart. */
export async function launchStores(services) {
  const stores = await createRootStore(services).getState().launchApp();
  await stores.recordStore.getState().loadHistory();
  return stores;
}

/** Returns the records of `collection` that are on the fake disk, in any namespace. */
export function readStoredRecords({ storage }, collection) {
  return [...storage.items]
    .filter(([key]) => key.includes(`/records/${collection}/`))
    .flatMap(([, text]) => JSON.parse(text).value)
    .flatMap((entry) => entry.record ?? []);
}
