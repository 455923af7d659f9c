import { screen } from '@testing-library/react-native';
import { completePanicFlow } from '../support/panicFlow';
import { pressButtonTwice } from '../support/pressButtonTwice';
import { buildReminderData } from '../support/reminders';
import {
  advanceTime,
  pressButton,
  pressControl,
  renderApp,
  runAction,
  typeText,
} from '../support/renderApp';
import { setSwitch } from '../support/settings';
import { readStoredRecords } from '../support/testServices';

function renderReminders(reminders, options) {
  return renderApp({ route: ['Reminders'], ...buildReminderData(reminders), ...options });
}

async function changeSystemPermission({ appState, pushGateway }, isPermitted) {
  await runAction(() => appState.setStatus('background'));
  pushGateway.setPermitted(isPermitted);
  await runAction(() => appState.setStatus('active'));
}

describe('the reminder editor', () => {
  const route = ['ReminderEditor'];

  it('saves the chosen time, weekdays, kind and trimmed label', async () => {
    const { services } = await renderReminders([], { route });

    await pressButton(/^Change time/);
    await pressButton('Later: Hour');
    await pressButton('Set time');
    await pressControl('checkbox', 'Sunday');
    await pressControl('radio', 'Custom');
    await typeText('Note to yourself (optional)', ' Call Jo ');
    await pressButton('Save');

    expect(readStoredRecords(services, 'reminders')).toMatchObject([
      { time: '10:00', days: [1, 2, 3, 4, 5, 6], kind: 'custom', label: 'Call Jo', enabled: true },
    ]);
  });

  it('starts from the time in the route params', async () => {
    const { services } = await renderReminders([], {
      route: ['ReminderEditor', { time: '19:45' }],
    });

    await pressButton('Save');

    expect(readStoredRecords(services, 'reminders')).toMatchObject([
      { time: '19:45', kind: 'custom' },
    ]);
  });

  it('saves one reminder on a double tap', async () => {
    const { services } = await renderReminders([], { route });

    await pressButtonTwice('Save');

    expect(readStoredRecords(services, 'reminders')).toHaveLength(1);
  });

  it('returns to the list with the change after a save', async () => {
    await renderReminders([{ days: [1] }]);

    await pressButton(/^Edit Daily Signal/);
    await pressControl('checkbox', 'Friday');
    await pressButton('Save');
    await advanceTime(1000);

    expect(screen.getByText('Daily Signal · Mon, Fri')).toBeOnTheScreen();
  });

  it('refuses a reminder with no weekday', async () => {
    await renderReminders([{ days: [1] }]);

    await pressButton(/^Edit Daily Signal/);
    await pressControl('checkbox', 'Monday');
    await pressButton('Save');

    expect(screen.getByText('Choose at least one.')).toBeOnTheScreen();
  });

  it('refuses a label of 81 characters', async () => {
    await renderReminders([], { route });

    await pressControl('radio', 'Custom');
    await typeText('Note to yourself (optional)', 'a'.repeat(81));
    await pressButton('Save');

    expect(screen.getByText('Keep this to 80 characters or fewer.')).toBeOnTheScreen();
  });

  it('refuses a ninth reminder', async () => {
    await renderReminders(Array(8).fill({ time: '09:00' }), { route });

    expect(screen.getByText(/^You can have up to 8 reminders/)).toBeOnTheScreen();
  });

  it('asks before it discards a change', async () => {
    await renderReminders([], { route });

    await pressControl('radio', 'Focus');
    await pressButton('Back');

    expect(screen.getByRole('button', { name: 'Discard' })).toBeOnTheScreen();
  });

  it('does not block the Next menu of a Panic Flow that opened over an unsaved change', async () => {
    const { navigationRef } = await renderReminders([], { route });
    await pressControl('radio', 'Focus');
    await pressButton('Start Panic Flow');
    await completePanicFlow();

    await pressButton(/^Talk it through/);

    expect(navigationRef.getCurrentRoute().name).toBe('AiChat');
  });

  it('cancels the notifications of a deleted reminder', async () => {
    const { services } = await renderReminders([{ time: '09:00' }]);

    await pressButton(/^Edit Daily Signal/);
    await pressButton('Delete reminder');

    expect(services.pushGateway.listScheduled()).toEqual([]);
  });
});

describe('the reminder list', () => {
  it('shows the next occurrence', async () => {
    await renderReminders([{ time: '09:00' }]);

    expect(screen.getByText(/^Tomorrow, 9:00/)).toBeOnTheScreen();
  });

  it('cancels the notifications of a reminder that is switched off', async () => {
    const { services } = await renderReminders([{ time: '09:00' }]);

    await setSwitch(/^Daily Signal/, false);

    expect(services.pushGateway.listScheduled()).toEqual([]);
  });

  it('shows a reminder within quiet hours as muted', async () => {
    await renderReminders([{ time: '23:00' }]);

    await setSwitch('Mute during quiet hours', true);

    expect(screen.getByText('Muted by quiet hours')).toBeOnTheScreen();
  });

  it('says that an equal start and end mutes nothing', async () => {
    await renderApp({
      route: ['Reminders'],
      ...buildReminderData([], { quietStart: '22:00', quietEnd: '22:00' }),
    });

    expect(screen.getByText(/nothing is muted/)).toBeOnTheScreen();
  });

  it('schedules on retry after a gateway error', async () => {
    const { services } = await renderReminders([{ enabled: false }]);
    services.pushGateway.setSchedulingError(true);
    await setSwitch(/^Daily Signal/, true);

    services.pushGateway.setSchedulingError(false);
    await pressButton('Try again');

    expect(services.pushGateway.listScheduled()).toHaveLength(48);
  });
});

describe('notification permission', () => {
  it('is not requested when the screen opens', async () => {
    const { services } = await renderReminders([{ enabled: false }], { deviceValues: {} });

    expect(services.pushGateway.calls).toEqual([]);
  });

  it('is requested when the first reminder is switched on', async () => {
    const { services } = await renderReminders([{ enabled: false }], { deviceValues: {} });

    await setSwitch(/^Daily Signal/, true);

    expect(services.pushGateway.calls[0]).toEqual(['registerDevice', { channelName: 'Reminders' }]);
  });

  it('is offered for reminders that arrived by sync', async () => {
    const { services } = await renderReminders([{ enabled: true }], { deviceValues: {} });

    await pressButton('Allow notifications');

    expect(services.pushGateway.listScheduled()).toHaveLength(48);
  });

  it('shows reminders as off while denied', async () => {
    const { services } = await renderReminders([{ enabled: true }]);

    await changeSystemPermission(services, false);

    expect(screen.getByRole('switch', { name: /^Daily Signal/ })).not.toBeChecked();
  });

  it('links to the system settings while denied', async () => {
    const { services } = await renderReminders([{ enabled: true }]);
    await changeSystemPermission(services, false);

    await pressButton('Open settings');

    expect(services.links.openedUrls).toEqual(['app-settings:']);
  });

  it('restores the schedule once granted in the system settings', async () => {
    const { services } = await renderReminders([{ enabled: true }]);
    await changeSystemPermission(services, false);

    await changeSystemPermission(services, true);

    expect(services.pushGateway.listScheduled()).toHaveLength(48);
  });
});
