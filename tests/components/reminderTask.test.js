import { screen } from '@testing-library/react-native';
import { createFakePushGateway } from '../../dev/fakes/pushGateway';
import { buildReminder } from '../../domain/tests/reminderBuilder';
import { createClock } from '../../services/clock';
import { completePanicFlow } from '../support/panicFlow';
import { buildReminderData } from '../support/reminders';
import { renderApp, runAction } from '../support/renderApp';

function pressFirstNotification({ pushGateway }) {
  return runAction(() => pushGateway.emitPress(pushGateway.listScheduled()[0].data));
}

describe('a press on a notification', () => {
  it.each([
    ['checkin', 'DailySignal'],
    ['focus', 'Home'],
    ['custom', 'ReminderNote'],
  ])('of kind %s opens %s', async (kind, routeName) => {
    const { services, navigationRef } = await renderApp({
      route: ['Reminders'],
      ...buildReminderData([{ kind }]),
    });

    await pressFirstNotification(services);

    expect(navigationRef.getCurrentRoute().name).toBe(routeName);
  });

  it('shows the label of a custom reminder', async () => {
    const { services } = await renderApp(buildReminderData([{ kind: 'custom', label: 'Call Jo' }]));

    await pressFirstNotification(services);

    expect(screen.getByRole('heading', { name: 'Call Jo' })).toBeOnTheScreen();
  });

  it('opens its screen from a cold start', async () => {
    const pushGateway = createFakePushGateway({ clock: createClock() });
    pushGateway.emitPress({ kind: 'checkin' });

    const { navigationRef } = await renderApp({
      ...buildReminderData([]),
      services: { pushGateway },
    });

    expect(navigationRef.getCurrentRoute().name).toBe('DailySignal');
  });

  it('does not cover a Panic Flow in progress', async () => {
    const { services, navigationRef } = await renderApp({
      route: ['PanicFlow'],
      ...buildReminderData([{ kind: 'custom' }]),
    });

    await pressFirstNotification(services);

    expect(navigationRef.getCurrentRoute().name).toBe('PanicFlow');
  });

  it('replaces a Next menu that was left open', async () => {
    const { services, navigationRef } = await renderApp({
      route: ['PanicFlow'],
      ...buildReminderData([{ kind: 'checkin' }]),
    });
    await completePanicFlow();

    await pressFirstNotification(services);

    expect(navigationRef.getRootState().routes).toMatchObject([
      { name: 'Tabs' },
      { name: 'DailySignal' },
    ]);
  });

  it('opens its screen for a guest who added a reminder before onboarding', async () => {
    const { services, navigationRef } = await renderApp({
      records: { reminders: [buildReminder({ kind: 'checkin' })] },
      deviceValues: { hasRequestedNotifications: true },
    });

    await pressFirstNotification(services);

    expect(navigationRef.getCurrentRoute().name).toBe('DailySignal');
  });

  it('does not bypass onboarding', async () => {
    const { services, navigationRef } = await renderApp();

    await runAction(() => services.pushGateway.emitPress({ kind: 'focus' }));

    expect(navigationRef.getCurrentRoute().name).toBe('Welcome');
  });
});

describe('the schedule', () => {
  it('is refilled on return to the foreground', async () => {
    const { services } = await renderApp(buildReminderData([{ time: '09:00' }]));
    await runAction(() => services.appState.setStatus('background'));
    jest.setSystemTime(new Date('2027-04-22T12:00:00'));

    await runAction(() => services.appState.setStatus('active'));

    expect(services.pushGateway.listScheduled()).toHaveLength(48);
  });

  it('drops the notifications of an account that is no longer active', async () => {
    const { services } = await renderApp({
      accountId: '5a0c8f1e-2b7d-4c39-9e64-1f3a7b8d2c50',
      ...buildReminderData([{ time: '09:00' }]),
    });
    screen.unmount();

    await renderApp({ services: { pushGateway: services.pushGateway } });

    expect(services.pushGateway.calls.filter(([name]) => name === 'cancel')).toHaveLength(48);
  });
});
