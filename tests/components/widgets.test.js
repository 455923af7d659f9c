import { screen } from '@testing-library/react-native';
import { buildFlowSession, buildProfile } from '../../domain/tests/recordBuilders';
import { pressButton, renderApp, runAction } from '../support/renderApp';
import { createTestServices, readStoredRecords } from '../support/testServices';

const SUGGESTION_TITLE = 'Keep help one tap away';

function renderHome(flowSession = buildFlowSession()) {
  return renderApp({ records: { profiles: [buildProfile()], flowSessions: [flowSession] } });
}

describe('the widget suggestion', () => {
  it('appears after the first completed flow', async () => {
    await renderHome();

    expect(screen.getByText(SUGGESTION_TITLE)).toBeOnTheScreen();
  });

  it('does not appear after an abandoned flow', async () => {
    await renderHome(buildFlowSession({ state: 'abandoned' }));

    expect(screen.queryByText(SUGGESTION_TITLE)).toBeNull();
  });

  it('opens the Widgets screen', async () => {
    await renderHome();

    await pressButton('Show me how');

    expect(screen.getByRole('heading', { name: 'Widgets and watch' })).toBeOnTheScreen();
  });

  it.each(['Show me how', 'No thanks'])('stays hidden after "%s" and a restart', async (label) => {
    const { services } = await renderHome();
    await pressButton(label);
    screen.unmount();

    await renderApp({ services });

    expect(screen.queryByText(SUGGESTION_TITLE)).toBeNull();
  });
});

describe('a watch session', () => {
  it('is imported at launch', async () => {
    const services = createTestServices();
    services.watchSessionQueue.deliverSession();

    await renderApp({ services });

    expect(readStoredRecords(services, 'flowSessions')).toMatchObject([{ source: 'watch' }]);
  });

  it('is imported on delivery while the app is open', async () => {
    const { services } = await renderApp();

    await runAction(() => services.watchSessionQueue.deliverSession());

    expect(readStoredRecords(services, 'flowSessions')).toMatchObject([{ source: 'watch' }]);
  });

  it('is imported on return to the foreground', async () => {
    const { services } = await renderApp();
    await runAction(() => services.appState.setStatus('background'));
    services.watchSessionQueue.deliverSession();

    await runAction(() => services.appState.setStatus('active'));

    expect(readStoredRecords(services, 'flowSessions')).toMatchObject([{ source: 'watch' }]);
  });
});

describe('a watch session that is delivered a day late', () => {
  async function renderWithLateSession(route) {
    const { services, navigationRef } = await renderHome(
      buildFlowSession({ localDate: '2027-03-20' }),
    );
    const startedAtMs = new Date('2027-03-21T18:00:00').getTime();
    await runAction(() =>
      services.watchSessionQueue.deliverSession({
        startedAtMs,
        endedAtMs: startedAtMs + 60_000,
        rating: 4,
      }),
    );
    if (route) await runAction(() => navigationRef.navigate(route));
  }

  it('counts towards the streak of the day on which it happened', async () => {
    await renderWithLateSession();

    expect(screen.getByRole('button', { name: /^Streak: 2 days/ })).toBeOnTheScreen();
  });

  it('appears in History', async () => {
    await renderWithLateSession('History');

    expect(screen.getByText('Watch session')).toBeOnTheScreen();
  });

  it('appears in Stats with its rating', async () => {
    await renderWithLateSession('Stats');

    expect(screen.getByText(/One rating: 4(\.0)? of 5/)).toBeOnTheScreen();
  });
});
