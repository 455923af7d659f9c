import { buildPreferences, buildProfile } from '../../domain/tests/recordBuilders.js';
import { buildReminder } from '../../domain/tests/reminderBuilder.js';

/** Returns the stored data of a user who has been asked for notification permission. */
export function buildReminderData(reminders, preferences) {
  return {
    records: {
      profiles: [buildProfile()],
      preferences: [buildPreferences(preferences)],
      reminders: reminders.map(buildReminder),
    },
    deviceValues: { hasRequestedNotifications: true },
  };
}
