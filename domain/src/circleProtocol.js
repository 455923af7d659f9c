export const CIRCLE_SOCKET_PATH = '/v1/circles/socket';

/** The WebSocket close code for a refused token. The close reason is the API's error code. */
export const TOKEN_REFUSED_CLOSE_CODE = 4401;

/** The type of the frame that carries each kind of CircleMessage. */
export const FRAME_TYPES_BY_KIND = {
  text: 'message',
  progress_card: 'progress_card',
  member_joined: 'member_joined',
  member_left: 'leave',
};

const BASE_RECONNECT_DELAY_MS = 1000;
const MAX_RECONNECT_DELAY_MS = 30_000;

/** `randomRatio`, from 0 to 1, spreads out the clients that lost their sockets together. */
export function calculateReconnectDelayMs({ failureCount, randomRatio }) {
  const ceilingMs = Math.min(BASE_RECONNECT_DELAY_MS * 2 ** failureCount, MAX_RECONNECT_DELAY_MS);
  return (ceilingMs * (1 + randomRatio)) / 2;
}
