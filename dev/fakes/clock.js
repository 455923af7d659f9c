import { addMilliseconds } from '@leeward/domain/localDate';

export function createFakeClock(initialInstant) {
  let now = initialInstant;
  return {
    getNow: () => now,
    setNow(instant) {
      now = instant;
    },
    advanceTime(durationMs) {
      now = addMilliseconds(now, durationMs);
    },
  };
}
