import { randomUUID } from 'node:crypto';

export function buildReminder(overrides) {
  return {
    id: randomUUID(),
    time: '09:00',
    days: [0, 1, 2, 3, 4, 5, 6],
    kind: 'checkin',
    label: null,
    enabled: true,
    ...overrides,
  };
}
