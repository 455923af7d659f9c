import { importWatchSessions } from '../../stores/widgets/importWatchSessions';
import { createTestServices, launchStores, readStoredRecords } from '../support/testServices';

describe('importWatchSessions', () => {
  let services;
  let stores;
  let queue;

  beforeEach(async () => {
    services = createTestServices();
    stores = await launchStores(services);
    queue = services.watchSessionQueue;
  });

  async function importSession(overrides) {
    const watchSession = queue.deliverSession(overrides);
    await importWatchSessions(stores);
    return watchSession;
  }

  it('stores a FlowSession with its WatchFeedback', async () => {
    const { id } = await importSession({ rating: 4 });

    expect(readStoredRecords(services, 'flowSessions')).toMatchObject([
      { id, source: 'watch', state: 'completed' },
    ]);
    expect(readStoredRecords(services, 'watchFeedback')).toEqual([
      { id, sessionId: id, rating: 4 },
    ]);
  });

  it('acknowledges a stored session', async () => {
    await importSession();

    expect(await queue.getPendingSessions()).toEqual([]);
  });

  it('stores one FlowSession for repeated deliveries', async () => {
    const watchSession = queue.deliverSession();

    await importSession(watchSession);
    await importSession(watchSession);

    expect(readStoredRecords(services, 'flowSessions')).toHaveLength(1);
  });

  describe.each([
    [null, 5],
    [5, null],
  ])('when rating %s is delivered before rating %s', (firstRating, secondRating) => {
    it('keeps the rating across two imports', async () => {
      const watchSession = await importSession({ rating: firstRating });

      await importSession({ ...watchSession, rating: secondRating });

      expect(readStoredRecords(services, 'watchFeedback')).toMatchObject([{ rating: 5 }]);
    });

    it('keeps the rating within one import', async () => {
      const watchSession = queue.deliverSession({ rating: firstRating });

      await importSession({ ...watchSession, rating: secondRating });

      expect(readStoredRecords(services, 'watchFeedback')).toMatchObject([{ rating: 5 }]);
    });
  });

  it('does not restore a session that the user deleted', async () => {
    const watchSession = await importSession();
    await stores.recordStore.getState().deleteRecord('flowSessions', watchSession.id);

    await importSession(watchSession);

    expect(readStoredRecords(services, 'flowSessions')).toEqual([]);
  });

  it('leaves a session queued for as long as the disk is full', async () => {
    services.storage.setDiskFull(true);

    await importSession();
    await importWatchSessions(stores);

    expect(await queue.getPendingSessions()).toHaveLength(1);
  });

  it('stores a queued session once the disk has space', async () => {
    services.storage.setDiskFull(true);
    await importSession();
    services.storage.setDiskFull(false);

    await importWatchSessions(stores);

    expect(readStoredRecords(services, 'flowSessions')).toHaveLength(1);
  });

  it('leaves only the unreadable payload queued', async () => {
    queue.deliverPayload('{"id":');

    await importSession();

    expect(await queue.getPendingSessions()).toMatchObject([{ payload: '{"id":' }]);
  });

  it('resolves to false when the queue is unavailable', async () => {
    queue.getPendingSessions = () => Promise.reject(new Error('Wearable.API is not available'));

    expect(await importWatchSessions(stores)).toBe(false);
  });
});
