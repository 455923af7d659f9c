import { z } from 'zod';

export const REPORT_REASONS = ['unsafe', 'abusive', 'misleading', 'other'];

/** The request body that reports an AI reply or a Circle message. */
export const contentReportSchema = z.object({ reason: z.enum(REPORT_REASONS) });
