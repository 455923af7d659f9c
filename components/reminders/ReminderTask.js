export function ReminderTask() {
  return null;
}
