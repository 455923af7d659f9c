import { mockGetLinkingUrl } from '../support/nativeModules';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { render, screen } from '@testing-library/react-native';
import { AppRegistry, AppState, Platform } from 'react-native';
import { completePanicFlow } from '../support/panicFlow';
import { advanceTime, pressButton } from '../support/renderApp';
import { readStoredRecords } from '../support/testServices';

const WIDGET_URL = 'leeward://panic-flow?source=widget';

const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
const logError = jest.spyOn(console, 'error');

async function launchApp({ url = null } = {}) {
  mockGetLinkingUrl.mockReturnValue(url);
  require('../../index');
  const [, getRootComponent] = registerComponent.mock.lastCall;
  const RootComponent = getRootComponent();
  render(<RootComponent />);
  await advanceTime(0);
  await advanceTime(0);
}

async function readFlowSessions() {
  const items = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  return readStoredRecords({ storage: { items } }, 'flowSessions');
}

beforeEach(async () => {
  jest.useFakeTimers();
  logError.mockClear();
  AppState.currentState = 'active';
  await AsyncStorage.clear();
});

describe(`index.js with the real adapters on ${Platform.OS}`, () => {
  it('starts the first screen and the background tasks without an error', async () => {
    await launchApp();

    expect(screen.getByRole('button', { name: 'Set up my support' })).toBeOnTheScreen();
    expect(logError).not.toHaveBeenCalled();
  });

  it('starts Panic Flow from the first screen', async () => {
    await launchApp();

    await pressButton('Start Panic Flow now');

    expect(screen.getByRole('heading', { name: 'Breathe in' })).toBeOnTheScreen();
  });

  it('stores a flow that the widget started', async () => {
    await launchApp({ url: WIDGET_URL });

    await completePanicFlow();

    expect(await readFlowSessions()).toMatchObject([{ source: 'widget', state: 'completed' }]);
  });
});
