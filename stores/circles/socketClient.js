import {
  calculateReconnectDelayMs,
  CIRCLE_SOCKET_PATH,
  TOKEN_REFUSED_CLOSE_CODE,
} from '@leeward/domain/circleProtocol';

const RESPONSE_TIMEOUT_MS = 10_000;
const PING_DELAY_MS = 25_000;

/**
 * Keeps an authenticated socket open from `connect()` to `disconnect()`. It calls `onFrame` for each
 * frame, starting with "joined", and `onFailure` when the socket is lost or stops answering.
 */
export function createSocketClient({ services: { apiClient, sockets }, api, onFrame, onFailure }) {
  let socket = null;
  let token = null;
  let failureCount = 0;
  // One timer serves whichever is due next: a response timeout, a ping or a reconnection.
  let timeoutId = null;

  function replaceTimer(callback, delayMs) {
    clearTimeout(timeoutId);
    timeoutId = setTimeout(callback, delayMs);
  }

  function disconnect() {
    clearTimeout(timeoutId);
    socket?.close();
    socket = null;
  }

  function handleFailure() {
    disconnect();
    replaceTimer(connect, calculateReconnectDelayMs({ failureCount, randomRatio: Math.random() }));
    failureCount += 1;
    onFailure();
  }

  function sendFrame(frame) {
    replaceTimer(handleFailure, RESPONSE_TIMEOUT_MS);
    socket.sendFrame(frame);
  }

  async function handleOpen() {
    const openedSocket = socket;
    try {
      token = await api.getToken();
      if (socket === openedSocket) sendFrame({ type: 'join', token });
    } catch {
      if (socket === openedSocket) handleFailure();
    }
  }

  function handleFrame(frame) {
    if (frame.type === 'joined') failureCount = 0;
    replaceTimer(() => sendFrame({ type: 'ping' }), PING_DELAY_MS);
    onFrame(frame);
  }

  function handleClose({ code, reason }) {
    handleFailure();
    if (code === TOKEN_REFUSED_CLOSE_CODE) api.reportRefusedToken({ token, code: reason });
  }

  function connect() {
    disconnect();
    replaceTimer(handleFailure, RESPONSE_TIMEOUT_MS);
    socket = sockets.openSocket({
      url: apiClient.baseUrl.replace(/^http/, 'ws') + CIRCLE_SOCKET_PATH,
      onOpen: handleOpen,
      onFrame: handleFrame,
      onClose: handleClose,
    });
  }

  return { connect, disconnect, sendFrame };
}
