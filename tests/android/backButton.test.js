import { screen } from '@testing-library/react-native';
import { BackHandler, DeviceEventEmitter } from 'react-native';
import { createFakeLinkService } from '../../dev/fakes/links';
import { buildProfile } from '../../domain/tests/recordBuilders';
import { advanceToTriggerStep, renderPanicFlow } from '../support/panicFlow';
import { pressButton, renderApp, runAction } from '../support/renderApp';
import { readStoredRecords } from '../support/testServices';

function pressBackButton() {
  return runAction(() => DeviceEventEmitter.emit('hardwareBackPress'));
}

describe('the Android back button', () => {
  it('saves an open Panic Flow as abandoned', async () => {
    const { services } = await renderPanicFlow();

    await pressBackButton();

    expect(readStoredRecords(services, 'flowSessions')).toMatchObject([{ state: 'abandoned' }]);
  });

  it('returns from an exercise to the list of exercises', async () => {
    await renderPanicFlow();
    await advanceToTriggerStep();
    await pressButton('Skip');
    await pressButton(/^Cool water/);

    await pressBackButton();

    expect(screen.getByRole('heading', { name: 'Reset your body' })).toBeOnTheScreen();
  });

  it('still returns to the list of exercises after a visit to Support Services', async () => {
    await renderPanicFlow();
    await advanceToTriggerStep();
    await pressButton('Skip');
    await pressButton(/^Cool water/);
    await pressButton('Support services');
    await pressBackButton();

    await pressBackButton();

    expect(screen.getByRole('heading', { name: 'Reset your body' })).toBeOnTheScreen();
  });

  it.each(['leeward://panic-flow?source=widget', 'leeward://join/ABCD2345'])(
    'leads to Home after a cold start from %s',
    async (initialUrl) => {
      const { navigationRef } = await renderApp({
        records: { profiles: [buildProfile()] },
        services: { links: createFakeLinkService({ initialUrl }) },
      });

      await pressBackButton();

      expect(navigationRef.getCurrentRoute().name).toBe('Home');
    },
  );

  it('leaves the app from Home', async () => {
    const exitApp = jest.spyOn(BackHandler, 'exitApp').mockImplementation();
    await renderApp({ records: { profiles: [buildProfile()] } });

    await pressBackButton();

    expect(exitApp).toHaveBeenCalledTimes(1);
  });

  it('closes an open sheet and stays on its screen', async () => {
    await renderApp({ route: ['SupportServices'] });
    await pressButton(/^Add a helpline/);

    await pressBackButton();

    expect(screen.getByRole('button', { name: 'Call 999' })).toBeOnTheScreen();
  });
});
