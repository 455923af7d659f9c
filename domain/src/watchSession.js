import { z } from 'zod';
import { addMilliseconds, MINUTE_MS } from './localDate.js';
import { ratingSchema, utcOffsetMinutesSchema } from './records/fields.js';

const EXERCISE_FIELDS = {
  breathing: { steps: ['breathe'], exerciseId: null },
  grounding: { steps: ['reset'], exerciseId: 'five_senses' },
};

// The upper bound keeps the year of an ISO 8601 instant at four digits.
const timestampMsSchema = z.int().min(0).max(Date.UTC(9999, 0));

const watchSessionSchema = z.object({
  // Foundation formats a UUID in upper case, and PostgreSQL returns it in lower case.
  id: z.uuid().toLowerCase(),
  exercise: z.enum(Object.keys(EXERCISE_FIELDS)),
  startedAtMs: timestampMsSchema,
  endedAtMs: timestampMsSchema,
  utcOffsetMinutes: utcOffsetMinutesSchema,
  isCompleted: z.boolean(),
  rating: ratingSchema.nullable().default(null),
});

/** Returns the session in the JSON text that a watch sent, or null if `payload` is not one. */
export function parseWatchSession(payload) {
  try {
    return watchSessionSchema.parse(JSON.parse(payload));
  } catch {
    return null;
  }
}

/** Returns `{ flowSession, watchFeedback }`, dated by the watch's UTC offset at the start. */
export function buildWatchRecords({ watchSession, deviceId }) {
  const { id, exercise, startedAtMs, endedAtMs, utcOffsetMinutes, isCompleted, rating } =
    watchSession;
  const startedAt = new Date(startedAtMs).toISOString();
  return {
    flowSession: {
      id,
      deviceId,
      source: 'watch',
      startedAt,
      utcOffsetMinutes,
      localDate: addMilliseconds(startedAt, utcOffsetMinutes * MINUTE_MS).slice(0, 10),
      // The watch's clock can be set back during a session.
      endedAt: new Date(Math.max(startedAtMs, endedAtMs)).toISOString(),
      state: isCompleted ? 'completed' : 'abandoned',
      ...EXERCISE_FIELDS[exercise],
      intensityStart: null,
      intensityEnd: null,
      outcome: null,
      triggers: [],
      note: null,
    },
    watchFeedback: { id, sessionId: id, rating },
  };
}
