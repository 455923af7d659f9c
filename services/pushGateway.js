import notifee, {
  AlarmType,
  AndroidImportance,
  AuthorizationStatus,
  EventType,
  TriggerType,
} from '@notifee/react-native';
import { Platform } from 'react-native';

const CHANNEL_ID = 'reminders';
const ANDROID_OPTIONS = {
  channelId: CHANNEL_ID,
  smallIcon: 'notification_icon',
  pressAction: { id: 'default' },
};

async function isPermitted() {
  const { authorizationStatus } = await notifee.getNotificationSettings();
  if (authorizationStatus < AuthorizationStatus.AUTHORIZED) return false;
  return !(await notifee.isChannelBlocked(CHANNEL_ID));
}

/** Local notifications. There is no push vendor, so nothing here uses the network. */
export function createPushGateway() {
  let pressListener = null;
  let pendingPress = null;
  let lastPressedId = null;

  function emitPress({ id, data }) {
    // The press that launches the app arrives both as an event and as the initial notification.
    if (id === lastPressedId) return;
    lastPressedId = id;
    if (pressListener) pressListener(data);
    else pendingPress = data;
  }

  async function handleEvent({ type, detail }) {
    if (type === EventType.PRESS) emitPress(detail.notification);
  }

  // Android delivers background events to a headless task, in which no component mounts.
  notifee.onBackgroundEvent(handleEvent);
  notifee.onForegroundEvent(handleEvent);

  return {
    isPermitted,

    /** Creates the Android channel and asks for permission. Resolves to whether it was granted. */
    async registerDevice({ channelName }) {
      await notifee.createChannel({
        id: CHANNEL_ID,
        name: channelName,
        importance: AndroidImportance.DEFAULT,
        sound: 'default',
      });
      await notifee.requestPermission({ badge: false, carPlay: false });
      return isPermitted();
    },

    /** Resolves to the ids of the notifications that have not been shown yet. */
    listScheduledIds: () => notifee.getTriggerNotificationIds(),

    /** Shows a notification once. Rejects if the instant `notifyAt` has passed. */
    async schedule({ id, title, body, data, notifyAt }) {
      await notifee.createTriggerNotification(
        { id, title, body, data, android: ANDROID_OPTIONS, ios: { sound: 'default' } },
        {
          type: TriggerType.TIMESTAMP,
          timestamp: Date.parse(notifyAt),
          // This alarm type fires in Doze mode and needs no SCHEDULE_EXACT_ALARM permission.
          alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE },
        },
      );
    },

    cancel: (id) => notifee.cancelTriggerNotification(id),

    /** Calls `listener(data)` for each pressed notification, including one that launched the app. */
    subscribeToPresses(listener) {
      pressListener = listener;
      if (pendingPress) listener(pendingPress);
      pendingPress = null;
      if (Platform.OS === 'android') {
        notifee.getInitialNotification().then((initial) => {
          if (initial) emitPress(initial.notification);
        });
      }
      return () => {
        pressListener = null;
      };
    },
  };
}
