import { buildDailySignal, buildFlowSession } from '../../domain/tests/recordBuilders';
import { startSyncScheduler } from '../../stores/account/syncScheduler';
import {
  ACCOUNT_ID,
  buildChange,
  createDeferred,
  launchPhone,
  listRequests,
} from '../support/account';
import {
  buildApiError,
  buildSyncResponse,
  createStubApiClient,
  createTestServices,
  launchStores,
  readStoredRecords,
} from '../support/testServices';

async function launchSignedIn({ records, handlers } = {}) {
  const handleSync = jest.fn(() => buildSyncResponse());
  const apiClient = createStubApiClient({ 'POST /v1/sync': handleSync, ...handlers });
  const services = createTestServices({ accountId: ACCOUNT_ID, records, services: { apiClient } });
  const getStores = await launchPhone(services);
  return { ...getStores(), handleSync };
}

function getLastSyncBody(services) {
  return listRequests(services, 'POST /v1/sync').at(-1).body;
}

beforeEach(() => jest.useFakeTimers({ now: new Date('2027-03-22T12:00:00.000Z') }));

describe('syncNow', () => {
  it('sends one request when none of 10,000 records has changed', async () => {
    const flowSessions = Array.from({ length: 10_000 }, () => buildFlowSession());
    const { api, services, handleSync } = await launchSignedIn({ records: { flowSessions } });
    await api.syncNow();
    handleSync.mockClear();

    await (await launchStores(services)).api.syncNow();

    expect(handleSync.mock.calls).toMatchObject([[{ body: { changes: [] } }]]);
  });

  it('keeps an edit that is made while its record is being pushed', async () => {
    const { api, services, recordStore, handleSync } = await launchSignedIn({
      records: { dailySignals: [buildDailySignal({ craving: 8 })] },
    });
    handleSync.mockImplementationOnce(({ body }) => {
      recordStore.getState().saveRecord('dailySignals', buildDailySignal({ craving: 2 }));
      return buildSyncResponse({ changes: body.changes });
    });

    await api.syncNow();
    await api.syncNow();

    expect(getLastSyncBody(services).changes).toMatchObject([{ record: { craving: 2 } }]);
  });

  it('keeps a rejected record and does not push it again', async () => {
    const session = buildFlowSession();
    const { api, services, handleSync } = await launchSignedIn({
      records: { flowSessions: [session] },
    });
    const rejections = [{ collection: 'flowSessions', id: session.id }];
    handleSync.mockReturnValueOnce(buildSyncResponse({ rejections }));

    await api.syncNow();
    await api.syncNow();

    expect(readStoredRecords(services, 'flowSessions')).toEqual([session]);
    expect(getLastSyncBody(services).changes).toEqual([]);
  });

  it('does not advance the cursor past records that failed to save', async () => {
    const { api, services, handleSync } = await launchSignedIn();
    const changes = [buildChange('flowSessions', buildFlowSession())];
    handleSync.mockReturnValueOnce(buildSyncResponse({ cursor: 1, changes }));
    services.storage.setDiskFull(true);
    await api.syncNow();
    services.storage.setDiskFull(false);

    await api.syncNow();

    expect(getLastSyncBody(services).cursor).toBe(0);
  });

  it('pulls everything again after a stored page becomes unreadable', async () => {
    const { api, services, handleSync } = await launchSignedIn({
      records: { flowSessions: [buildFlowSession()] },
    });
    handleSync.mockReturnValueOnce(buildSyncResponse({ cursor: 1 }));
    await api.syncNow();
    services.storage.items.set(`leeward/${ACCOUNT_ID}/records/flowSessions/000000-seed`, 'corrupt');

    await (await launchStores(services)).api.syncNow();

    expect(getLastSyncBody(services).cursor).toBe(0);
  });

  it('pushes everything again to a server that was restored from a backup', async () => {
    const { api, services, handleSync } = await launchSignedIn({
      records: { dailySignals: [buildDailySignal()] },
    });
    handleSync.mockReturnValueOnce(buildSyncResponse({ cursor: 1 }));
    await api.syncNow();
    handleSync.mockRejectedValueOnce(buildApiError({ status: 409, code: 'cursor_invalid' }));

    await api.syncNow();

    expect(getLastSyncBody(services)).toMatchObject({ cursor: 0, changes: [{ id: '2027-03-22' }] });
  });

  it('drops a response that arrives after an account switch', async () => {
    const { api, services, accountStore, handleSync } = await launchSignedIn();
    const response = createDeferred();
    handleSync.mockReturnValueOnce(response.promise);
    const pass = api.syncNow();
    await jest.advanceTimersByTimeAsync(0);
    await accountStore.getState().signOut();

    response.resolve(
      buildSyncResponse({ changes: [buildChange('flowSessions', buildFlowSession())] }),
    );
    await pass;

    expect(readStoredRecords(services, 'flowSessions')).toEqual([]);
  });

  it('makes later edits carry the time of the server when the clock is wrong', async () => {
    const { api, services, recordStore, handleSync } = await launchSignedIn();
    handleSync.mockReturnValue(buildSyncResponse({ serverTime: '2027-03-25T08:00:00.000Z' }));
    await api.syncNow();

    await recordStore.getState().saveRecord('dailySignals', buildDailySignal());
    await api.syncNow();

    expect(getLastSyncBody(services).changes[0].updatedAt).toBe('2027-03-25T08:00:00.000Z');
  });
});

describe('a token that is due for refresh', () => {
  it.each([
    [
      'is replaced',
      () => ({ token: 'next-token', expiresAt: '2099-03-01T00:00:00.000Z' }),
      'next-token',
    ],
    [
      'is kept if the response is lost',
      () => Promise.reject(buildApiError({ status: 0, code: 'timeout' })),
      'test-token',
    ],
  ])('%s', async (title, handleRefresh, expectedToken) => {
    const { api, handleSync } = await launchSignedIn({
      handlers: { 'POST /v1/auth/refresh': handleRefresh },
    });
    handleSync.mockReturnValue(buildSyncResponse({ serverTime: '2098-12-01T00:00:00.000Z' }));

    await api.syncNow();

    await expect(api.getToken()).resolves.toBe(expectedToken);
  });
});

describe('a keychain read that throws', () => {
  it('does not end the session', async () => {
    const { api, services } = await launchSignedIn();
    jest.spyOn(services.tokenStorage, 'readCredentials').mockRejectedValueOnce(new Error('locked'));
    await api.syncNow();

    await expect(api.syncNow()).resolves.toBe(true);
  });
});

describe('startSyncScheduler', () => {
  async function launchScheduler() {
    const stores = await launchSignedIn();
    startSyncScheduler(stores);
    await jest.advanceTimersByTimeAsync(2000);
    stores.handleSync.mockClear();
    return stores;
  }

  it('pushes an offline edit on reconnection', async () => {
    const { services, recordStore } = await launchScheduler();
    services.network.setOffline(true);
    await recordStore.getState().saveRecord('dailySignals', buildDailySignal());
    await jest.advanceTimersByTimeAsync(60_000);

    services.network.setOffline(false);
    await jest.advanceTimersByTimeAsync(0);

    expect(getLastSyncBody(services).changes).toHaveLength(1);
  });

  it('retries a failure after 5, 10 and 20 seconds', async () => {
    const { recordStore, handleSync } = await launchScheduler();
    handleSync.mockRejectedValue(buildApiError({ status: 500, code: 'server_error' }));

    await recordStore.getState().saveRecord('dailySignals', buildDailySignal());
    await jest.advanceTimersByTimeAsync(60_000);

    expect(handleSync).toHaveBeenCalledTimes(4);
  });

  it('sends nothing while Panic Flow is running', async () => {
    const { services, panicFlowStore, handleSync } = await launchScheduler();

    panicFlowStore.getState().openFlow('app');
    services.appState.setStatus('background');
    services.appState.setStatus('active');
    await jest.advanceTimersByTimeAsync(60_000);

    expect(handleSync).not.toHaveBeenCalled();
  });

  it('pushes the session when Panic Flow ends', async () => {
    const { services, panicFlowStore } = await launchScheduler();
    panicFlowStore.getState().openFlow('app');

    panicFlowStore.getState().closeFlow();
    await jest.advanceTimersByTimeAsync(1000);

    expect(getLastSyncBody(services).changes).toMatchObject([{ record: { state: 'abandoned' } }]);
  });
});
