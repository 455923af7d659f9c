import { fireEvent, screen } from '@testing-library/react-native';
import { renderApp, runAction } from './renderApp';

export async function setSwitch(name, isOn) {
  const control = screen.getByRole('switch', { name });
  await runAction(() => fireEvent(control, 'valueChange', isOn));
}

export function renderOnboardingStep(onboardingStepId, options) {
  return renderApp({ route: ['Onboarding'], values: { onboardingStepId }, ...options });
}

/** Unmounts the app and launches it again on the storage of `services`. */
export function restartApp({ storage }, route) {
  screen.unmount();
  return renderApp({ route, services: { storage } });
}
