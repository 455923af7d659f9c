import { z } from 'zod';
import { dailySignalSchema } from './records/activitySchemas.js';

const { mood, craving, sleep, bodySignals, note } = dailySignalSchema.shape;

/** The fields of a DailySignal that the user enters. */
export const signalAnswersSchema = z.object({ mood, craving, sleep, bodySignals, note });
