import { screen } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';
import { runAction } from '../support/renderApp';
import { renderOnboardingStep } from '../support/settings';

it('returns to the previous onboarding step on the back button', async () => {
  await renderOnboardingStep('warningSigns');

  await runAction(() => DeviceEventEmitter.emit('hardwareBackPress'));

  expect(screen.getByRole('heading', { name: 'What tends to set it off?' })).toBeOnTheScreen();
});
