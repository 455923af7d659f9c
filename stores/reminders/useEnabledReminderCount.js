import { useStore } from 'zustand';
import { useStores } from '../../contexts/StoresContext';
import { useRecords } from '../recordHooks';

/** Returns the number of reminders that are on, which is 0 without notification permission. */
export function useEnabledReminderCount() {
  const reminders = useRecords('reminders');
  const isPermitted = useStore(
    useStores().reminderStore,
    (state) => state.permission === 'granted',
  );
  return isPermitted ? reminders.filter((reminder) => reminder.enabled).length : 0;
}
