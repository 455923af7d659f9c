/** Logs every call in `calls`, and treats a notification as shown once `clock` passes its time. */
export function createFakePushGateway({ clock }) {
  const calls = [];
  const notifications = new Map();
  let isPermitted = true;
  let hasSchedulingError = false;
  let pressListener = null;
  let pendingPress = null;

  const isShown = ({ notifyAt }) => notifyAt <= clock.getNow();
  const listScheduled = () => [...notifications.values()].filter((item) => !isShown(item));

  return {
    isPermitted: async () => isPermitted,
    async registerDevice(options) {
      calls.push(['registerDevice', options]);
      return isPermitted;
    },
    listScheduledIds: async () => listScheduled().map(({ id }) => id),
    async schedule(notification) {
      calls.push(['schedule', notification]);
      if (hasSchedulingError) throw new Error('the notification trigger could not be stored');
      notifications.set(notification.id, notification);
    },
    async cancel(id) {
      calls.push(['cancel', id]);
      notifications.delete(id);
    },
    subscribeToPresses(listener) {
      pressListener = listener;
      if (pendingPress) listener(pendingPress);
      pendingPress = null;
      return () => {
        pressListener = null;
      };
    },

    calls,
    listScheduled,
    listShown: () => [...notifications.values()].filter(isShown),
    setPermitted(value) {
      isPermitted = value;
    },
    setSchedulingError(value) {
      hasSchedulingError = value;
    },
    /** Presses a notification that carries `data`. Before the app has started, it is a cold start. */
    emitPress(data) {
      if (pressListener) pressListener(data);
      else pendingPress = data;
    },
  };
}
