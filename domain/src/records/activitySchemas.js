import { z } from 'zod';
import { FLOW_OUTCOMES, FLOW_SOURCES, FLOW_STEPS, RESET_EXERCISE_IDS } from '../options.js';
import {
  dateSchema,
  identifierSchema,
  instantSchema,
  intensitySchema,
  labelListSchema,
  noteSchema,
  ratingSchema,
  utcOffsetMinutesSchema,
} from './fields.js';

export const flowSessionSchema = z.object({
  id: z.uuid(),
  deviceId: z.uuid(),
  startedAt: instantSchema,
  utcOffsetMinutes: utcOffsetMinutesSchema,
  localDate: dateSchema,
  endedAt: instantSchema.nullable(),
  state: z.enum(['active', 'completed', 'abandoned']),
  // The steps that the session reached, in order.
  steps: z.array(z.enum(FLOW_STEPS)).max(FLOW_STEPS.length),
  intensityStart: intensitySchema.nullable(),
  intensityEnd: intensitySchema.nullable(),
  outcome: z.enum(FLOW_OUTCOMES).nullable(),
  triggers: labelListSchema,
  note: noteSchema.nullable(),
  exerciseId: z.enum(RESET_EXERCISE_IDS).nullable(),
  source: z.enum(FLOW_SOURCES),
});

export const watchFeedbackSchema = z
  .object({ id: z.uuid(), sessionId: z.uuid(), rating: ratingSchema.nullable() })
  .refine(({ id, sessionId }) => id === sessionId, { path: ['id'], error: 'must equal sessionId' });

export const dailySignalSchema = z
  .object({
    id: dateSchema,
    date: dateSchema,
    createdAt: instantSchema,
    utcOffsetMinutes: utcOffsetMinutesSchema,
    mood: ratingSchema,
    craving: intensitySchema,
    sleep: ratingSchema,
    bodySignals: labelListSchema,
    note: noteSchema.nullable(),
    focusActionId: identifierSchema,
    isFocusDone: z.boolean(),
  })
  // The date is the id, so that two phones write the same record for the same day.
  .refine(({ id, date }) => id === date, { path: ['id'], error: 'must equal date' });

/** The state of a running Panic Flow, which stays on the phone so that a launch can resume it. */
export const activeFlowSchema = z.object({
  session: flowSessionSchema,
  timer: z
    .object({ durationMs: z.int(), accumulatedMs: z.int(), resumedAt: instantSchema.nullable() })
    .nullable(),
  updatedAt: instantSchema,
});
