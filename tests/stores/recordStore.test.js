import { buildFlowSession } from '../../domain/tests/recordBuilders';
import { createTestServices, launchStores, readStoredRecords } from '../support/testServices';

const FIRST_PAGE_KEY = 'leeward/guest/records/flowSessions/000000-seed';

function createServicesWithSessions(sessionCount) {
  const flowSessions = Array.from({ length: sessionCount }, () => buildFlowSession());
  return createTestServices({ records: { flowSessions } });
}

async function launchRecordStore(services) {
  const { recordStore } = await launchStores(services);
  return recordStore.getState();
}

describe('recordStore', () => {
  it('loads a saved record after a restart', async () => {
    const services = createTestServices();
    const session = buildFlowSession();
    const { saveRecord } = await launchRecordStore(services);

    await saveRecord('flowSessions', session);

    const { records } = await launchRecordStore(services);
    expect(records.flowSessions).toEqual([session]);
  });

  it('keeps a tombstone for a deleted record', async () => {
    const services = createServicesWithSessions(1);
    const { records, deleteRecord } = await launchRecordStore(services);

    await deleteRecord('flowSessions', records.flowSessions[0].id);

    const { listEntries } = await launchRecordStore(services);
    expect(listEntries('flowSessions')).toMatchObject([{ record: null, isDirty: true }]);
  });

  it('writes one page to save a record among 1,000', async () => {
    const services = createServicesWithSessions(1000);
    const { saveRecord } = await launchRecordStore(services);
    const setItem = jest.spyOn(services.storage, 'setItem');

    await saveRecord('flowSessions', buildFlowSession());

    expect(setItem).toHaveBeenCalledTimes(1);
  });

  it('throws for a record that fails its schema', async () => {
    const { saveRecord } = await launchRecordStore(createTestServices());

    expect(() => saveRecord('flowSessions', buildFlowSession({ intensityStart: 11 }))).toThrow(
      /intensityStart/,
    );
  });
});

describe('an unreadable value', () => {
  it.each([
    '{"formatVersion":1,"val',
    '{"formatVersion":1,"value":[null]}',
    '{"formatVersion":2,"value":[]}',
  ])('does not hide the other pages when it is %s', async (text) => {
    const services = createServicesWithSessions(45);
    services.storage.items.set(FIRST_PAGE_KEY, text);

    const { records } = await launchRecordStore(services);

    expect(records.flowSessions).toHaveLength(5);
  });

  it('is not overwritten by a new record', async () => {
    const services = createServicesWithSessions(1);
    services.storage.items.set(FIRST_PAGE_KEY, 'corrupt');
    const { saveRecord } = await launchRecordStore(services);

    await saveRecord('flowSessions', buildFlowSession());

    expect(services.storage.items.get(FIRST_PAGE_KEY)).toBe('corrupt');
  });

  it('is copied before a value of the same name replaces it', async () => {
    const services = createTestServices();
    services.storage.items.set('leeward/guest/values/draft', 'corrupt');
    const { valueStore } = await launchStores(services);

    await valueStore.getState().setValue('draft', 'new text');

    expect([...services.storage.items.values()]).toContain('corrupt');
  });
});

describe('a full disk', () => {
  it('makes a save resolve to false', async () => {
    const services = createTestServices();
    const { saveRecord } = await launchRecordStore(services);
    services.storage.setDiskFull(true);

    await expect(saveRecord('flowSessions', buildFlowSession())).resolves.toBe(false);
  });

  it('has its failed write retried by the next save', async () => {
    const services = createTestServices();
    const { saveRecord, updateProfile } = await launchRecordStore(services);
    services.storage.setDiskFull(true);
    await saveRecord('flowSessions', buildFlowSession());
    services.storage.setDiskFull(false);

    await updateProfile({ displayName: 'Sam' });

    expect(readStoredRecords(services, 'flowSessions')).toHaveLength(1);
  });
});
