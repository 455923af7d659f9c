import { screen } from '@testing-library/react-native';
import { createFakeStorage } from '../../dev/fakes/storage';
import { buildStorageItems } from '../../dev/storageItems';
import { buildFlowSession, buildProfile } from '../../domain/tests/recordBuilders';
import { pressButton, renderApp } from '../support/renderApp';

function createStorageWithStalledHistory() {
  const records = { profiles: [buildProfile()], flowSessions: [buildFlowSession()] };
  const storage = createFakeStorage(buildStorageItems({ records }));
  const getItem = (key) =>
    key.includes('/flowSessions/') ? new Promise(() => {}) : storage.getItem(key);
  return { ...storage, getItem };
}

it('opens Panic Flow while the history is still loading', async () => {
  await renderApp({ services: { storage: createStorageWithStalledHistory() } });

  await pressButton('Open Panic Flow');

  expect(screen.getByRole('heading', { name: 'Breathe in' })).toBeOnTheScreen();
});
