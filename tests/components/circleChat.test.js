import { fireEvent, screen } from '@testing-library/react-native';
import { buildCardMessage, buildCircleMessage } from '../../domain/tests/circleBuilders';
import { buildProfile, buildQuitPlan } from '../../domain/tests/recordBuilders';
import { ACCOUNT_ID, listRequests } from '../support/account';
import {
  acceptSocket,
  CIRCLE_PATH,
  flushQueries,
  receiveFrame,
  renderCircleScreen,
} from '../support/circles';
import { advanceTime, pressButton, pressControl, runAction, typeText } from '../support/renderApp';

const CRISIS_TEXT = 'I want to kill myself';

async function renderConnectedChat(options) {
  const { services } = await renderCircleScreen('CircleChat', options);
  return { services, socket: await acceptSocket(services) };
}

async function sendText(text) {
  await typeText('Message', text);
  await pressButton('Send');
}

describe('sending', () => {
  it('shows Sending until the server acknowledges the message', async () => {
    const { socket } = await renderConnectedChat();
    await sendText('Yes please');
    expect(screen.getByText('Sending…')).toBeOnTheScreen();

    const { id, text } = socket.sentFrames.at(-1);
    const message = buildCircleMessage({ id, text, sequenceNumber: 6, authorId: ACCOUNT_ID });
    await receiveFrame(socket, { type: 'ack', message });

    expect(screen.getByText(/^Sent /)).toBeOnTheScreen();
  });

  it('retries a refused message with the same id', async () => {
    const { socket } = await renderConnectedChat();
    await sendText('Yes please');
    const frame = socket.sentFrames.at(-1);
    await receiveFrame(socket, { type: 'error', id: frame.id, code: 'rate_limited' });

    await pressButton('Try again');

    expect(socket.sentFrames.slice(1)).toEqual([frame, frame]);
  });

  it('says that a message written offline is not sent yet', async () => {
    const { services } = await renderConnectedChat();
    await runAction(() => services.network.setOffline(true));

    await sendText('Yes please');

    expect(screen.getByText("You're offline. Panic Flow still works.")).toBeOnTheScreen();
    expect(screen.getByText(/^Not sent yet/)).toBeOnTheScreen();
  });
});

describe('the connection', () => {
  it('fetches missed messages by sequence number on return to the foreground', async () => {
    const { services } = await renderConnectedChat();
    await runAction(() => services.appState.setStatus('background'));
    await runAction(() => services.appState.setStatus('active'));
    services.apiClient.requests.length = 0;

    await acceptSocket(services);

    const [request] = listRequests(services, `GET ${CIRCLE_PATH}/messages`);
    expect(services.sockets.openedSockets).toHaveLength(2);
    expect(request.path).toBe(`${CIRCLE_PATH}/messages?after=5&revision=first`);
  });

  it('replaces a socket that does not answer a ping', async () => {
    const { services } = await renderConnectedChat();

    await advanceTime(25_000 + 10_000 + 1000);

    expect(services.sockets.openedSockets.map(({ isClosed }) => isClosed)).toEqual([true, false]);
  });
});

describe('reading', () => {
  it('marks the messages of an open chat as read', async () => {
    const route = `PUT ${CIRCLE_PATH}/read-position`;

    const { services } = await renderCircleScreen('CircleChat', {
      circle: { unreadCount: 2 },
      handlers: { [route]: () => null },
    });

    expect(listRequests(services, route).map(({ body }) => body)).toEqual([{ sequenceNumber: 5 }]);
  });

  it('reports a message from a long press', async () => {
    const route = `POST ${CIRCLE_PATH}/messages/message-5/reports`;
    const { services } = await renderConnectedChat({ handlers: { [route]: () => null } });

    await runAction(() => fireEvent(screen.getByText('Walk tomorrow?'), 'longPress'));
    await pressButton(/^Report/);
    await pressControl('radio', /hurtful or offensive/);
    await pressButton('Send report');

    expect(listRequests(services, route)[0].body).toEqual({ reason: 'abusive' });
  });
});

describe('a crisis message', () => {
  it('shows its sender the support card, also without a connection', async () => {
    await renderCircleScreen('CircleChat');

    await sendText(CRISIS_TEXT);

    expect(screen.getByText('Only you can see this card.')).toBeOnTheScreen();
  });

  it('shows other members the message without the card', async () => {
    await renderCircleScreen('CircleChat', {
      messages: [buildCircleMessage({ text: CRISIS_TEXT })],
    });

    expect(screen.getByText(CRISIS_TEXT)).toBeOnTheScreen();
    expect(screen.queryByText('Only you can see this card.')).toBeNull();
  });
});

describe('progress cards', () => {
  async function openCardPreview() {
    const { socket } = await renderConnectedChat({
      handlers: { [`PUT ${CIRCLE_PATH}/sharing`]: () => null },
      records: {
        profiles: [buildProfile({ behaviours: ['vaping'] })],
        quitPlans: [buildQuitPlan({ quitAt: new Date('2027-03-08T06:00:00').toISOString() })],
      },
    });
    await pressButton('Share progress');
    return socket;
  }

  async function postCard(socket) {
    await pressButton('Post this card');
    await flushQueries();
    return socket.sentFrames.at(-1).card;
  }

  it('sends nothing while the card is previewed', async () => {
    const socket = await openCardPreview();

    expect(screen.getByText('14 days')).toBeOnTheScreen();
    expect(socket.sentFrames).toEqual([{ type: 'join', token: 'test-token' }]);
  });

  it('leaves the behaviour out by default', async () => {
    const card = await postCard(await openCardPreview());

    expect(card).toEqual({ metric: 'quit_days', count: 14, label: null, background: 'shore' });
  });

  it('names the behaviour when the user chooses to', async () => {
    const socket = await openCardPreview();
    const behaviourSwitch = screen.getByLabelText('Say what I’m quitting');

    await runAction(() => fireEvent(behaviourSwitch, 'valueChange', true));

    expect((await postCard(socket)).label).toBe('Vape-free');
  });

  it('sends encouragement with one tap', async () => {
    const { socket } = await renderConnectedChat({ messages: [buildCardMessage()] });

    await pressButton('Cheer on');

    const expected = { type: 'message', text: 'Cheering you on, Jo.', cardId: 'message-5' };
    expect(socket.sentFrames.at(-1)).toMatchObject(expected);
  });

  it('removes the card of a member who leaves', async () => {
    const { socket } = await renderConnectedChat({ messages: [buildCardMessage()] });
    const message = buildCircleMessage({ sequenceNumber: 6, kind: 'member_left' });

    await receiveFrame(socket, { type: 'leave', message });

    expect(screen.getByText('Jo left the Circle')).toBeOnTheScreen();
    expect(screen.queryByText('14 days')).toBeNull();
  });
});
