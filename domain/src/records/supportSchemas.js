import { z } from 'zod';
import { MAX_SENTENCE_LENGTH, MAX_STORED_PLAN_ITEM_COUNT } from '../limits.js';
import { SINGLETON_ID } from './collections.js';
import {
  createTextSchema,
  identifierSchema,
  instantSchema,
  labelSchema,
  phoneNumberSchema,
} from './fields.js';

const sentenceListSchema = z
  .array(createTextSchema(MAX_SENTENCE_LENGTH))
  .max(MAX_STORED_PLAN_ITEM_COUNT);

export const contactSchema = z.object({ name: labelSchema, number: phoneNumberSchema });

export const helplineSchema = contactSchema.extend({ id: z.uuid() });

export const safetyPlanSchema = z.object({
  id: z.literal(SINGLETON_ID),
  warningSigns: sentenceListSchema,
  copingStrategies: sentenceListSchema,
  contacts: z.array(contactSchema).max(MAX_STORED_PLAN_ITEM_COUNT),
  reasons: sentenceListSchema,
});

// The id is that of the Library article or exercise.
export const bookmarkSchema = z.object({ id: identifierSchema, savedAt: instantSchema });
