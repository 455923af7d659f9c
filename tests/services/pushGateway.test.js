import notifee, {
  AlarmType,
  AuthorizationStatus,
  EventType,
  RepeatFrequency,
} from '@notifee/react-native';
import { NativeModules, Platform } from 'react-native';
import { createPushGateway } from '../../services/pushGateway';

// Only the native module is replaced, so the library's own argument validation runs.
jest.mock('@notifee/react-native', () => {
  require('react-native').NativeModules.NotifeeApiModule = {
    addListener: jest.fn(),
    removeListeners: jest.fn(),
    cancelTriggerNotification: jest.fn(),
    createTriggerNotification: jest.fn(async () => undefined),
    getNotificationSettings: jest.fn(),
    getTriggerNotificationIds: jest.fn(async () => ['scheduled-id']),
    requestPermission: jest.fn(async () => ({})),
  };
  return jest.requireActual('@notifee/react-native');
});

const nativeModule = NativeModules.NotifeeApiModule;
const notification = {
  id: 'notification-id',
  title: 'A moment for you',
  body: 'Here’s the reminder you asked for.',
  data: { kind: 'custom' },
  notifyAt: '2099-03-22T09:00:00.000Z',
};
const pressEvent = { type: EventType.PRESS, detail: { notification } };

function createGateway() {
  const eventHandlers = {};
  for (const name of ['onForegroundEvent', 'onBackgroundEvent']) {
    jest.spyOn(notifee, name).mockImplementation((handler) => {
      eventHandlers[name] = handler;
    });
  }
  return { gateway: createPushGateway(), eventHandlers, listener: jest.fn() };
}

function setAuthorizationStatus(name) {
  nativeModule.getNotificationSettings.mockResolvedValue({
    authorizationStatus: AuthorizationStatus[name],
  });
}

describe('schedule', () => {
  it('creates a one-shot trigger that needs no exact alarm', async () => {
    await createGateway().gateway.schedule(notification);

    expect(nativeModule.createTriggerNotification.mock.lastCall[1]).toMatchObject({
      timestamp: Date.UTC(2099, 2, 22, 9),
      repeatFrequency: RepeatFrequency.NONE,
      alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE },
    });
  });

  it('rejects when notifyAt has passed', async () => {
    const result = createGateway().gateway.schedule({
      ...notification,
      notifyAt: '2020-01-01T09:00:00.000Z',
    });

    await expect(result).rejects.toThrow('must be in the future');
  });
});

describe('cancel', () => {
  it('cancels a trigger that listScheduledIds returned', async () => {
    const { gateway } = createGateway();
    const [id] = await gateway.listScheduledIds();

    await gateway.cancel(id);

    expect(nativeModule.cancelTriggerNotification).toHaveBeenCalledWith('scheduled-id');
  });
});

describe('registerDevice', () => {
  it.each([
    [true, 'AUTHORIZED'],
    [false, 'DENIED'],
    [false, 'NOT_DETERMINED'],
  ])('resolves to %s for status %s', async (expected, statusName) => {
    setAuthorizationStatus(statusName);

    expect(await createGateway().gateway.registerDevice({ channelName: 'Reminders' })).toBe(
      expected,
    );
  });

  it('creates the notification channel', async () => {
    setAuthorizationStatus('AUTHORIZED');
    const createChannel = jest.spyOn(notifee, 'createChannel');

    await createGateway().gateway.registerDevice({ channelName: 'Reminders' });

    expect(createChannel.mock.lastCall[0]).toMatchObject({ id: 'reminders', name: 'Reminders' });
  });
});

describe('isPermitted', () => {
  it('resolves to false when only the channel is blocked', async () => {
    setAuthorizationStatus('AUTHORIZED');
    jest.spyOn(notifee, 'isChannelBlocked').mockResolvedValueOnce(true);

    expect(await createGateway().gateway.isPermitted()).toBe(false);
  });
});

describe('subscribeToPresses', () => {
  it.each(['onForegroundEvent', 'onBackgroundEvent'])('reports a press from %s', async (name) => {
    const { gateway, eventHandlers, listener } = createGateway();
    gateway.subscribeToPresses(listener);

    await eventHandlers[name](pressEvent);

    expect(listener).toHaveBeenCalledWith({ kind: 'custom' });
  });

  it('reports a press that preceded the subscription', async () => {
    const { gateway, eventHandlers, listener } = createGateway();
    await eventHandlers.onBackgroundEvent(pressEvent);

    gateway.subscribeToPresses(listener);

    expect(listener).toHaveBeenCalledWith({ kind: 'custom' });
  });

  it('ignores a delivery', async () => {
    const { gateway, eventHandlers, listener } = createGateway();
    gateway.subscribeToPresses(listener);

    await eventHandlers.onForegroundEvent({ ...pressEvent, type: EventType.DELIVERED });

    expect(listener).not.toHaveBeenCalled();
  });

  describe('after an Android cold start', () => {
    let platform;
    beforeEach(() => {
      platform = jest.replaceProperty(Platform, 'OS', 'android');
      jest.spyOn(notifee, 'getInitialNotification').mockResolvedValueOnce({ notification });
    });
    afterEach(() => platform.restore());

    it('reports the initial notification', async () => {
      const data = await new Promise(createGateway().gateway.subscribeToPresses);

      expect(data).toEqual({ kind: 'custom' });
    });

    it('reports a press once when it also arrives as an event', async () => {
      const { gateway, eventHandlers, listener } = createGateway();
      gateway.subscribeToPresses(listener);

      await eventHandlers.onBackgroundEvent(pressEvent);

      expect(listener).toHaveBeenCalledTimes(1);
    });
  });
});
