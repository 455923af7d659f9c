import { screen } from '@testing-library/react-native';
import { buildProfile } from '../../domain/tests/recordBuilders';
import {
  buildChange,
  buildSignInHandlers,
  createDeferred,
  listRequests,
  renderSignedInApp,
} from '../support/account';
import { advanceTime, pressButton, renderApp, runAction, typeText } from '../support/renderApp';
import {
  buildApiError,
  buildSyncResponse,
  createStubApiClient,
  readStoredRecords,
} from '../support/testServices';

function renderSignIn({ changes, handlers, ...options } = {}) {
  const apiClient = createStubApiClient({ ...buildSignInHandlers({ changes }), ...handlers });
  return renderApp({ route: ['SignIn'], services: { apiClient }, ...options });
}

async function requestCode(email = 'sam@example.com') {
  await typeText('Email address', email);
  await pressButton('Email me a code');
}

async function signIn() {
  await requestCode();
  await typeText('6-digit code', '123456');
}

describe('the email step', () => {
  it('sends a typed address in its normal form', async () => {
    const { services } = await renderSignIn();

    await requestCode(' Sam@Example.com ');

    expect(services.apiClient.requests[0].body).toEqual({ email: 'sam@example.com' });
  });

  it('keeps an invalid address beside its error', async () => {
    await renderSignIn();

    await requestCode('sam@example');

    expect(screen.getByText('Enter an email address, like sam@example.com.')).toBeOnTheScreen();
    expect(screen.getByLabelText('Email address')).toHaveDisplayValue('sam@example');
  });

  it('says when the email could not be sent', async () => {
    const error = buildApiError({ status: 503, code: 'mail_unavailable' });
    await renderSignIn({ handlers: { 'POST /v1/auth/request-code': () => Promise.reject(error) } });

    await requestCode();

    expect(await screen.findByText(/^We couldn’t send the email/)).toBeOnTheScreen();
  });
});

describe('the code step', () => {
  it('sends a pasted code without a tap', async () => {
    const { services } = await renderSignIn();
    await requestCode();

    await typeText('6-digit code', '123 456');

    expect(listRequests(services, 'POST /v1/auth/verify-code')).toMatchObject([
      { body: { email: 'sam@example.com', code: '123456' } },
    ]);
  });

  it('keeps a wrong code beside its error', async () => {
    const error = buildApiError({ status: 400, code: 'code_incorrect' });
    await renderSignIn({ handlers: { 'POST /v1/auth/verify-code': () => Promise.reject(error) } });

    await signIn();

    expect(screen.getByText(/^That code isn’t right/)).toBeOnTheScreen();
    expect(screen.getByLabelText('6-digit code')).toHaveDisplayValue('123456');
  });

  it('sends a new code after 30 seconds', async () => {
    const { services } = await renderSignIn();
    await requestCode();
    await advanceTime(30_000);

    await pressButton('Send a new code');

    expect(listRequests(services, 'POST /v1/auth/request-code')).toHaveLength(2);
  });
});

describe('a launch after the process ended during sign-in', () => {
  const values = {
    signInCodeRequest: { email: 'sam@example.com', sentAt: '2027-03-22T12:00:00.000Z' },
  };

  it('returns to the code step while the code is valid', async () => {
    await renderApp({ values, now: '2027-03-22T12:09:00.000Z' });

    expect(await screen.findByText('We sent a code to sam@example.com.')).toBeOnTheScreen();
  });

  it('stays on Welcome once the code has expired', async () => {
    const { navigationRef } = await renderApp({ values, now: '2027-03-22T12:10:00.000Z' });

    expect(navigationRef.getCurrentRoute().name).toBe('Welcome');
  });

  it('returns from Home to the invitation', async () => {
    const { navigationRef } = await renderApp({
      records: { profiles: [buildProfile()] },
      values: { pendingInviteCode: 'ABCD2345' },
    });

    expect(navigationRef.getCurrentRoute()).toMatchObject({
      name: 'JoinCircle',
      params: { inviteCode: 'ABCD2345' },
    });
  });

  it('does not return to an invitation that the user left', async () => {
    const { services } = await renderApp({ route: ['JoinCircle', { inviteCode: 'ABCD2345' }] });
    await pressButton('Sign in to join');
    await pressButton('Back');
    await pressButton('Back');
    screen.unmount();

    const { navigationRef } = await renderApp({ services: { storage: services.storage } });

    expect(navigationRef.getCurrentRoute().name).toBe('Welcome');
  });
});

describe('a completed sign-in', () => {
  it('leads from Welcome to Home when the account has finished onboarding', async () => {
    const { navigationRef } = await renderSignIn({
      changes: [buildChange('profiles', buildProfile())],
    });

    await signIn();

    expect(navigationRef.getRootState().routes).toMatchObject([{ name: 'Tabs' }]);
  });

  it('leads from Welcome to onboarding when the account is new', async () => {
    const { navigationRef } = await renderSignIn();

    await signIn();

    expect(navigationRef.getCurrentRoute().name).toBe('Onboarding');
  });

  it('returns to the screen that asked for it', async () => {
    const { navigationRef } = await renderSignIn({ route: ['Account'] });
    await pressButton('Sign in');

    await signIn();

    expect(navigationRef.getCurrentRoute().name).toBe('Account');
  });

  it('leaves a Panic Flow that opened meanwhile at its step', async () => {
    const response = createDeferred();
    await renderSignIn({ handlers: { 'POST /v1/auth/verify-code': () => response.promise } });
    await signIn();
    await pressButton('Start Panic Flow');
    await pressButton('Next');

    await runAction(() => response.resolve(buildSignInHandlers()['POST /v1/auth/verify-code']()));

    expect(screen.getByRole('heading', { name: 'Ride the wave' })).toBeOnTheScreen();
  });
});

describe('a refused token', () => {
  async function renderWithPendingRefusal(options) {
    const refusal = createDeferred();
    const handlers = {
      ...buildSignInHandlers(),
      'POST /v1/sync': ({ token }) =>
        token === 'new-token' ? buildSyncResponse() : refusal.promise,
    };
    const app = await renderSignedInApp({ handlers, ...options });
    const refuseToken = () =>
      runAction(() => refusal.reject(buildApiError({ status: 401, code: 'unauthorized' })));
    return { ...app, refuseToken };
  }

  it('opens sign-in', async () => {
    const { refuseToken } = await renderWithPendingRefusal();

    await refuseToken();

    expect(screen.getByRole('heading', { name: 'Please sign in again' })).toBeOnTheScreen();
  });

  it('deletes nothing', async () => {
    const { services, refuseToken } = await renderWithPendingRefusal();

    await refuseToken();

    expect(readStoredRecords(services, 'profiles')).toHaveLength(1);
  });

  it.each(['PanicFlow', 'SupportServices'])('does not cover %s', async (routeName) => {
    const { navigationRef, refuseToken } = await renderWithPendingRefusal({ route: [routeName] });

    await refuseToken();

    expect(navigationRef.getCurrentRoute().name).toBe(routeName);
  });

  it('opens sign-in once Panic Flow has closed', async () => {
    const { navigationRef, refuseToken } = await renderWithPendingRefusal({ route: ['PanicFlow'] });
    await refuseToken();

    await runAction(navigationRef.goBack);

    expect(navigationRef.getCurrentRoute().name).toBe('SignIn');
  });

  it('is replaced by signing in again', async () => {
    const { services, refuseToken } = await renderWithPendingRefusal();
    await refuseToken();

    await signIn();

    expect(listRequests(services, 'POST /v1/sync').at(-1).token).toBe('new-token');
  });
});

describe('an expired session', () => {
  it.each(['DeleteData', 'ExportData', 'JoinCircle', 'CreateCircle'])(
    'leads from %s to sign-in',
    async (routeName) => {
      const { navigationRef } = await renderSignedInApp({
        values: { isSessionExpired: true },
        route: [routeName],
      });

      await pressButton('Sign in');

      expect(navigationRef.getCurrentRoute().name).toBe('SignIn');
    },
  );
});
