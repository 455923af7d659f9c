import { addDays, getInstant, getLocalDate, getLocalTime } from './localDate.js';

/** Android holds at most 50 notification triggers, and iOS 64. */
const MAX_OCCURRENCE_COUNT = 48;
/** With this many daily reminders, MAX_OCCURRENCE_COUNT still covers six days. */
export const MAX_REMINDER_COUNT = 8;
/** The values of `Reminder.days`. 0 is Sunday. */
export const WEEKDAY_PRESETS = {
  everyDay: [0, 1, 2, 3, 4, 5, 6],
  weekdays: [1, 2, 3, 4, 5],
  weekends: [0, 6],
};

const SCHEDULED_DAY_COUNT = 56;

/** The range includes `quietStart`, excludes `quietEnd`, and may cross midnight. */
export function isWithinQuietHours({ time, quietStart, quietEnd }) {
  if (!quietStart || !quietEnd) return false;
  if (quietStart <= quietEnd) return time >= quietStart && time < quietEnd;
  return time >= quietStart || time < quietEnd;
}

/** Returns the key of WEEKDAY_PRESETS that holds exactly `days`, or null. */
export function findWeekdayPreset(days) {
  const sortedDays = [...days].sort().join();
  return (
    Object.keys(WEEKDAY_PRESETS).find((name) => WEEKDAY_PRESETS[name].join() === sortedDays) ?? null
  );
}

function isAlreadyDone(reminder, dailySignal) {
  if (!dailySignal) return false;
  return reminder.kind === 'checkin' || (reminder.kind === 'focus' && dailySignal.isFocusDone);
}

function listOccurrencesOnDate({ reminders, date, dailySignal }) {
  const weekday = new Date(date).getUTCDay();
  return reminders
    .filter((reminder) => reminder.enabled && reminder.days.includes(weekday))
    .filter((reminder) => !isAlreadyDone(reminder, dailySignal))
    .map(({ id, kind, time }) => ({ reminderId: id, kind, notifyAt: getInstant({ date, time }) }))
    .sort((first, second) => Date.parse(first.notifyAt) - Date.parse(second.notifyAt));
}

/**
 * Returns the next `{ reminderId, kind, notifyAt }` occurrences after `now`, earliest first. Each
 * instant is computed from its own local date, so a clock change does not shift the time of day.
 */
export function listOccurrences({ reminders, dailySignals, quietStart, quietEnd, now }) {
  const today = getLocalDate(now);
  // A check-in can be dated after today following westward travel.
  const currentSignals = dailySignals.filter((signal) => signal.date >= today);
  const isDeliverable = ({ notifyAt }) =>
    Date.parse(notifyAt) > Date.parse(now) &&
    !isWithinQuietHours({ time: getLocalTime(notifyAt), quietStart, quietEnd });

  const occurrences = [];
  for (let dayIndex = 0; dayIndex < SCHEDULED_DAY_COUNT; dayIndex += 1) {
    const date = addDays(today, dayIndex);
    const dailySignal = currentSignals.find((signal) => signal.date === date);
    occurrences.push(
      ...listOccurrencesOnDate({ reminders, date, dailySignal }).filter(isDeliverable),
    );
    if (occurrences.length >= MAX_OCCURRENCE_COUNT) break;
  }
  return occurrences.slice(0, MAX_OCCURRENCE_COUNT);
}
