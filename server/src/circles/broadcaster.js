import { FRAME_TYPES_BY_KIND } from '@leeward/domain/circleProtocol';
import {
  ACCOUNT_DELETED_TOPIC,
  LISTENER_RECONNECTED_TOPIC,
  SESSION_REVOKED_TOPIC,
} from '../eventBus.js';
import { listCirclesOfSession } from './circleRepository.js';
import { CIRCLE_MESSAGE_TOPIC, CIRCLES_CHANGED_TOPIC } from './events.js';
import { listMessagesToDeliver } from './messageRepository.js';

const MAX_USER_CONNECTION_COUNT = 12;

/**
 * Sends each Circle's messages to this instance's connections, once and in sequence order. The
 * database names the recipients of every message, so a subscription alone grants no access.
 */
export function createBroadcaster({ database, eventBus, logger }) {
  const connectionsByUserId = new Map();
  // A channel is `{ connections, cursor }`, where `cursor` is the last sequence number sent.
  const channelsByCircleId = new Map();

  function listConnections(userId) {
    return [...(connectionsByUserId.get(userId) ?? [])];
  }

  // A client that reconnects fetches whatever this instance failed to send.
  function handleFailure(connections, error) {
    logger.error({ err: error }, 'Circle delivery failed; the clients will reconnect');
    for (const connection of connections) connection.requestReconnect();
  }

  async function subscribeToCircles(connection) {
    const circles = await listCirclesOfSession(database, connection.session.id);
    if (!connection.isOpen) return;
    for (const { id, lastSequenceNumber } of circles) {
      if (!channelsByCircleId.has(id)) {
        channelsByCircleId.set(id, { connections: new Set(), cursor: lastSequenceNumber });
      }
      channelsByCircleId.get(id).connections.add(connection);
      connection.circleIds.add(id);
    }
  }

  function sendMessage(channel, { message, recipientIds }) {
    channel.cursor = message.sequenceNumber;
    const text = JSON.stringify({ type: FRAME_TYPES_BY_KIND[message.kind], message });
    for (const connection of channel.connections) {
      if (recipientIds.includes(connection.session.userId)) connection.sendText(text);
    }
  }

  // Messages commit in sequence order, so each read has no gap and concurrent reads only overlap.
  async function sendStoredMessages({ circleId, sequenceNumber }) {
    const channel = channelsByCircleId.get(circleId);
    if (!channel || sequenceNumber <= channel.cursor) return;
    try {
      const rows = await listMessagesToDeliver(database, { circleId, after: channel.cursor });
      for (const { recipientIds, ...message } of rows) {
        if (message.sequenceNumber > channel.cursor) {
          sendMessage(channel, { message, recipientIds });
        }
      }
    } catch (error) {
      handleFailure(channel.connections, error);
    }
  }

  async function sendCirclesChange(connection) {
    try {
      await subscribeToCircles(connection);
      connection.sendFrame({ type: 'circles_changed' });
    } catch (error) {
      handleFailure([connection], error);
    }
  }

  eventBus.subscribe(CIRCLE_MESSAGE_TOPIC, sendStoredMessages);
  eventBus.subscribe(CIRCLES_CHANGED_TOPIC, ({ userIds }) =>
    Promise.all(userIds.flatMap(listConnections).map(sendCirclesChange)),
  );
  eventBus.subscribe(SESSION_REVOKED_TOPIC, ({ sessionId, userId }) => {
    for (const connection of listConnections(userId)) {
      if (connection.session.id === sessionId) connection.refuseToken('unauthorized');
    }
  });
  eventBus.subscribe(ACCOUNT_DELETED_TOPIC, ({ userId }) => {
    for (const connection of listConnections(userId)) connection.refuseToken('account_deleted');
  });
  // A missed event can be a revocation, so every client authenticates again.
  eventBus.subscribe(LISTENER_RECONNECTED_TOPIC, () => {
    const connections = [...connectionsByUserId.keys()].flatMap(listConnections);
    for (const connection of connections) connection.requestReconnect();
  });

  return {
    async addConnection(connection) {
      const { userId } = connection.session;
      const connections = [...listConnections(userId), connection];
      connectionsByUserId.set(userId, new Set(connections));
      connections.at(-MAX_USER_CONNECTION_COUNT - 1)?.closeForViolation('too_many_sockets');
      await subscribeToCircles(connection);
    },

    removeConnection(connection) {
      const userConnections = connectionsByUserId.get(connection.session.userId);
      userConnections.delete(connection);
      if (userConnections.size === 0) connectionsByUserId.delete(connection.session.userId);

      for (const circleId of connection.circleIds) {
        const { connections } = channelsByCircleId.get(circleId);
        connections.delete(connection);
        if (connections.size === 0) channelsByCircleId.delete(circleId);
      }
    },

    /** Sends a message without reading it back, unless an earlier one has yet to be sent. */
    sendNewMessage({ message, recipientIds }) {
      const channel = channelsByCircleId.get(message.circleId);
      const isNext = channel?.cursor === message.sequenceNumber - 1;
      if (isNext) sendMessage(channel, { message, recipientIds });
    },
  };
}
