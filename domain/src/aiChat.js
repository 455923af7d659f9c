import { z } from 'zod';
import { createTextSchema, utcOffsetMinutesSchema } from './records/fields.js';

export const MAX_AI_MESSAGE_LENGTH = 2000;
export const MAX_AI_HISTORY_MESSAGE_COUNT = 12;

/** In descending order of urgency. */
export const MESSAGE_RISKS = ['self_harm', 'medical_emergency', 'medication_request', 'none'];

/** The parts of the app that a reply can offer as a button. */
export const AI_NEXT_STEPS = [
  'panic_flow',
  'daily_signal',
  'urge_plan',
  'thought_record',
  'safety_plan',
  'why',
  'library',
  'circles',
  'support_services',
];

/** The phone's own flags. The server applies the stricter of these and the synced ones. */
export const aiFlagsSchema = z.object({ aiConsent: z.boolean(), aiDataSharing: z.boolean() });

export const aiMessageRequestSchema = aiFlagsSchema.extend({
  id: z.uuid(),
  conversationId: z.uuid(),
  text: createTextSchema(MAX_AI_MESSAGE_LENGTH),
  viaVoice: z.boolean(),
  utcOffsetMinutes: utcOffsetMinutesSchema,
});
