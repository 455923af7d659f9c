import { randomUUID } from 'node:crypto';
import fc from 'fast-check';
import { createFakeClock } from '../../dev/fakes/clock';
import { buildDailySignal, buildFlowSession } from '../../domain/tests/recordBuilders';
import { launchPhone, limitStorageWrites } from '../support/account';
import { startRealServer } from '../support/realServer';
import { buildApiError, createTestServices } from '../support/testServices';

const PROPERTY_OPTIONS = { seed: 20270322, numRuns: 30, endOnFailure: true };

jest.setTimeout(300_000);

let server;
beforeAll(async () => {
  server = await startRealServer();
});
afterAll(() => server.stopServer());

function failWithNetworkError() {
  throw buildApiError({ status: 0, code: 'network_error' });
}

/** Returns the operations of one phone, each of which also updates `expectedRecords`. */
async function createPhone({ email, clock, expectedRecords }) {
  let interceptNextResponse = null;
  async function sendRequest(request) {
    const interceptResponse = interceptNextResponse;
    interceptNextResponse = null;
    const response = await server.sendRequest(request);
    await interceptResponse?.();
    return response;
  }
  const services = createTestServices({ services: { clock, apiClient: { sendRequest } } });
  let getStores = await launchPhone(services);
  const getRecordState = () => getStores().recordStore.getState();

  function saveRecord(collection, record) {
    clock.advanceTime(1);
    expectedRecords.set(record.id, record);
    return getRecordState().saveRecord(collection, record);
  }

  async function signIn() {
    const actions = getStores().accountStore.getState();
    await actions.requestCode(email);
    const { text } = await server.sendRequest({ path: `/dev/mail?to=${email}` });
    await actions.signIn({ email, code: text.match(/\d{6}/)[0] });
  }

  async function syncRecords(interceptResponse = null) {
    if (getStores().accountId === null) await signIn();
    interceptNextResponse = interceptResponse;
    await getStores().api.syncNow();
  }

  async function restartApp() {
    getStores().persistenceStore.setState({ isClosed: true });
    getStores = await launchPhone(services);
  }

  const editCheckIn = ({ date, number }) =>
    saveRecord('dailySignals', buildDailySignal({ date, craving: number, note: randomUUID() }));

  return {
    editCheckIn,
    restartApp,
    addFlow: () => saveRecord('flowSessions', buildFlowSession()),
    async deleteFlow({ number }) {
      const { flowSessions } = getRecordState().records;
      if (flowSessions.length === 0) return;
      const { id } = flowSessions[number % flowSessions.length];
      expectedRecords.delete(id);
      await getRecordState().deleteRecord('flowSessions', id);
    },
    syncRecords: () => syncRecords(),
    dropSyncResponse: () => syncRecords(failWithNetworkError),
    editDuringSync: (step) => syncRecords(() => editCheckIn(step)),
    async crashDuringSync({ number }) {
      let restoreStorage;
      await syncRecords(() => {
        restoreStorage = limitStorageWrites(services.storage, number % 3);
      });
      await restartApp();
      restoreStorage();
    },
    getRecords: () => getRecordState().records,
    fetchServerRecords: async () =>
      (await getStores().api.sendRequest({ path: '/v1/account/export' })).records,
  };
}

const stepArbitrary = fc.record({
  phoneIndex: fc.constantFrom(0, 1),
  operation: fc.constantFrom(
    'addFlow',
    'deleteFlow',
    'editCheckIn',
    'syncRecords',
    'dropSyncResponse',
    'editDuringSync',
    'crashDuringSync',
    'restartApp',
  ),
  date: fc.constantFrom('2027-03-20', '2027-03-21', '2027-03-22'),
  number: fc.integer({ min: 0, max: 10 }),
});

function sortById(records) {
  return [...records].sort((first, second) => first.id.localeCompare(second.id));
}

it('brings two phones and the server to the latest edit of every record', async () => {
  const property = fc.asyncProperty(
    fc.array(stepArbitrary, { minLength: 30, maxLength: 50 }),
    async (steps) => {
      const account = {
        email: `${randomUUID()}@example.com`,
        clock: createFakeClock(new Date().toISOString()),
        expectedRecords: new Map(),
      };
      const phones = [await createPhone(account), await createPhone(account)];

      for (const step of steps) await phones[step.phoneIndex][step.operation](step);
      for (const phone of [...phones, ...phones]) await phone.syncRecords();
      for (const phone of phones) await phone.restartApp();

      const copies = [
        ...phones.map((phone) => phone.getRecords()),
        await phones[0].fetchServerRecords(),
      ];
      for (const { flowSessions, dailySignals } of copies) {
        expect(sortById([...flowSessions, ...dailySignals])).toEqual(
          sortById(account.expectedRecords.values()),
        );
      }
    },
  );

  await fc.assert(property, PROPERTY_OPTIONS);
});
