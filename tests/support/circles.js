import { buildCircleMessage, CIRCLE_ID } from '../../domain/tests/circleBuilders';
import { ACCOUNT_ID, renderSignedInApp } from './account';
import { advanceTime, runAction } from './renderApp';

export const CIRCLE_PATH = `/v1/circles/${CIRCLE_ID}`;

const JOINED_AT = '2027-03-01T12:00:00.000Z';

/** A Circle as its owner, Sam, receives it. Jo is a supporter in it. */
export function buildCircle(overrides) {
  return {
    id: CIRCLE_ID,
    name: 'Home team',
    role: 'owner',
    sharesProgress: false,
    inviteCode: 'ABCD2345',
    inviteUrl: 'https://leeward.example/invite/ABCD2345',
    inviteExpiresAt: '2027-03-27T12:00:00.000Z',
    members: [
      { userId: ACCOUNT_ID, displayName: 'Sam', role: 'owner', joinedAt: JOINED_AT },
      { userId: 'jo', displayName: 'Jo', role: 'supporter', joinedAt: JOINED_AT },
    ],
    lastMessage: buildCircleMessage(),
    unreadCount: 0,
    ...overrides,
  };
}

/** Lets react-query notify its observers, and any query that this mounts resolve too. */
export async function flushQueries() {
  for (let passIndex = 0; passIndex < 3; passIndex += 1) await advanceTime(5);
}

/** Opens `routeName` for a Circle whose chat holds `messages`, newest first. */
export async function renderCircleScreen(routeName, options = {}) {
  const { circle, messages = [buildCircleMessage()], handlers, ...appOptions } = options;
  const result = await renderSignedInApp({
    route: [routeName, { circleId: CIRCLE_ID }],
    handlers: {
      'GET /v1/circles': () => ({ circles: [buildCircle(circle)], hasAcceptedRules: true }),
      [`GET ${CIRCLE_PATH}/messages`]: () => ({ messages, hasMore: false, revision: 'first' }),
      ...handlers,
    },
    ...appOptions,
  });
  await flushQueries();
  return result;
}

export async function receiveFrame(socket, frame) {
  await runAction(() => socket.onFrame(frame));
  await flushQueries();
}

/** Accepts the app's latest socket as the server would. Resolves to that socket. */
export async function acceptSocket({ sockets }) {
  const socket = sockets.openedSockets.at(-1);
  await runAction(socket.onOpen);
  await receiveFrame(socket, { type: 'joined' });
  return socket;
}
