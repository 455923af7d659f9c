import { z } from 'zod';
import { DAY_MS } from './localDate.js';
import { labelSchema } from './records/fields.js';

export const CODE_LENGTH = 6;
export const CODE_TTL_MINUTES = 10;
export const SESSION_TTL_MS = 90 * DAY_MS;

const MAX_EMAIL_LENGTH = 254;
const MAX_TYPED_LENGTH = 320;
// \p{Cf} matches the invisible direction marks that are copied along with text.
const INVISIBLE_CHARACTER_PATTERN = /\p{Cf}/gu;
const CODE_SEPARATOR_PATTERN = /[\s\p{Cf}\p{Pd}]/gu;

function normalizeEmail(text) {
  return text.normalize('NFKC').replace(INVISIBLE_CHARACTER_PATTERN, '').trim().toLowerCase();
}

function normalizeCode(text) {
  return text.normalize('NFKC').replace(CODE_SEPARATOR_PATTERN, '');
}

/** Parses ` Sam@Example.com ` as `sam@example.com`. */
export const emailSchema = z
  .string()
  .max(MAX_TYPED_LENGTH)
  .transform(normalizeEmail)
  .pipe(z.email().max(MAX_EMAIL_LENGTH));

/** Parses `123 456` as `123456`. */
export const codeSchema = z
  .string()
  .max(MAX_TYPED_LENGTH)
  .transform(normalizeCode)
  .pipe(z.string().regex(new RegExp(`^\\d{${CODE_LENGTH}}$`), `must be ${CODE_LENGTH} digits`));

export const codeRequestSchema = z.object({ email: emailSchema });

export const codeVerificationSchema = z.object({
  email: emailSchema,
  code: codeSchema,
  deviceId: z.uuid(),
  deviceName: labelSchema.nullable().default(null),
});
