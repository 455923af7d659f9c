import { screen } from '@testing-library/react-native';
import { buildProfile } from '../../domain/tests/recordBuilders';
import { pressButton, renderApp, runAction } from '../support/renderApp';
import { restartApp, setSwitch } from '../support/settings';

const privacyRoute = ['PrivacySettings'];
const isLockScreenShown = () => screen.queryByText('Leeward is locked') !== null;

function renderLockedApp(route) {
  return renderApp({
    route,
    records: { profiles: [buildProfile()] },
    deviceValues: { isAppLockEnabled: true },
  });
}

async function renderUnlockedApp() {
  const { services } = await renderLockedApp(privacyRoute);
  await pressButton('Unlock');
  return services;
}

/** Reports the app state `status`, then moves the clock by `durationMs`. */
async function setAppStatus({ appState }, status, durationMs = 0) {
  await runAction(() => appState.setStatus(status));
  jest.setSystemTime(Date.now() + durationMs);
}

describe('the lock screen', () => {
  it('hides the tabs at launch', async () => {
    await renderLockedApp();

    expect(screen.queryByRole('tab', { name: 'Profile' })).toBeNull();
  });

  it.each([
    ['Start Panic Flow', 'Breathe in'],
    ['Support services', 'Call 999'],
  ])('opens "%s" without authentication', async (buttonName, expectedText) => {
    await renderLockedApp();

    await pressButton(buttonName);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it.each([
    ['authenticated', false],
    ['not_enrolled', false],
    ['cancelled', true],
    ['failed', true],
  ])('after the result "%s" has the visibility %s', async (result, expected) => {
    const { services } = await renderLockedApp();
    services.appLock.setResult(result);

    await pressButton('Unlock');

    expect(isLockScreenShown()).toBe(expected);
  });

  it('turns the lock off when the passcode was removed', async () => {
    const { services } = await renderLockedApp(privacyRoute);
    services.appLock.setResult('not_enrolled');

    await pressButton('Unlock');

    expect(screen.getByRole('switch', { name: 'App lock' })).not.toBeChecked();
  });
});

describe('leaving the app', () => {
  it.each([
    ['locks after 30 s in the background', 'background', 30_000, true],
    ['stays unlocked after a short Android dialog', 'background', 29_000, false],
    ['stays unlocked after a long iOS dialog', 'inactive', 120_000, false],
    ['locks when the clock was set back', 'background', -60_000, true],
  ])('%s', async (_, status, durationMs, expected) => {
    const services = await renderUnlockedApp();

    await setAppStatus(services, status, durationMs);
    await setAppStatus(services, 'active');

    expect(isLockScreenShown()).toBe(expected);
  });

  it('stays unlocked after a slow passcode entry that backgrounded the app', async () => {
    const { services } = await renderLockedApp();
    let resolvePrompt;
    services.appLock.setResult(new Promise((resolve) => (resolvePrompt = resolve)));
    await pressButton('Unlock');

    await setAppStatus(services, 'background', 60_000);
    await runAction(() => resolvePrompt('authenticated'));
    await setAppStatus(services, 'active');

    expect(isLockScreenShown()).toBe(false);
  });

  it('covers the screen in the app switcher', async () => {
    const services = await renderUnlockedApp();

    await setAppStatus(services, 'inactive');

    expect(screen.getByText('Hidden while you’re away')).toBeOnTheScreen();
  });

  it('does not lock when the app lock is off', async () => {
    const { services } = await renderApp({ route: privacyRoute });

    await setAppStatus(services, 'background', 60_000);
    await setAppStatus(services, 'active');

    expect(isLockScreenShown()).toBe(false);
  });
});

describe('the app lock switch', () => {
  it('locks the next launch', async () => {
    const { services } = await renderApp({ route: privacyRoute });

    await setSwitch('App lock', true);
    await restartApp(services, privacyRoute);

    expect(isLockScreenShown()).toBe(true);
  });

  it('secures the window at once', async () => {
    const { services } = await renderApp({ route: privacyRoute });

    await setSwitch('App lock', true);

    expect(services.appLock.isWindowSecure()).toBe(true);
  });

  it('asks for a passcode on a phone without one', async () => {
    const { services } = await renderApp({ route: privacyRoute });
    services.appLock.setResult('not_enrolled');

    await setSwitch('App lock', true);

    expect(screen.getByText(/^Set a passcode/)).toBeOnTheScreen();
  });

  it.each([
    ['authenticated', false],
    ['cancelled', true],
  ])('when switched off with the result "%s" has the value %s', async (result, checked) => {
    const services = await renderUnlockedApp();
    services.appLock.setResult(result);

    await setSwitch('App lock', false);

    expect(screen.getByRole('switch', { name: 'App lock', checked })).toBeOnTheScreen();
  });
});
