import { TOKEN_REFUSED_CLOSE_CODE } from '@leeward/domain/circleProtocol';

const JOIN_TIMEOUT_MS = 10_000;
const HEARTBEAT_INTERVAL_MS = 30_000;
const MAX_PENDING_FRAME_COUNT = 64;
const MAX_BUFFERED_BYTES = 1024 * 1024;
const POLICY_VIOLATION_CLOSE_CODE = 1008;
const SERVICE_RESTART_CLOSE_CODE = 1012;

/** One client's socket, with the timeouts and limits that protect the server from it. */
export class Connection {
  /** Null until the join frame has been authenticated. */
  session = null;
  circleIds = new Set();

  #socket;
  #isAwaitingPong = false;

  constructor(socket, clock) {
    this.#socket = socket;
    const joinTimeoutId = setTimeout(() => {
      if (!this.session) this.closeForViolation('join_timeout');
    }, JOIN_TIMEOUT_MS).unref();
    const heartbeatId = setInterval(
      () => this.#sendHeartbeat(clock),
      HEARTBEAT_INTERVAL_MS,
    ).unref();

    socket.on('pong', () => {
      this.#isAwaitingPong = false;
    });
    socket.on('close', () => {
      clearTimeout(joinTimeoutId);
      clearInterval(heartbeatId);
    });
  }

  get isOpen() {
    return this.#socket.readyState === this.#socket.OPEN;
  }

  #sendHeartbeat(clock) {
    if (this.#isAwaitingPong) {
      this.#socket.terminate();
    } else if (this.session && this.session.expiresAt <= clock.getNow()) {
      // A refresh may have extended the session, so the next join frame decides.
      this.requestReconnect();
    } else {
      this.#isAwaitingPong = true;
      this.#socket.ping();
    }
  }

  /** Calls `handleFrame(text)`, which must not reject, for one frame at a time and in order. */
  receiveFrames(handleFrame) {
    let queue = Promise.resolve();
    let pendingFrameCount = 0;
    this.#socket.on('message', (data) => {
      if (pendingFrameCount >= MAX_PENDING_FRAME_COUNT) this.closeForViolation('rate_limited');
      if (!this.isOpen) return;
      pendingFrameCount += 1;
      queue = queue.then(async () => {
        if (this.isOpen) await handleFrame(data.toString());
        pendingFrameCount -= 1;
      });
    });
  }

  /** Drops a client that has stopped reading. It fetches what it missed when it reconnects. */
  sendText(text) {
    if (this.#socket.bufferedAmount > MAX_BUFFERED_BYTES) this.#socket.terminate();
    if (this.isOpen) this.#socket.send(text);
  }

  sendFrame(frame) {
    this.sendText(JSON.stringify(frame));
  }

  /** `errorCode` is "unauthorized" or "account_deleted". */
  refuseToken(errorCode) {
    this.#socket.close(TOKEN_REFUSED_CLOSE_CODE, errorCode);
  }

  closeForViolation(errorCode) {
    this.#socket.close(POLICY_VIOLATION_CLOSE_CODE, errorCode);
  }

  requestReconnect() {
    this.#socket.close(SERVICE_RESTART_CLOSE_CODE);
  }
}
