import { fireEvent, screen } from '@testing-library/react-native';
import { advanceTime, renderApp, runAction } from './renderApp';

export async function setSwitch(name, isOn) {
  const control = screen.getByRole('switch', { name });
  await runAction(() => fireEvent(control, 'valueChange', isOn));
}

/** Opens onboarding at a step, and waits until its opening transition has ended. */
export async function renderOnboardingStep(onboardingStepId, options) {
  const app = await renderApp({ route: ['Onboarding'], values: { onboardingStepId }, ...options });
  await advanceTime(1000);
  return app;
}

/** Unmounts the app and launches it again on the storage of `services`. */
export function restartApp({ storage }, route) {
  screen.unmount();
  return renderApp({ route, services: { storage } });
}
