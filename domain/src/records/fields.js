import { z } from 'zod';
import {
  MAX_LABEL_LENGTH,
  MAX_LIST_ITEM_COUNT,
  MAX_INTENSITY,
  MAX_NOTE_LENGTH,
  MAX_PHONE_NUMBER_LENGTH,
} from '../limits.js';
import { parsePhoneNumber } from '../phoneNumber.js';
import { isStorableText } from '../storableText.js';

/** Returns a schema for trimmed, non-empty text of at most `maxLength` UTF-16 code units. */
export function createTextSchema(maxLength) {
  return z
    .string()
    .trim()
    .min(1)
    .max(maxLength)
    .refine(isStorableText, 'must not contain U+0000 or an unpaired surrogate');
}

export const identifierSchema = z.string().regex(/^[\w:.-]{1,80}$/);
export const instantSchema = z.iso.datetime();
export const dateSchema = z.iso.date();
export const timeSchema = z.iso.time({ precision: -1 });
export const utcOffsetMinutesSchema = z.int().min(-720).max(840);
export const intensitySchema = z.int().min(0).max(MAX_INTENSITY);
export const ratingSchema = z.int().min(1).max(5);
export const labelSchema = createTextSchema(MAX_LABEL_LENGTH);
export const labelListSchema = z.array(labelSchema).max(MAX_LIST_ITEM_COUNT);
export const noteSchema = createTextSchema(MAX_NOTE_LENGTH);

export const phoneNumberSchema = createTextSchema(MAX_PHONE_NUMBER_LENGTH).refine(
  (text) => parsePhoneNumber(text) !== null,
  { error: 'must hold 2 to 15 digits and an optional leading +', params: { code: 'phone_number' } },
);

export const breathingPaceSchema = z.object({
  inhaleSec: z.int().min(2).max(8),
  holdSec: z.int().min(0).max(8),
  exhaleSec: z.int().min(2).max(12),
});
