import { codeRequestSchema, codeVerificationSchema } from '@leeward/domain/signIn';
import { CONTENT_MERGED_COLLECTIONS } from '@leeward/domain/sync/guestMerge';
import { z } from 'zod';
import { PUBLIC_FORM_CONFIG } from '../http/rateLimit.js';
import { listChangesInCollections } from '../sync/repository.js';
import { consumeCode, sendCode } from './codeService.js';
import { listSessions } from './repository.js';
import { refreshSession, revokeSession, startSession } from './sessionService.js';

export async function registerAuthRoutes(app, { services }) {
  const { clock, database } = services;

  app.post(
    '/v1/auth/request-code',
    { config: PUBLIC_FORM_CONFIG, schema: { body: codeRequestSchema } },
    async (request, reply) => {
      await sendCode(services, { email: request.body.email, purpose: 'sign_in' });
      return reply.code(204).send();
    },
  );

  app.post(
    '/v1/auth/verify-code',
    { config: PUBLIC_FORM_CONFIG, schema: { body: codeVerificationSchema } },
    async ({ body: { email, code, deviceId, deviceName } }) => {
      await consumeCode(services, { email, code, purpose: 'sign_in' });
      const session = await startSession(services, { email, deviceId, deviceName });
      // With these the phone can merge its guest records even if the network now fails.
      const changes = await listChangesInCollections(database, {
        userId: session.userId,
        collections: CONTENT_MERGED_COLLECTIONS,
      });
      return { ...session, changes };
    },
  );

  app.post('/v1/auth/refresh', ({ session }) => refreshSession(services, session.id));

  app.post('/v1/auth/sign-out', async ({ session }, reply) => {
    await revokeSession(services, { userId: session.userId, sessionId: session.id });
    return reply.code(204).send();
  });

  app.get('/v1/auth/sessions', async ({ session: { id, userId } }) => {
    const sessions = await listSessions(database, { userId, now: clock.getNow() });
    return { sessions: sessions.map((session) => ({ ...session, isCurrent: session.id === id })) };
  });

  app.delete(
    '/v1/auth/sessions/:sessionId',
    { schema: { params: z.object({ sessionId: z.uuid() }) } },
    async ({ session, params }, reply) => {
      await revokeSession(services, { userId: session.userId, sessionId: params.sessionId });
      return reply.code(204).send();
    },
  );
}
