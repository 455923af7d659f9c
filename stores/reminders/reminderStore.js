import { listOccurrences } from '@leeward/domain/reminders';
import { createStore } from 'zustand';
import { i18n } from '../../content/i18n';
import { selectPreferences } from '../recordStore';
import { enqueueScheduleUpdate } from './notificationScheduler';

/** Keeps the phone's scheduled notifications in step with the reminders of one account. */
export function createReminderStore({ services: { clock, pushGateway }, device, recordStore }) {
  async function readPermission() {
    // Android reports "denied" before the first request too, so the request is recorded here.
    if (!device.valueStore.getState().values.hasRequestedNotifications) return 'undetermined';
    return (await pushGateway.isPermitted()) ? 'granted' : 'denied';
  }

  return createStore((set, get) => {
    async function loadOccurrences() {
      const permission = await readPermission();
      set({ permission });
      if (permission !== 'granted') return [];

      const { reminders, dailySignals } = recordStore.getState().records;
      const { quietStart, quietEnd } = selectPreferences(recordStore.getState());
      return listOccurrences({
        reminders,
        dailySignals,
        quietStart,
        quietEnd,
        now: clock.getNow(),
      });
    }

    return {
      /** "undetermined", "granted" or "denied", or null until the first `updateSchedule`. */
      permission: null,
      hasSchedulingError: false,

      async updateSchedule() {
        const isUpdated = await enqueueScheduleUpdate(pushGateway, loadOccurrences);
        set({ hasSchedulingError: !isUpdated });
      },

      /** Shows the system prompt unless permission is granted. Resolves to whether it now is. */
      async requestPermission() {
        if (get().permission === 'granted') return true;
        try {
          await pushGateway.registerDevice({ channelName: i18n.t('reminders:title') });
        } catch {
          set({ hasSchedulingError: true });
          return false;
        }
        device.valueStore.getState().setValue('hasRequestedNotifications', true);
        await get().updateSchedule();
        return get().permission === 'granted';
      },
    };
  });
}
