import { once } from 'node:events';
import { TOKEN_REFUSED_CLOSE_CODE } from '@leeward/domain/circleProtocol';
import { WebSocketServer } from 'ws';

/**
 * A stand-in for the Circle socket, on loopback, which keeps text messages in memory.
 * `userIdsByToken` names the tokens that it accepts.
 */
export async function startCircleChatServer({ userIdsByToken }) {
  const server = new WebSocketServer({ host: '127.0.0.1', port: 0 });
  const messages = [];
  let shouldDropNextAck = false;

  function sendFrame(socket, frame) {
    socket.send(JSON.stringify(frame));
  }

  function storeMessage({ id, circleId, authorId, text }) {
    if (!messages.some((message) => message.id === id)) {
      const sequenceNumber = messages.length + 1;
      const createdAt = new Date().toISOString();
      messages.push({ id, circleId, sequenceNumber, kind: 'text', authorId, text, createdAt });
    }
    return messages.find((message) => message.id === id);
  }

  server.on('connection', (socket) => {
    let authorId;
    socket.on('message', (data) => {
      const frame = JSON.parse(data);
      if (frame.type === 'join') authorId = userIdsByToken[frame.token];
      if (!authorId) return socket.close(TOKEN_REFUSED_CLOSE_CODE, 'unauthorized');
      if (frame.type === 'join') return sendFrame(socket, { type: 'joined' });
      if (frame.type === 'ping') return sendFrame(socket, { type: 'pong' });

      const message = storeMessage({ ...frame, authorId });
      if (shouldDropNextAck) {
        shouldDropNextAck = false;
        return socket.terminate();
      }
      for (const client of server.clients) sendFrame(client, { type: 'message', message });
      return sendFrame(socket, { type: 'ack', message });
    });
  });
  await once(server, 'listening');

  function dropConnections() {
    for (const client of server.clients) client.terminate();
  }

  return {
    url: `http://127.0.0.1:${server.address().port}`,
    messages,
    dropConnections,

    /** Makes the server store the next message, then lose the connection before it answers. */
    dropNextAck() {
      shouldDropNextAck = true;
    },

    async close() {
      dropConnections();
      server.close();
      await once(server, 'close');
    },
  };
}
