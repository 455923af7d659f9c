import { createNavigationContainerRef } from '@react-navigation/native';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { App } from '../../App';
import { createTestServices } from './testServices';

// Local noon on Monday 22 March 2027, in any time zone.
const DEFAULT_NOW = '2027-03-22T12:00:00';

export async function advanceTime(durationMs) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Runs `action`, then the promises and effects that it started. */
export async function runAction(action) {
  await act(async () => {
    action();
  });
  await advanceTime(0);
}

export async function pressControl(role, name) {
  const control = screen.getByRole(role, { name });
  await runAction(() => fireEvent.press(control));
}

export function pressButton(name) {
  return pressControl('button', name);
}

export async function typeText(label, text) {
  const field = screen.getByLabelText(label);
  await runAction(() => fireEvent.changeText(field, text));
}

/**
 * Renders the whole app on fake timers that start at `now`, then opens the optional `route`, which
 * is `[name, params]`. The other options go to `createTestServices`.
 */
export async function renderApp({ now = DEFAULT_NOW, route, ...options } = {}) {
  jest.useFakeTimers({ now: new Date(now) });
  const services = createTestServices(options);
  const navigationRef = createNavigationContainerRef();
  render(<App services={services} navigationRef={navigationRef} />);
  // The first pass launches the stores, and the second loads the history.
  await advanceTime(0);
  await advanceTime(0);
  if (route) await runAction(() => navigationRef.navigate(...route));
  return { services, navigationRef };
}
