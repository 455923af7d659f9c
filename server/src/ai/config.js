import { z } from 'zod';

export const aiConfigSchema = z.object({});
