import { createHmac, randomInt } from 'node:crypto';
import { addMilliseconds, DAY_MS, MINUTE_MS } from '@leeward/domain/localDate';
import { CODE_LENGTH, CODE_TTL_MINUTES } from '@leeward/domain/signIn';
import { HttpError } from '../http/errors.js';
import { enforceRateLimit } from '../http/rateLimit.js';
import { buildCodeEmail } from './codeEmail.js';
import { countCodeAttempt, deleteMatchingCode, upsertCode } from './repository.js';

const MAX_CODE_ATTEMPT_COUNT = 5;
const CODE_REQUEST_LIMITS = [
  { name: 'code_request', maxAttemptCount: 5, windowMs: 15 * MINUTE_MS },
  { name: 'daily_code_request', maxAttemptCount: 20, windowMs: DAY_MS },
];

// An unkeyed hash of six digits, or of an email address, could be reversed by trying candidates.
function hashWithSecret(config, text) {
  return createHmac('sha256', config.CODE_HASH_SECRET).update(text).digest();
}

function buildCodeRow(config, { email, purpose, code }) {
  return {
    emailHash: hashWithSecret(config, email),
    purpose,
    codeHash: hashWithSecret(config, `${email}:${code}`),
  };
}

/**
 * Emails a code for `purpose`, "sign_in" or "delete_account", in place of any earlier one. It never
 * looks the address up, so neither its result nor its duration reveals whether an account exists.
 */
export async function sendCode(services, { email, purpose }) {
  const { clock, config, database, logger, mailer } = services;
  const subject = hashWithSecret(config, email).toString('hex');
  for (const limit of CODE_REQUEST_LIMITS) await enforceRateLimit(services, { limit, subject });

  const code = String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, '0');
  const expiresAt = addMilliseconds(clock.getNow(), CODE_TTL_MINUTES * MINUTE_MS);
  await upsertCode(database, { ...buildCodeRow(config, { email, purpose, code }), expiresAt });
  try {
    await mailer.sendMail({ to: email, ...buildCodeEmail({ purpose, code }) });
  } catch (error) {
    logger.warn({ err: error }, 'code email was not sent');
    throw new HttpError(503, 'mail_unavailable', 'the server at SMTP_URL did not accept the email');
  }
}

/** Uses up `code`. Throws a 400 HttpError whose code is "code_incorrect" or "code_expired". */
export async function consumeCode({ clock, config, database }, { email, purpose, code }) {
  const codeRow = buildCodeRow(config, { email, purpose, code });
  const attempt = { ...codeRow, maxAttemptCount: MAX_CODE_ATTEMPT_COUNT, now: clock.getNow() };
  if (!(await countCodeAttempt(database, attempt))) {
    throw new HttpError(400, 'code_expired', 'code is expired, used or out of attempts');
  }
  if (!(await deleteMatchingCode(database, codeRow))) {
    throw new HttpError(400, 'code_incorrect', 'code does not match the latest one sent to email');
  }
}
