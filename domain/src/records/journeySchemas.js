import { z } from 'zod';
import { MAX_DAILY_COST, MAX_NAME_LENGTH, MAX_QUOTE_LENGTH } from '../limits.js';
import { BEHAVIOURS } from '../options.js';
import {
  createTextSchema,
  dateSchema,
  identifierSchema,
  instantSchema,
  noteSchema,
  utcOffsetMinutesSchema,
} from './fields.js';

export const quitPlanSchema = z
  .object({
    id: z.enum(BEHAVIOURS),
    behaviour: z.enum(BEHAVIOURS),
    // The user's name for the behaviour "other".
    customName: createTextSchema(MAX_NAME_LENGTH).nullable(),
    quitAt: instantSchema,
    dailyCost: z.number().positive().max(MAX_DAILY_COST).nullable(),
    currency: z
      .string()
      .regex(/^[A-Z]{3}$/)
      .nullable(),
  })
  // The behaviour is the id, so that a guest's plan merges into an account without a duplicate.
  .refine(({ id, behaviour }) => id === behaviour, { path: ['id'], error: 'must equal behaviour' });

export const lapseSchema = z.object({
  id: z.uuid(),
  quitPlanId: z.enum(BEHAVIOURS),
  occurredAt: instantSchema,
  utcOffsetMinutes: utcOffsetMinutesSchema,
  localDate: dateSchema,
  note: noteSchema.nullable(),
});

// The id of a milestone or an achievement derives from what was earned, so two phones agree on it.
export const milestoneSchema = z.object({
  id: identifierSchema,
  kind: z.enum(['days', 'flows', 'checkins']),
  threshold: z.int().min(1).max(10_000),
  quitPlanId: z.enum(BEHAVIOURS).nullable(),
  reachedAt: instantSchema,
  isCelebrated: z.boolean(),
});

export const achievementSchema = z.object({
  id: identifierSchema,
  code: identifierSchema,
  unlockedAt: instantSchema,
  isCelebrated: z.boolean(),
});

// The id is that of the source: a mentor quote or an AI message.
export const savedQuoteSchema = z.object({
  id: identifierSchema,
  text: createTextSchema(MAX_QUOTE_LENGTH),
  savedAt: instantSchema,
});
