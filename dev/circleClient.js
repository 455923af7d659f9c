import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { CIRCLE_SOCKET_PATH } from '@leeward/domain/circleProtocol';
import { WebSocket } from 'ws';

const FRAME_TIMEOUT_MS = 30_000;

/** Opens a Circle socket for a test or a benchmark. `frames` holds every frame that it received. */
export async function openCircleClient(serverUrl, socketOptions) {
  const socket = new WebSocket(new URL(CIRCLE_SOCKET_PATH, serverUrl), socketOptions);
  const frames = [];
  socket.on('message', (data) => frames.push(JSON.parse(data)));
  const closure = new Promise((resolve) => {
    socket.on('close', (code, reason) => resolve({ code, reason: String(reason) }));
  });
  await once(socket, 'open');

  /** Resolves to the first frame from `startIndex` for which `isMatch` is true. */
  async function waitForFrame(isMatch, startIndex = 0) {
    const signal = AbortSignal.timeout(FRAME_TIMEOUT_MS);
    const findFrame = () => frames.slice(startIndex).find(isMatch);
    while (!findFrame()) await once(socket, 'message', { signal });
    return findFrame();
  }

  /** Resolves to the server's answer to `frame`. */
  function sendFrame(frame) {
    socket.send(JSON.stringify(frame));
    const isAnswer = ({ type }) => ['joined', 'ack', 'error', 'pong'].includes(type);
    return waitForFrame(isAnswer, frames.length);
  }

  return {
    socket,
    frames,
    sendFrame,
    sendText: (circleId, text) => sendFrame({ type: 'message', id: randomUUID(), circleId, text }),
    waitForFrame,
    waitForClose: () => closure,
  };
}

/** Opens a Circle socket and authenticates it with `token`. Rejects if the server closes it. */
export async function joinCircleClient(serverUrl, token) {
  const client = await openCircleClient(serverUrl);
  const answer = await Promise.race([
    client.sendFrame({ type: 'join', token }),
    client.waitForClose(),
  ]);
  if (answer.type !== 'joined') {
    throw new Error(`expected a joined frame, received ${JSON.stringify(answer)}`);
  }
  return client;
}
