import { screen } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';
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

  it('closes an open sheet and stays on its screen', async () => {
    await renderApp({ route: ['SupportServices'] });
    await pressButton(/^Add a helpline/);

    await pressBackButton();

    expect(screen.getByRole('button', { name: 'Call 999' })).toBeOnTheScreen();
  });
});
