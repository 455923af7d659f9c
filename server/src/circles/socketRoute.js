import { CIRCLE_SOCKET_PATH } from '@leeward/domain/circleProtocol';
import { clientFrameSchema, joinFrameSchema } from '@leeward/domain/circleSchemas';
import { authenticateToken } from '../auth/sessionService.js';
import { HttpError } from '../http/errors.js';
import { createBroadcaster } from './broadcaster.js';
import { Connection } from './connection.js';
import { publishMessage } from './events.js';
import { postMessage } from './messageService.js';

const MAX_FRAME_BYTES = 16 * 1024;
// Counted for each user in this instance's memory, which spares a database round trip.
const SEND_LIMIT = {
  max: 30,
  timeWindow: 10_000,
  keyGenerator: (request) => request.session.userId,
};

export const WEBSOCKET_OPTIONS = {
  options: { maxPayload: MAX_FRAME_BYTES },
  // ws has already begun to close the socket, with the code that names the fault.
  errorHandler: (error, socket, request) => request.log.info({ err: error }, 'socket failed'),
};

function parseJson(text) {
  try {
    return JSON.parse(text);
  } catch {
    return null;
  }
}

function parseFrame(schema, payload) {
  const { data, error } = schema.safeParse(payload);
  if (!error) return data;
  const [{ path, message }] = error.issues;
  throw new HttpError(400, 'invalid_input', `${['frame', ...path].join('.')}: ${message}`);
}

export async function registerSocketRoute(app, { services }) {
  const broadcaster = createBroadcaster(services);
  const checkSendLimit = app.createRateLimit(SEND_LIMIT);

  async function handleJoinFrame({ connection, request, payload }) {
    try {
      const session = await authenticateToken(services, parseFrame(joinFrameSchema, payload).token);
      if (!connection.isOpen) return;
      request.session = session;
      connection.session = session;
      await broadcaster.addConnection(connection);
      connection.sendFrame({ type: 'joined' });
    } catch (error) {
      if (!(error instanceof HttpError)) throw error;
      if (error.statusCode === 401) connection.refuseToken(error.code);
      else connection.closeForViolation(error.code);
    }
  }

  async function acceptMessage(request, { type, ...content }) {
    const { isExceeded } = await checkSendLimit(request);
    if (isExceeded) {
      const reason = `a user can send ${SEND_LIMIT.max} messages in ${SEND_LIMIT.timeWindow} ms`;
      throw new HttpError(429, 'rate_limited', reason);
    }
    const { message, recipientIds } = await postMessage(services, {
      ...content,
      kind: type === 'message' ? 'text' : 'progress_card',
      authorId: request.session.userId,
    });
    if (recipientIds) broadcaster.sendNewMessage({ message, recipientIds });
    // A resend is published too, in case the instance that stored it stopped before it could.
    await publishMessage(services, message);
    return message;
  }

  async function handleClientFrame({ connection, request, payload }) {
    try {
      const frame = parseFrame(clientFrameSchema, payload);
      if (frame.type === 'ping') connection.sendFrame({ type: 'pong' });
      else connection.sendFrame({ type: 'ack', message: await acceptMessage(request, frame) });
    } catch (error) {
      if (!(error instanceof HttpError)) throw error;
      const { code, message: reason } = error;
      connection.sendFrame({ type: 'error', id: payload?.id, code, reason });
    }
  }

  // The token arrives in the first frame, because proxies log URLs.
  app.get(
    CIRCLE_SOCKET_PATH,
    { websocket: true, config: { isPublic: true } },
    (socket, request) => {
      const connection = new Connection(socket, services.clock);
      connection.receiveFrames(async (text) => {
        const handleFrame = connection.session ? handleClientFrame : handleJoinFrame;
        try {
          await handleFrame({ connection, request, payload: parseJson(text) });
        } catch (error) {
          request.log.error(
            { err: error },
            'frame failed; the client will reconnect and resend it',
          );
          connection.requestReconnect();
        }
      });
      socket.on('close', () => {
        if (connection.session) broadcaster.removeConnection(connection);
      });
    },
  );
}
