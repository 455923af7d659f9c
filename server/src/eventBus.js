import { randomUUID } from 'node:crypto';
import { EventEmitter } from 'node:events';
import pg from 'pg';

/** Payload `{ sessionId, userId }`. */
export const SESSION_REVOKED_TOPIC = 'session_revoked';
/** Payload `{ userId }`. */
export const ACCOUNT_DELETED_TOPIC = 'account_deleted';
/** Fires on this instance alone, which may have missed events while it was disconnected. */
export const LISTENER_RECONNECTED_TOPIC = 'listener_reconnected';

const CHANNEL = 'leeward_events';
const RECONNECT_DELAY_MS = 500;

/** Delivers events to the subscribers of every instance, through PostgreSQL's LISTEN and NOTIFY. */
export function createEventBus({ database, logger }) {
  const instanceId = randomUUID();
  const emitter = new EventEmitter();
  let client = null;
  let reconnectTimeoutId = null;
  let isClosed = false;

  const logListenerError = (error) => logger.warn({ err: error }, 'event listener disconnected');

  function handleNotification(notification) {
    const { senderId, topic, payload } = JSON.parse(notification.payload);
    if (senderId !== instanceId) emitter.emit(topic, payload);
  }

  async function startListening() {
    client = new pg.Client({ ...database.options, application_name: CHANNEL });
    client.on('notification', handleNotification);
    client.on('error', logListenerError);
    // "end" also follows a failed connection attempt.
    client.once('end', () => {
      if (!isClosed) reconnectTimeoutId = setTimeout(reconnectListener, RECONNECT_DELAY_MS);
    });
    await client.connect();
    await client.query(`LISTEN ${CHANNEL}`);
  }

  async function reconnectListener() {
    try {
      await startListening();
      emitter.emit(LISTENER_RECONNECTED_TOPIC);
    } catch (error) {
      logListenerError(error);
      // A LISTEN that timed out leaves its connection open.
      await client.end();
    }
  }

  return {
    startListening,

    /**
     * Calls this instance's subscribers at once, then notifies the others. Call it after the commit,
     * with a `payload` of ids whose JSON is under 8,000 bytes. A failure is logged, not thrown.
     */
    async publish(topic, payload) {
      emitter.emit(topic, payload);
      try {
        await database.query({
          name: 'publishEvent',
          text: 'SELECT pg_notify($1, $2)',
          values: [CHANNEL, JSON.stringify({ senderId: instanceId, topic, payload })],
        });
      } catch (error) {
        logger.error({ err: error, topic }, 'event did not reach the other instances');
      }
    },

    /** Returns a function that unsubscribes. An error in `listener` is logged. */
    subscribe(topic, listener) {
      async function callListener(payload) {
        try {
          await listener(payload);
        } catch (error) {
          logger.error({ err: error, topic }, 'event subscriber failed');
        }
      }
      emitter.on(topic, callListener);
      return () => emitter.off(topic, callListener);
    },

    async close() {
      isClosed = true;
      clearTimeout(reconnectTimeoutId);
      emitter.removeAllListeners();
      await client?.end();
    },
  };
}
