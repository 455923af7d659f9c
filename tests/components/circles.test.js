import { screen } from '@testing-library/react-native';
import { buildCircleMessage } from '../../domain/tests/circleBuilders';
import { listRequests } from '../support/account';
import { buildCircle, CIRCLE_PATH, flushQueries, renderCircleScreen } from '../support/circles';
import { pressButton, typeText } from '../support/renderApp';
import { buildApiError, readStoredRecords } from '../support/testServices';

const INVITATION = { circleName: 'Home team', ownerName: 'Jo', memberCount: 1 };

function renderCircleList({ params, ...options }) {
  return renderCircleScreen('Tabs', { route: ['Tabs', { screen: 'Circles', params }], ...options });
}

async function submitInviteCode(text, handlers) {
  const result = await renderCircleScreen('JoinCircle', { handlers });
  await typeText('Invite code', text);
  await flushQueries();
  await pressButton('Join Circle');
  await flushQueries();
  return result;
}

describe('a phone that has never opened Circles', () => {
  it('opens the socket from Home', async () => {
    const { services } = await renderCircleScreen('Tabs');

    expect(services.sockets.openedSockets).toHaveLength(1);
  });
});

describe('the list', () => {
  it('shows the unread count and the last message as it was typed', async () => {
    const lastMessage = buildCircleMessage({ text: '$t(you) {{name}} $&' });

    await renderCircleList({ circle: { unreadCount: 2, lastMessage } });

    const name = 'Home team, 2 unread messages. Jo: $t(you) {{name}} $&';
    expect(screen.getByRole('button', { name })).toBeOnTheScreen();
  });

  it('opens the only Circle after Panic Flow', async () => {
    const { navigationRef } = await renderCircleList({ params: { flowSessionId: 'flow' } });

    expect(navigationRef.getCurrentRoute().name).toBe('CircleChat');
  });
});

describe('joining', () => {
  it.each([
    ['invite_unknown', /can’t find that code/],
    ['invite_expired', /code has expired/],
    ['circle_full', /Circle is full/],
    ['already_member', /already in this Circle/],
    ['rate_limited', /a lot of tries/],
  ])('explains %s inline and keeps the typed code', async (code, expectedText) => {
    const refuseCode = () => Promise.reject(buildApiError({ status: 400, code }));
    await renderCircleScreen('JoinCircle', {
      handlers: { 'POST /v1/circles/preview': refuseCode },
    });

    await typeText('Invite code', 'abcd-2345');
    await flushQueries();

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
    expect(screen.getByLabelText('Invite code')).toHaveDisplayValue('abcd-2345');
  });

  it('explains a malformed code without a request', async () => {
    const { services } = await submitInviteCode('ABCD-1000');

    expect(screen.getByText(/8 letters and numbers/)).toBeOnTheScreen();
    expect(listRequests(services, 'POST /v1/circles/preview')).toEqual([]);
  });

  it('does not join before the community rules are accepted', async () => {
    const { services } = await submitInviteCode('ABCD2345', {
      'GET /v1/circles': () => ({ circles: [], hasAcceptedRules: false }),
      'POST /v1/circles/preview': () => INVITATION,
    });

    expect(screen.getByRole('heading', { name: 'Community rules' })).toBeOnTheScreen();
    expect(listRequests(services, 'POST /v1/circles/join')).toEqual([]);
  });

  it('keeps the role of someone with their own Journey', async () => {
    const { services, navigationRef } = await submitInviteCode('ABCD2345', {
      'POST /v1/circles/preview': () => INVITATION,
      'POST /v1/circles/join': () => buildCircle(),
    });

    expect(navigationRef.getCurrentRoute().name).toBe('CircleChat');
    expect(readStoredRecords(services, 'profiles')[0].role).toBe('member');
  });
});

describe('the invitation', () => {
  it('shares the https link and the code', async () => {
    const { services } = await renderCircleScreen('CircleInvitation');

    await pressButton('Share invitation');

    expect(services.sharing.sharedTexts[0]).toMatch(/https:\S+\/invite\/ABCD2345\s.*ABCD-2345/s);
  });

  it('offers a new code in place of an expired one', async () => {
    const circle = { inviteExpiresAt: '2027-03-20T12:00:00.000Z' };

    await renderCircleScreen('CircleInvitation', { circle });

    expect(screen.getByRole('button', { name: 'Get a new code' })).toBeOnTheScreen();
    expect(screen.queryByText('ABCD-2345')).toBeNull();
  });
});

describe('members', () => {
  it.each([
    ['Make owner', `PUT ${CIRCLE_PATH}/owner`, { memberId: 'jo' }],
    ['Block', 'PUT /v1/blocks/jo', { isBlocked: true }],
    ['Remove from Circle', `DELETE ${CIRCLE_PATH}/members/jo`, undefined],
  ])('sends “%s” after a confirmation', async (label, route, expectedBody) => {
    const handlers = { [route]: () => null };
    const { services } = await renderCircleScreen('CircleDetails', { handlers });
    await pressButton(/^Jo, Supporter/);
    await pressButton(new RegExp(`^${label},`));

    await pressButton(label);

    expect(listRequests(services, route).map(({ body }) => body)).toEqual([expectedBody]);
  });

  it('offers a member none of the owner’s actions', async () => {
    await renderCircleScreen('CircleDetails', { circle: { role: 'member' } });

    expect(screen.getByRole('button', { name: 'Leave Circle' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /^(Close Circle|Invite people)/ })).toBeNull();
  });

  it('shows why leaving failed', async () => {
    await renderCircleScreen('CircleDetails');
    await pressButton('Leave Circle');

    await pressButton('Leave Circle');
    await flushQueries();

    expect(screen.getByText(/couldn’t reach Leeward/)).toBeOnTheScreen();
  });
});
