import { DAY_MS } from '@leeward/domain/localDate';
import { createFakeClock } from '../../dev/fakes/clock';
import { buildDailySignal } from '../../domain/tests/recordBuilders';
import { buildReminderData } from '../support/reminders';
import { createTestServices, launchStores } from '../support/testServices';

const parseLocalInstant = (localDateTime) => new Date(localDateTime).toISOString();

async function launchWithReminders(reminders) {
  const clock = createFakeClock(parseLocalInstant('2027-03-22T08:00'));
  const services = createTestServices({ ...buildReminderData(reminders), services: { clock } });
  const { recordStore, reminderStore } = await launchStores(services);
  return { ...services, recordStore, updateSchedule: reminderStore.getState().updateSchedule };
}

describe('updateSchedule', () => {
  it('schedules each occurrence once when calls overlap', async () => {
    const { pushGateway, updateSchedule } = await launchWithReminders([{ time: '09:00' }]);

    await Promise.all([updateSchedule(), updateSchedule()]);

    expect(pushGateway.calls).toHaveLength(48);
  });

  it('shows a reminder only at its new time after an edit', async () => {
    const { clock, pushGateway, recordStore, updateSchedule } = await launchWithReminders([
      { time: '09:00' },
    ]);
    const { records, saveRecord } = recordStore.getState();
    await updateSchedule();

    saveRecord('reminders', { ...records.reminders[0], time: '10:00' });
    await updateSchedule();
    clock.advanceTime(DAY_MS);

    expect(pushGateway.listShown()).toMatchObject([
      { notifyAt: parseLocalInstant('2027-03-22T10:00') },
    ]);
  });

  it("cancels that day's check-in reminder after a check-in", async () => {
    const { pushGateway, recordStore, updateSchedule } = await launchWithReminders([
      { time: '09:00' },
    ]);
    await updateSchedule();

    recordStore.getState().saveRecord('dailySignals', buildDailySignal({ date: '2027-03-22' }));
    await updateSchedule();

    expect(pushGateway.listScheduled()[0].notifyAt).toBe(parseLocalInstant('2027-03-23T09:00'));
  });

  it.each([
    ['checkin', 'How’s today going?', 'Take half a minute to check in.'],
    ['focus', 'One small thing', 'Take a look at today’s focus.'],
    ['custom', 'A moment for you', 'Here’s the reminder you asked for.'],
  ])(
    'gives a %s notification text that names no behaviour or symptom',
    async (kind, title, body) => {
      const { pushGateway, updateSchedule } = await launchWithReminders([{ kind }]);

      await updateSchedule();

      expect(pushGateway.listScheduled()[0]).toMatchObject({ title, body });
    },
  );

  it('passes no part of a custom label to the gateway', async () => {
    const { pushGateway, updateSchedule } = await launchWithReminders([
      { kind: 'custom', label: 'No vaping' },
    ]);

    await updateSchedule();

    expect(JSON.stringify(pushGateway.listScheduled()[0])).not.toMatch(/vaping/);
  });
});
