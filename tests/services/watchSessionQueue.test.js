import { createWatchSessionQueue } from '../../services/watchSessionQueue';

const mockNativeModule = Object.assign(new globalThis.expo.EventEmitter(), {
  getPendingSessions: jest.fn(),
  acknowledgeSessions: jest.fn(),
});

jest.mock('expo', () => ({
  requireNativeModule: (name) => ({ WatchSessionQueue: mockNativeModule })[name],
}));

describe('createWatchSessionQueue', () => {
  const queue = createWatchSessionQueue();

  it('returns the deliveries of the native queue', async () => {
    mockNativeModule.getPendingSessions.mockResolvedValue([{ deliveryId: 'a', payload: '{}' }]);

    expect(await queue.getPendingSessions()).toEqual([{ deliveryId: 'a', payload: '{}' }]);
  });

  it('acknowledges deliveries by id', async () => {
    await queue.acknowledgeSessions(['a']);

    expect(mockNativeModule.acknowledgeSessions).toHaveBeenCalledWith(['a']);
  });

  it('notifies a listener until it unsubscribes', () => {
    const listener = jest.fn();
    const unsubscribe = queue.subscribe(listener);

    mockNativeModule.emit('onQueueChanged');
    unsubscribe();
    mockNativeModule.emit('onQueueChanged');

    expect(listener).toHaveBeenCalledTimes(1);
  });
});
