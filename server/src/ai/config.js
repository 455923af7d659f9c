import { z } from 'zod';

const REQUIRED_WITH_BASE_URL = ['AI_API_KEY', 'AI_CHAT_MODEL'];

export const aiConfigSchema = z
  .object({
    AI_BASE_URL: z
      .url({ protocol: /^https?$/, error: 'must be an http:// or https:// URL' })
      .optional(),
    AI_API_KEY: z.string().optional(),
    AI_CHAT_MODEL: z.string().optional(),
    AI_TRANSCRIPTION_MODEL: z.string().optional(),
    // The maximum is below the app's own timeout, so that the server gives up first.
    AI_TIMEOUT_MS: z.coerce.number().int().min(100).max(30_000).default(25_000),
  })
  .superRefine((config, context) => {
    if (!config.AI_BASE_URL) return;
    for (const name of REQUIRED_WITH_BASE_URL.filter((required) => !config[required])) {
      context.addIssue({ code: 'custom', path: [name], message: 'is required with AI_BASE_URL' });
    }
  });
