import { z } from 'zod';

export const billingConfigSchema = z.object({});
