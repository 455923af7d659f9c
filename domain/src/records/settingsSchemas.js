import { z } from 'zod';
import { MAX_NAME_LENGTH } from '../limits.js';
import {
  BACKGROUNDS,
  BEHAVIOURS,
  BREATHING_DURATIONS_SEC,
  COACHING_STYLES,
  COLOR_SCHEMES,
  FOCUSES,
  REMINDER_KINDS,
  RESPONSE_DEPTHS,
  USER_ROLES,
  VOICE_IDS,
} from '../options.js';
import { SINGLETON_ID } from './collections.js';
import {
  breathingPaceSchema,
  createTextSchema,
  instantSchema,
  labelListSchema,
  labelSchema,
  timeSchema,
} from './fields.js';

/** The fields of User that the user edits. A guest has them too. */
export const profileSchema = z.object({
  id: z.literal(SINGLETON_ID),
  role: z.enum(USER_ROLES),
  focus: z.enum(FOCUSES),
  behaviours: z.array(z.enum(BEHAVIOURS)).max(BEHAVIOURS.length),
  displayName: createTextSchema(MAX_NAME_LENGTH).nullable(),
  disclaimerAcceptedAt: instantSchema.nullable(),
  onboardingCompletedAt: instantSchema.nullable(),
});

export const preferencesSchema = z.object({
  id: z.literal(SINGLETON_ID),
  triggers: labelListSchema,
  warningSigns: labelListSchema,
  goals: labelListSchema,
  coachingStyle: z.enum(COACHING_STYLES),
  responseDepth: z.enum(RESPONSE_DEPTHS),
  voiceId: z.enum(VOICE_IDS),
  background: z.enum(BACKGROUNDS),
  colorScheme: z.enum(COLOR_SCHEMES),
  // Each AI flag has its own timestamp, so that editing another field cannot turn it back on.
  aiConsent: z.boolean(),
  aiConsentChangedAt: instantSchema.nullable(),
  aiDataSharing: z.boolean(),
  aiDataSharingChangedAt: instantSchema.nullable(),
  sound: z.boolean(),
  haptics: z.boolean(),
  quietStart: timeSchema.nullable(),
  quietEnd: timeSchema.nullable(),
  breathingPace: breathingPaceSchema,
  breathingDurationSec: z.literal(BREATHING_DURATIONS_SEC),
  isStreakVisible: z.boolean(),
  // null follows the region of the device.
  regionCode: z
    .string()
    .regex(/^[A-Z]{2}$/)
    .nullable(),
});

export const reminderSchema = z.object({
  id: z.uuid(),
  time: timeSchema,
  // 0 is Sunday.
  days: z.array(z.int().min(0).max(6)).min(1).max(7),
  kind: z.enum(REMINDER_KINDS),
  label: labelSchema.nullable(),
  enabled: z.boolean(),
});
