export function createReminderStore() {
  return null;
}
