import { z } from 'zod';
import { aiConfigSchema } from './ai/config.js';
import { billingConfigSchema } from './billing/config.js';

const coreConfigSchema = z.object({
  DATABASE_URL: z.url({ protocol: /^postgres(ql)?$/, error: 'must be a postgres:// URL' }),
  DATABASE_POOL_SIZE: z.coerce.number().int().min(2).default(10),
  SMTP_URL: z.url({ protocol: /^smtps?$/, error: 'must be an smtp:// or smtps:// URL' }),
  MAIL_FROM: z.email(),
  SUPPORT_EMAIL: z.email(),
  PUBLIC_URL: z.url({ protocol: /^https?$/, error: 'must be an http:// or https:// URL' }),
  CODE_HASH_SECRET: z.string().min(32),
  // Comma-separated addresses or CIDR ranges of the proxies whose X-Forwarded-For is believed.
  TRUSTED_PROXIES: z.string().optional(),
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce.number().int().min(0).max(65_535).default(3000),
  LOG_LEVEL: z.enum(['silent', 'error', 'warn', 'info', 'debug']).default('info'),
});

const configSchema = coreConfigSchema.and(aiConfigSchema).and(billingConfigSchema);

/** Validates environment variables. Throws an error that names each invalid variable. */
export function parseConfig(environment) {
  const nonEmptyEntries = Object.entries(environment).filter(([, value]) => value !== '');
  const result = configSchema.safeParse(Object.fromEntries(nonEmptyEntries));
  if (result.success) return result.data;

  const problems = result.error.issues.map((issue) => `  ${issue.path[0]}: ${issue.message}`);
  throw new Error(`Invalid configuration:\n${problems.join('\n')}`);
}
