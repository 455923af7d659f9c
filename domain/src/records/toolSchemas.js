import { z } from 'zod';
import { MAX_NAME_LENGTH, MAX_SENTENCE_LENGTH } from '../limits.js';
import {
  breathingPaceSchema,
  createTextSchema,
  instantSchema,
  intensitySchema,
  noteSchema,
} from './fields.js';

const toolEntrySchema = z.object({ id: z.uuid(), createdAt: instantSchema });
const sentenceSchema = createTextSchema(MAX_SENTENCE_LENGTH);

export const urgePlanSchema = toolEntrySchema.extend({
  situation: sentenceSchema,
  action: sentenceSchema,
  fallbackAction: sentenceSchema.nullable(),
});

export const thoughtRecordSchema = toolEntrySchema.extend({
  situation: noteSchema.nullable(),
  thought: noteSchema,
  evidenceFor: noteSchema.nullable(),
  evidenceAgainst: noteSchema.nullable(),
  balancedThought: noteSchema,
  beliefBefore: intensitySchema.nullable(),
  beliefAfter: intensitySchema.nullable(),
});

/** An entry of the tool that users know as "Play it forward". */
export const urgeProjectionSchema = toolEntrySchema.extend({
  urge: sentenceSchema,
  shortTermOutcome: noteSchema,
  nextDayOutcome: noteSchema,
  resistedOutcome: noteSchema,
});

export const breathingPatternSchema = toolEntrySchema.extend({
  name: createTextSchema(MAX_NAME_LENGTH),
  ...breathingPaceSchema.shape,
});
