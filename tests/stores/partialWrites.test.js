import { buildFlowSession } from '../../domain/tests/recordBuilders';
import { ACCOUNT_ID, buildChange, limitStorageWrites } from '../support/account';
import {
  buildSyncResponse,
  createStubApiClient,
  createTestServices,
  launchStores,
  readStoredRecords,
} from '../support/testServices';

// They fill three pages. The fourth write of a sync stores its cursor.
const FLOW_SESSIONS = Array.from({ length: 100 }, () => buildFlowSession());

function handleSync({ body }) {
  const changes = FLOW_SESSIONS.slice(body.cursor).map((session) =>
    buildChange('flowSessions', session),
  );
  return buildSyncResponse({ cursor: FLOW_SESSIONS.length, changes });
}

async function failSyncPartway(writeCount) {
  const apiClient = createStubApiClient({ 'POST /v1/sync': handleSync });
  const services = createTestServices({ accountId: ACCOUNT_ID, services: { apiClient } });
  const stores = await launchStores(services);
  const restoreStorage = limitStorageWrites(services.storage, writeCount);
  await stores.api.syncNow();
  restoreStorage();
  return stores;
}

describe.each([0, 1, 2, 3])('a first sync whose storage fails after %i writes', (writeCount) => {
  it('reports the write error', async () => {
    const { persistenceStore } = await failSyncPartway(writeCount);

    expect(persistenceStore.getState().hasWriteError).toBe(true);
  });

  it('stores each record once at the next sync', async () => {
    const { api, services } = await failSyncPartway(writeCount);

    await api.syncNow();

    expect(readStoredRecords(services, 'flowSessions')).toEqual(FLOW_SESSIONS);
  });

  it('stores each record once after a restart', async () => {
    const { services } = await failSyncPartway(writeCount);

    await (await launchStores(services)).api.syncNow();

    expect(readStoredRecords(services, 'flowSessions')).toEqual(FLOW_SESSIONS);
  });
});
