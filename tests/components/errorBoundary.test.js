import { screen } from '@testing-library/react-native';
import { pressButton, renderApp } from '../support/renderApp';

const failingLocaleService = {
  getLocale() {
    throw new Error('getLocale failed');
  },
};

it('opens Panic Flow from a screen that threw while rendering', async () => {
  // React reports a caught render error to the console.
  jest.spyOn(console, 'error').mockImplementation(() => {});
  await renderApp({ route: ['Country'], services: { locale: failingLocaleService } });
  expect(screen.getByText('This screen hit a problem')).toBeOnTheScreen();

  await pressButton('Start Panic Flow now');

  expect(screen.getByRole('heading', { name: 'Breathe in' })).toBeOnTheScreen();
});
