import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { pressControl, renderApp } from '../support/renderApp';

const EXPECTED_STEPS = {
  ios: [
    ['Home screen', /Search for Leeward and tap Add Widget/],
    ['Lock screen', /hold your Lock Screen/],
    ['Watch', /Apple Watch/],
  ],
  android: [
    ['Home screen', /Tap Widgets and find Leeward/],
    ['Quick Settings', /edit your tiles/],
    ['Watch', /Wear OS/],
  ],
};

describe(`the Widgets screen on ${Platform.OS}`, () => {
  it.each(EXPECTED_STEPS[Platform.OS])('shows the steps for %s', async (surface, expectedStep) => {
    await renderApp({ route: ['Widgets'] });

    await pressControl('radio', surface);

    expect(screen.getByText(expectedStep)).toBeOnTheScreen();
  });
});
