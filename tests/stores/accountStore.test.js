import {
  buildDailySignal,
  buildFlowSession,
  buildPreferences,
} from '../../domain/tests/recordBuilders';
import {
  ACCOUNT_ID,
  buildChange,
  buildSignInHandlers,
  launchPhone,
  limitStorageWrites,
  listRequests,
} from '../support/account';
import {
  buildApiError,
  createStubApiClient,
  createTestServices,
  readStoredRecords,
} from '../support/testServices';

async function launchApp({ changes, handlers, ...storedData } = {}) {
  const apiClient = createStubApiClient({ ...buildSignInHandlers({ changes }), ...handlers });
  const services = createTestServices({ services: { apiClient }, ...storedData });
  return { services, getStores: await launchPhone(services) };
}

function signIn({ accountStore }) {
  return accountStore.getState().signIn({ email: 'sam@example.com', code: '123456' });
}

function signOut({ accountStore }) {
  return accountStore.getState().signOut();
}

function getRecords({ recordStore }) {
  return recordStore.getState().records;
}

async function saveWhy({ services, accountId, valueStore }, id) {
  const localUri = await services.videoFiles.storeFile({ accountId, cacheUri: `${id}.mp4` });
  await valueStore.getState().setValue('whyVideo', { id, localUri });
}

function findWhyUri({ services, accountId, valueStore }) {
  const { localUri } = valueStore.getState().values.whyVideo;
  return services.videoFiles.findFileUri({ accountId, localUri });
}

function listKeysContaining({ storage }, text) {
  return [...storage.items.keys()].filter((key) => key.includes(text));
}

describe('signIn', () => {
  it('moves the records of the guest into the account', async () => {
    const flowSessions = [buildFlowSession()];
    const { services, getStores } = await launchApp({ records: { flowSessions } });

    await signIn(getStores());

    expect(getRecords(getStores()).flowSessions).toEqual(flowSessions);
    expect(listKeysContaining(services, 'guest')).toEqual([]);
  });

  it('keeps the preferences of the account over later ones of the guest', async () => {
    const changes = [buildChange('preferences', buildPreferences({ background: 'forest' }))];
    const { getStores } = await launchApp({ changes });
    await getStores().recordStore.getState().updatePreferences({ background: 'night' });

    await signIn(getStores());

    expect(getRecords(getStores()).preferences).toMatchObject([{ background: 'forest' }]);
  });

  it('moves the Why of the guest', async () => {
    const { getStores } = await launchApp();
    await saveWhy(getStores(), 'first');

    await signIn(getStores());

    expect(await findWhyUri(getStores())).toBe(`file:///why/${ACCOUNT_ID}/first.mp4`);
  });

  it('destroys neither Why when the guest and the account each have one', async () => {
    const { getStores } = await launchApp({ accountId: ACCOUNT_ID });
    await saveWhy(getStores(), 'first');
    await signOut(getStores());
    await saveWhy(getStores(), 'second');

    await signIn(getStores());
    const accountUri = await findWhyUri(getStores());
    await signOut(getStores());

    expect(accountUri).toBe(`file:///why/${ACCOUNT_ID}/first.mp4`);
    expect(await findWhyUri(getStores())).toBe('file:///why/guest/second.mp4');
  });

  it('leaves an unreadable page of the guest on the phone', async () => {
    const { services, getStores } = await launchApp();
    services.storage.items.set('leeward/guest/records/lapses/000000-seed', 'corrupt');

    await signIn(getStores());

    expect([...services.storage.items.values()]).toContain('corrupt');
  });

  it.each(Array.from({ length: 12 }, (_, index) => index))(
    'loses and doubles nothing when the process dies after %i writes',
    async (writeCount) => {
      const flowSessions = Array.from({ length: 90 }, () => buildFlowSession());
      const { services, getStores } = await launchApp({ records: { flowSessions } });
      const restoreStorage = limitStorageWrites(services.storage, writeCount);
      await Promise.allSettled([signIn(getStores())]);
      restoreStorage();

      const getRestartedStores = await launchPhone(services);
      if (getRestartedStores().accountId === null) await signIn(getRestartedStores());

      expect(getRecords(getRestartedStores()).flowSessions).toEqual(flowSessions);
      expect(readStoredRecords(services, 'flowSessions')).toHaveLength(90);
    },
  );
});

describe('signOut', () => {
  const storedData = { accountId: ACCOUNT_ID, records: { dailySignals: [buildDailySignal()] } };

  it('hides the records of the account', async () => {
    const { getStores } = await launchApp(storedData);

    await signOut(getStores());
    await getStores().recordStore.getState().loadHistory();

    expect(getRecords(getStores()).dailySignals).toEqual([]);
  });

  it('keeps an unsynced record for the next sign-in', async () => {
    const { services, getStores } = await launchApp(storedData);
    services.network.setOffline(true);

    await signOut(getStores());
    await signIn(getStores());

    expect(getStores().recordStore.getState().listEntries('dailySignals')).toMatchObject([
      { isDirty: true },
    ]);
  });

  it('revokes and removes the token', async () => {
    const { services, getStores } = await launchApp(storedData);

    await signOut(getStores());

    expect(listRequests(services, 'POST /v1/auth/sign-out')).toMatchObject([
      { token: 'test-token' },
    ]);
    expect(await services.tokenStorage.readCredentials()).toBeNull();
  });

  it('is refused while a record exists only in memory', async () => {
    const { services, getStores } = await launchApp(storedData);
    services.storage.setDiskFull(true);
    await getStores().recordStore.getState().saveRecord('flowSessions', buildFlowSession());

    await expect(signOut(getStores())).rejects.toMatchObject({ code: 'storage_error' });
  });
});

describe('account_deleted from the server', () => {
  it('erases the records and the Why of the account', async () => {
    const error = buildApiError({ status: 401, code: 'account_deleted' });
    const { services, getStores } = await launchApp({
      accountId: ACCOUNT_ID,
      records: { flowSessions: [buildFlowSession()] },
      handlers: { 'POST /v1/sync': () => Promise.reject(error) },
    });
    await saveWhy(getStores(), 'first');

    await getStores().api.syncNow();

    expect(listKeysContaining(services, ACCOUNT_ID)).toEqual([]);
  });
});

describe('erasePhone', () => {
  it('also erases what a signed-out account left', async () => {
    const { services, getStores } = await launchApp({ accountId: ACCOUNT_ID });
    await saveWhy(getStores(), 'first');
    await signOut(getStores());

    await getStores().accountStore.getState().erasePhone();

    expect(listKeysContaining(services, ACCOUNT_ID)).toEqual([]);
  });
});
