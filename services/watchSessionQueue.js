import { requireNativeModule } from 'expo';

const getNativeModule = () => requireNativeModule('WatchSessionQueue');

/** The sessions that a watch has sent. Native code keeps each one until it is acknowledged. */
export function createWatchSessionQueue() {
  return {
    /** Resolves to `[{ deliveryId, payload }]`, where `payload` is the JSON text of a session. */
    getPendingSessions: () => getNativeModule().getPendingSessions(),

    acknowledgeSessions: (deliveryIds) => getNativeModule().acknowledgeSessions(deliveryIds),

    subscribe(listener) {
      const subscription = getNativeModule().addListener('onQueueChanged', listener);
      return () => subscription.remove();
    },
  };
}
