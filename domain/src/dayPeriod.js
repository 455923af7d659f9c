/** Returns "night", "morning", "afternoon" or "evening" for an `HH:mm` time. */
export function getDayPeriod(time) {
  if (time < '05:00') return 'night';
  if (time < '12:00') return 'morning';
  if (time < '18:00') return 'afternoon';
  return 'evening';
}
