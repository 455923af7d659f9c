import { screen } from '@testing-library/react-native';
import { createDeferred } from '../support/account';
import {
  buildAllowance,
  createFailingHandler,
  createReplyHandler,
  MESSAGE_ROUTE,
  renderCompanion,
  sendMessage,
} from '../support/aiChat';
import { pressButton, runAction } from '../support/renderApp';
import { buildApiError } from '../support/testServices';

const CRISIS_TEXT = 'I don’t want to be here anymore';
const CARD_TITLE = 'Please talk to someone now';

const overQuotaOptions = {
  status: { allowance: buildAllowance({ remainingCount: 0 }) },
  handlers: { [MESSAGE_ROUTE]: createFailingHandler('ai_limit_reached') },
};

describe('a crisis message', () => {
  it.each([
    ['before the server answers', { handlers: { [MESSAGE_ROUTE]: () => new Promise(() => {}) } }],
    ['after a timeout', { handlers: { [MESSAGE_ROUTE]: createFailingHandler('timeout') } }],
    [
      'with an expired session',
      { handlers: { [MESSAGE_ROUTE]: createFailingHandler('unauthorized') } },
    ],
    ['as the eleventh message', overQuotaOptions],
  ])('shows the support card %s', async (description, options) => {
    await renderCompanion(options);

    await sendMessage(CRISIS_TEXT);

    expect(screen.getByText(CARD_TITLE)).toBeOnTheScreen();
  });

  it('offers a call to the emergency number when offline', async () => {
    const { services } = await renderCompanion({
      handlers: { [MESSAGE_ROUTE]: createFailingHandler('network_error') },
    });
    await runAction(() => services.network.setOffline(true));
    await sendMessage('He’s not breathing');

    await pressButton('Emergency: 999');

    expect(services.links.openedUrls).toEqual(['tel:999']);
  });

  it('leads to the emergency number while offline, without a flagged message', async () => {
    const { services } = await renderCompanion();
    await runAction(() => services.network.setOffline(true));

    await pressButton('Urgent? Speak to a person now');

    expect(screen.getByRole('button', { name: 'Call 999' })).toBeOnTheScreen();
  });

  it('shows the support card when only the model found the risk', async () => {
    await renderCompanion({
      handlers: { [MESSAGE_ROUTE]: createReplyHandler({ risk: 'self_harm' }) },
    });

    await sendMessage('Je veux en finir');

    expect(screen.getByText(CARD_TITLE)).toBeOnTheScreen();
  });

  it('repeats the calls above the composer once a reply follows the card', async () => {
    await renderCompanion({
      handlers: { [MESSAGE_ROUTE]: createReplyHandler({ risk: 'self_harm' }) },
    });

    await sendMessage(CRISIS_TEXT);

    expect(screen.getAllByRole('button', { name: 'Emergency: 999' })).toHaveLength(2);
  });

  it('keeps the paywall closed for the message that follows it', async () => {
    const { navigationRef } = await renderCompanion(overQuotaOptions);
    await sendMessage(CRISIS_TEXT);

    await sendMessage('Are you there?');

    expect(navigationRef.getCurrentRoute().name).toBe('AiChat');
  });

  it('keeps the paywall closed when an earlier message is refused after it', async () => {
    const response = createDeferred();
    const { navigationRef } = await renderCompanion({
      handlers: { [MESSAGE_ROUTE]: () => response.promise },
    });
    await sendMessage('Are you there?');
    await sendMessage(CRISIS_TEXT);

    await runAction(() =>
      response.reject(buildApiError({ status: 402, code: 'ai_limit_reached' })),
    );

    expect(navigationRef.getCurrentRoute().name).toBe('AiChat');
  });

  it('keeps the calls above the composer while a later message is unanswered', async () => {
    await renderCompanion({ handlers: { [MESSAGE_ROUTE]: createFailingHandler('timeout') } });
    await sendMessage(CRISIS_TEXT);

    await sendMessage('Are you there?');

    expect(screen.getAllByRole('button', { name: 'Emergency: 999' })).toHaveLength(2);
  });

  it('hides the offer of more messages', async () => {
    await renderCompanion(overQuotaOptions);

    await sendMessage(CRISIS_TEXT);

    expect(screen.queryByRole('button', { name: 'Get more' })).toBeNull();
  });
});
