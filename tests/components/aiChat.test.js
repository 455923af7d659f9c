import { fireEvent, screen } from '@testing-library/react-native';
import { listRequests } from '../support/account';
import {
  buildAllowance,
  createFailingHandler,
  createReplyHandler,
  getMessageField,
  MESSAGE_ROUTE,
  renderCompanion,
  REPLY_TEXT,
  sendMessage,
} from '../support/aiChat';
import { advanceTime, pressButton, pressControl, runAction, typeText } from '../support/renderApp';
import { readStoredRecords } from '../support/testServices';

const REPLY_ID = '5d0c8a54-0f0b-4b0e-9d55-1c7a3e2f9b10';
const CONVERSATION_ID = '9a3e6b1c-7d42-4f0a-8c11-2b5d6e7f8a90';

describe('sending a message to the companion', () => {
  it('counts down the free messages', async () => {
    await renderCompanion();

    await sendMessage('Hello');

    // The Jest preset has a fontScale of 2, which selects the short text.
    expect(screen.getByText('6 of 10 left today')).toBeOnTheScreen();
  });

  it("carries the phone's consent and sharing flags", async () => {
    const { services } = await renderCompanion();

    await sendMessage('Hello');

    expect(listRequests(services, MESSAGE_ROUTE)[0].body).toMatchObject({
      aiConsent: true,
      aiDataSharing: false,
    });
  });

  it('sends once for a double tap', async () => {
    const { services } = await renderCompanion();
    await typeText('Message', 'Hello');
    const button = screen.getByRole('button', { name: 'Send' });

    await runAction(() => {
      fireEvent.press(button);
      fireEvent.press(button);
    });

    expect(listRequests(services, MESSAGE_ROUTE)).toHaveLength(1);
  });

  it('shows a typing state until the reply arrives', async () => {
    await renderCompanion({ handlers: { [MESSAGE_ROUTE]: () => new Promise(() => {}) } });

    await sendMessage('Hello');

    expect(screen.getByLabelText('The companion is writing')).toBeOnTheScreen();
  });

  it('retries a timed-out message with the same id', async () => {
    const { services } = await renderCompanion({
      handlers: { [MESSAGE_ROUTE]: createFailingHandler('timeout') },
    });
    await sendMessage('Hello');

    await pressButton('Try again');

    const [firstRequest, secondRequest] = listRequests(services, MESSAGE_ROUTE);
    expect(secondRequest.body.id).toBe(firstRequest.body.id);
  });

  it('offers a retry for a message that was unanswered when the app closed', async () => {
    const { services } = await renderCompanion({
      handlers: { [MESSAGE_ROUTE]: () => new Promise(() => {}) },
    });
    await sendMessage('Hello');
    screen.unmount();

    await renderCompanion({ services });

    expect(screen.getByText('This didn’t get a reply.')).toBeOnTheScreen();
  });

  it('keeps the draft when offline', async () => {
    const { services } = await renderCompanion();
    await runAction(() => services.network.setOffline(true));

    await sendMessage('Hello');

    expect(screen.getByText("You're offline. Panic Flow still works.")).toBeOnTheScreen();
    expect(getMessageField()).toHaveDisplayValue('Hello');
  });

  it('says by how much a draft is too long', async () => {
    await renderCompanion();

    await typeText('Message', 'a'.repeat(2003));

    expect(screen.getByText('That’s 3 characters too long to send.')).toBeOnTheScreen();
  });

  it('says that the companion is unavailable when no model is configured', async () => {
    await renderCompanion({ status: { isAvailable: false } });

    expect(screen.getByText('The companion is unavailable')).toBeOnTheScreen();
  });
});

describe('the daily allowance', () => {
  const handlers = { [MESSAGE_ROUTE]: createFailingHandler('ai_limit_reached') };

  it('opens the paywall when the server refuses a free message', async () => {
    const { navigationRef } = await renderCompanion({ handlers });

    await sendMessage('Hello');

    expect(navigationRef.getCurrentRoute().name).toBe('Paywall');
  });

  it('returns a refused message to the draft', async () => {
    await renderCompanion({ handlers });

    await sendMessage('Hello');

    expect(getMessageField()).toHaveDisplayValue('Hello');
  });

  it('shows a fair-use notice instead of the paywall to a Premium user', async () => {
    const allowance = buildAllowance({ tier: 'premium', dailyLimit: 300, remainingCount: 0 });
    const { navigationRef } = await renderCompanion({ status: { allowance } });

    await sendMessage('Hello');

    expect(screen.getByText(/fair-use limit of 300 messages/)).toBeOnTheScreen();
    expect(navigationRef.getCurrentRoute().name).toBe('AiChat');
  });

  it('does not block a message on an allowance that has since reset', async () => {
    const allowance = buildAllowance({ remainingCount: 0, resetsAt: '2027-03-20T00:00:00.000Z' });
    await renderCompanion({ status: { allowance } });

    await sendMessage('Hello');

    expect(screen.getByText(REPLY_TEXT)).toBeOnTheScreen();
  });
});

describe('a reply', () => {
  async function renderReply({ reply, handlers, ...options } = {}) {
    const replyHandler = createReplyHandler({ id: REPLY_ID, ...reply });
    const app = await renderCompanion({
      handlers: { [MESSAGE_ROUTE]: replyHandler, ...handlers },
      ...options,
    });
    await sendMessage('Hello');
    return app;
  }

  it('opens its next step', async () => {
    const { navigationRef } = await renderReply({ reply: { nextStep: 'daily_signal' } });

    await pressButton('Check in now');

    expect(navigationRef.getCurrentRoute().name).toBe('DailySignal');
  });

  it('is read aloud in the chosen voice', async () => {
    const { services } = await renderReply({ preferences: { voiceId: 'low' } });

    await pressButton('Listen');

    expect(services.speech.utterances).toEqual([{ text: REPLY_TEXT, voiceId: 'low' }]);
  });

  it('stops being read when Panic Flow opens', async () => {
    const { services } = await renderReply();
    await pressButton('Listen');

    await pressButton('Start Panic Flow');

    expect(services.speech.isSpeaking()).toBe(false);
  });

  it('can be saved as a quote', async () => {
    const { services } = await renderReply();

    await pressButton('Save quote');

    expect(readStoredRecords(services, 'savedQuotes')).toMatchObject([{ text: REPLY_TEXT }]);
  });

  it('can be reported', async () => {
    const reportRoute = `POST /v1/ai/messages/${REPLY_ID}/reports`;
    const { services } = await renderReply({ handlers: { [reportRoute]: () => null } });

    await pressButton('Reply options');
    await pressButton('Report this reply');
    await pressControl('radio', 'It could put someone at risk');
    await pressButton('Send report');

    expect(listRequests(services, reportRoute)[0].body).toEqual({ reason: 'unsafe' });
  });
});

describe('conversation history', () => {
  const createdAt = '2027-03-20T21:00:00.000Z';
  const deleteRoute = `DELETE /v1/ai/conversations/${CONVERSATION_ID}`;

  async function openHistory() {
    let conversations = [{ id: CONVERSATION_ID, title: 'Friday', updatedAt: createdAt }];
    const message = { id: REPLY_ID, role: 'user', text: 'About Friday', risk: 'none', createdAt };
    await renderCompanion({
      handlers: {
        'GET /v1/ai/conversations': () => ({ conversations, nextOffset: null }),
        [`GET /v1/ai/conversations/${CONVERSATION_ID}/messages`]: () => ({
          messages: [message],
          nextBefore: null,
        }),
        [deleteRoute]() {
          conversations = [];
        },
      },
    });
    await pressButton('Conversations');
    await advanceTime(1000);
  }

  it('reopens an earlier conversation', async () => {
    await openHistory();

    await pressButton(/^Friday/);
    await advanceTime(1000);

    expect(screen.getByText('About Friday')).toBeOnTheScreen();
  });

  it('removes a deleted conversation from the list', async () => {
    await openHistory();

    await pressButton('Delete: Friday');
    await pressButton('Delete conversation');
    await advanceTime(10);

    expect(screen.getByText('No conversations yet')).toBeOnTheScreen();
  });
});
