import { screen } from '@testing-library/react-native';
import { createFakeStorage } from '../../dev/fakes/storage';
import { buildStorageItems } from '../../dev/storageItems';
import { buildFlowSession, buildProfile } from '../../domain/tests/recordBuilders';
import { pressButton, pressControl, renderApp } from '../support/renderApp';

function createStorageWithStalledHistory() {
  const records = { profiles: [buildProfile()], flowSessions: [buildFlowSession()] };
  const storage = createFakeStorage(buildStorageItems({ records }));
  const getItem = (key) =>
    key.includes('/flowSessions/') ? new Promise(() => {}) : storage.getItem(key);
  return { ...storage, getItem };
}

describe('while the history is still loading', () => {
  it('opens Panic Flow from Home', async () => {
    await renderApp({ services: { storage: createStorageWithStalledHistory() } });

    await pressButton('Start Panic Flow');

    expect(screen.getByRole('heading', { name: 'Breathe in' })).toBeOnTheScreen();
  });

  it('opens Panic Flow from a screen that waits for it', async () => {
    await renderApp({ services: { storage: createStorageWithStalledHistory() }, route: ['Stats'] });

    await pressButton('Open Panic Flow');

    expect(screen.getByRole('heading', { name: 'Breathe in' })).toBeOnTheScreen();
  });

  it('does not ask for a Daily Signal that the history may already hold', async () => {
    await renderApp({ services: { storage: createStorageWithStalledHistory() } });

    expect(screen.queryByText('Daily Signal')).not.toBeOnTheScreen();
  });

  it('shows a loading state in place of the Journey', async () => {
    await renderApp({ services: { storage: createStorageWithStalledHistory() } });

    await pressControl('tab', 'Journey');

    expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
    expect(screen.queryByRole('heading', { name: 'Journey' })).not.toBeOnTheScreen();
  });
});
