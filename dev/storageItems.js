import {
  DEVICE_NAMESPACE,
  getStorageKey,
  GUEST_NAMESPACE,
  serializeValue,
} from '../stores/namespacedStorage.js';
import { getPageName, PAGE_ENTRY_COUNT } from '../stores/recordRepository.js';
import { VALUE_NAME_PREFIX } from '../stores/valueStore.js';
import { CREDENTIALS_KEY } from './fakes/tokenStorage.js';

const SEED_UPDATED_AT = '2020-01-01T00:00:00.000Z';

function buildValueItems(namespace, values) {
  return Object.entries(values).map(([name, value]) => [
    getStorageKey(namespace, VALUE_NAME_PREFIX + name),
    serializeValue(value),
  ]);
}

function buildPageItems(namespace, collection, records) {
  const entries = records.map((record) => ({
    id: record.id,
    record,
    updatedAt: SEED_UPDATED_AT,
    isDirty: true,
  }));
  return Array.from({ length: Math.ceil(entries.length / PAGE_ENTRY_COUNT) }, (_, pageIndex) => [
    getStorageKey(namespace, getPageName({ collection, pageIndex, suffix: 'seed' })),
    serializeValue(entries.slice(pageIndex * PAGE_ENTRY_COUNT, (pageIndex + 1) * PAGE_ENTRY_COUNT)),
  ]);
}

function buildSessionItems({ accountId, email, token }) {
  return [
    [CREDENTIALS_KEY, JSON.stringify({ accountId, token, expiresAt: '2099-01-01T00:00:00.000Z' })],
    ...buildValueItems(DEVICE_NAMESPACE, { accountId }),
    ...buildValueItems(accountId, { email }),
  ];
}

/**
 * Returns the AsyncStorage `[key, text]` pairs of a phone that already holds data. `records` maps a
 * collection to its records; `values` and `deviceValues` map a name to its value. With an
 * `accountId`, the phone is signed in as `email` with `token`.
 */
export function buildStorageItems({
  accountId = null,
  email = 'sam@example.com',
  token = 'test-token',
  records = {},
  values = {},
  deviceValues = {},
}) {
  const namespace = accountId ?? GUEST_NAMESPACE;
  return [
    ...(accountId ? buildSessionItems({ accountId, email, token }) : []),
    ...buildValueItems(DEVICE_NAMESPACE, deviceValues),
    ...buildValueItems(namespace, values),
    ...Object.entries(records).flatMap(([collection, list]) =>
      buildPageItems(namespace, collection, list),
    ),
  ];
}
