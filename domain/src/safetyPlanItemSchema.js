import { z } from 'zod';
import { safetyPlanSchema } from './records/supportSchemas.js';

/** One warning sign, coping strategy or reason, as the user enters it. */
export const safetyPlanItemSchema = z.object({ text: safetyPlanSchema.shape.reasons.element });
