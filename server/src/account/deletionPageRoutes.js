import formBody from '@fastify/formbody';
import helmet from '@fastify/helmet';
import { codeSchema, emailSchema } from '@leeward/domain/signIn';
import { z } from 'zod';
import { consumeCode, sendCode } from '../auth/codeService.js';
import { HttpError } from '../http/errors.js';
import { PUBLIC_FORM_CONFIG } from '../http/rateLimit.js';
import { PAGE_HELMET_OPTIONS, renderPage } from '../pages/layout.js';
import { buildCodePage, buildEmailPage, DELETED_PAGE, NO_ACCOUNT_PAGE } from './deletionPages.js';
import { deleteAccount } from './deletionService.js';
import { findUserIdByEmail } from './repository.js';

const CODE_PURPOSE = 'delete_account';

// These accept any text, so that a page can show what was typed beside its error.
const emailFormSchema = z.object({ email: z.string() });
const codeFormSchema = emailFormSchema.extend({ code: z.string() });

function parseField({ schema, text, errorCode }) {
  const { data, error } = schema.safeParse(text);
  if (error) throw new HttpError(400, errorCode, error.issues[0].message);
  return data;
}

function parseEmail(text) {
  return parseField({ schema: emailSchema, text, errorCode: 'invalid_email' });
}

/** The public web page on which someone without the app deletes their account. */
export async function registerDeletionPageRoutes(app, { services }) {
  await app.register(formBody);
  await app.register(helmet, PAGE_HELMET_OPTIONS);

  function sendPage(reply, page) {
    const html = renderPage({ ...page, supportEmail: services.config.SUPPORT_EMAIL });
    return reply.type('text/html; charset=utf-8').send(html);
  }

  function buildFormOptions(bodySchema, buildFormPage) {
    function handleFormError(error, request, reply) {
      reply.code(error.statusCode ?? 500);
      if (error instanceof HttpError) {
        return sendPage(reply, buildFormPage({ ...request.body, errorCode: error.code }));
      }
      if (reply.statusCode === 500) request.log.error({ err: error }, 'request failed');
      const errorCode = reply.statusCode === 429 ? 'rate_limited' : 'unknown';
      return sendPage(reply, buildEmailPage({ errorCode }));
    }
    return {
      config: PUBLIC_FORM_CONFIG,
      schema: { body: bodySchema, hide: true },
      errorHandler: handleFormError,
    };
  }

  app.get(
    '/delete-account',
    { config: { isPublic: true }, schema: { hide: true } },
    (request, reply) => sendPage(reply, buildEmailPage()),
  );

  app.post(
    '/delete-account',
    buildFormOptions(emailFormSchema, buildEmailPage),
    async ({ body }, reply) => {
      const email = parseEmail(body.email);
      await sendCode(services, { email, purpose: CODE_PURPOSE });
      return sendPage(reply, buildCodePage({ email }));
    },
  );

  app.post(
    '/delete-account/confirm',
    buildFormOptions(codeFormSchema, buildCodePage),
    async ({ body }, reply) => {
      const email = parseEmail(body.email);
      const code = parseField({ schema: codeSchema, text: body.code, errorCode: 'invalid_code' });
      await consumeCode(services, { email, code, purpose: CODE_PURPOSE });

      const userId = await findUserIdByEmail(services.database, email);
      if (!userId) return sendPage(reply, NO_ACCOUNT_PAGE);
      await deleteAccount(services, userId);
      return sendPage(reply, DELETED_PAGE);
    },
  );
}
