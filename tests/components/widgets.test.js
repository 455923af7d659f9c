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
