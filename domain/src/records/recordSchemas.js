import { dailySignalSchema, flowSessionSchema, watchFeedbackSchema } from './activitySchemas.js';
import {
  achievementSchema,
  lapseSchema,
  milestoneSchema,
  quitPlanSchema,
  savedQuoteSchema,
} from './journeySchemas.js';
import { preferencesSchema, profileSchema, reminderSchema } from './settingsSchemas.js';
import { bookmarkSchema, helplineSchema, safetyPlanSchema } from './supportSchemas.js';
import {
  breathingPatternSchema,
  thoughtRecordSchema,
  urgePlanSchema,
  urgeProjectionSchema,
} from './toolSchemas.js';

/** The schema of each name in COLLECTIONS. The phone and the server both validate with it. */
export const RECORD_SCHEMAS = {
  profiles: profileSchema,
  preferences: preferencesSchema,
  flowSessions: flowSessionSchema,
  watchFeedback: watchFeedbackSchema,
  dailySignals: dailySignalSchema,
  quitPlans: quitPlanSchema,
  lapses: lapseSchema,
  milestones: milestoneSchema,
  achievements: achievementSchema,
  savedQuotes: savedQuoteSchema,
  reminders: reminderSchema,
  helplines: helplineSchema,
  safetyPlans: safetyPlanSchema,
  bookmarks: bookmarkSchema,
  urgePlans: urgePlanSchema,
  thoughtRecords: thoughtRecordSchema,
  urgeProjections: urgeProjectionSchema,
  breathingPatterns: breathingPatternSchema,
};
