import { FRAME_TYPES_BY_KIND } from '@leeward/domain/circleProtocol';
import { createStore } from 'zustand';
import { cacheLiveMessage, refreshCircles } from './circleCache';
import { createSocketClient } from './socketClient';

/** The local value that holds unacknowledged messages, oldest first. */
export const OUTBOX_VALUE_NAME = 'circleOutbox';

/**
 * Owns the Circle socket and the outbox. `connectionStatus` is "idle" until the first attempt ends,
 * then "connected" or "failed". An outbox entry has an `errorCode` once the server has refused it.
 */
export function createCircleChatStore(stores) {
  const { services, accountId, api, queryClient, valueStore } = stores;

  return createStore((set, get) => {
    let socketClient = null;
    // Messages go one at a time, so that they arrive in the order in which they were written.
    let inFlightId = null;

    const getOutbox = () => valueStore.getState().values[OUTBOX_VALUE_NAME] ?? [];

    function sendNextMessage() {
      const entry = getOutbox().find(({ errorCode }) => !errorCode);
      if (!entry || inFlightId || get().connectionStatus !== 'connected') return;
      const { id, circleId, kind, text, card, cardId } = entry;
      inFlightId = id;
      socketClient.sendFrame({ type: FRAME_TYPES_BY_KIND[kind], id, circleId, text, card, cardId });
    }

    function setOutbox(outbox) {
      valueStore.getState().setValue(OUTBOX_VALUE_NAME, outbox);
      sendNextMessage();
    }

    function setErrorCode(id, errorCode) {
      setOutbox(getOutbox().map((entry) => (entry.id === id ? { ...entry, errorCode } : entry)));
    }

    function discardMessage(id) {
      setOutbox(getOutbox().filter((entry) => entry.id !== id));
    }

    function settleInFlightMessage({ type, code }) {
      const id = inFlightId;
      inFlightId = null;
      // A Circle that the user has left has no screen on which to retry.
      if (type === 'ack' || code === 'circle_not_found') discardMessage(id);
      else setErrorCode(id, code);
    }

    function handleFrame(frame) {
      if (frame.message) cacheLiveMessage(stores, frame.message);
      if (frame.type === 'ack' || frame.type === 'error') settleInFlightMessage(frame);
      if (frame.type === 'circles_changed') refreshCircles(queryClient);
      if (frame.type === 'joined') {
        set({ connectionStatus: 'connected' });
        refreshCircles(queryClient);
        sendNextMessage();
      }
    }

    function handleDisconnection(connectionStatus) {
      inFlightId = null;
      set({ connectionStatus });
    }

    return {
      connectionStatus: 'idle',
      discardMessage,

      /** Keeps the socket open. Returns a function that closes it. */
      startConnection() {
        const onFailure = () => handleDisconnection('failed');
        socketClient = createSocketClient({ services, api, onFrame: handleFrame, onFailure });
        socketClient.connect();
        return () => {
          socketClient.disconnect();
          socketClient = null;
          handleDisconnection('idle');
        };
      },

      /** `content` is `{ kind: 'text', text, cardId? }` or `{ kind: 'progress_card', card }`. */
      enqueueMessage({ id = services.random.createUuid(), circleId, ...content }) {
        const createdAt = services.clock.getNow();
        const otherEntries = getOutbox().filter((entry) => entry.id !== id);
        setOutbox([...otherEntries, { ...content, id, circleId, authorId: accountId, createdAt }]);
      },

      retryMessage(id) {
        setErrorCode(id, null);
        if (get().connectionStatus === 'failed') socketClient.connect();
      },
    };
  });
}
