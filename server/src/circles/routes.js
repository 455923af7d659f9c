import {
  circleCreationSchema,
  circleJoinSchema,
  invitationSchema,
} from '@leeward/domain/circleSchemas';
import { contentReportSchema } from '@leeward/domain/contentReport';
import { z } from 'zod';
import { PUBLIC_FORM_CONFIG } from '../http/rateLimit.js';
import { setMemberBlock } from './blockService.js';
import { getCircleOverview } from './circleService.js';
import { registerInvitationPageRoute } from './invitationPageRoute.js';
import { createCircle, joinCircle, previewInvitation } from './invitationService.js';
import {
  closeCircle,
  leaveCircle,
  removeMember,
  renewInvitation,
  setProgressSharing,
  transferOwnership,
} from './membershipService.js';
import {
  getMessagePage,
  listRecentCards,
  markMessagesRead,
  reportMessage,
} from './messageService.js';
import { registerSocketRoute } from './socketRoute.js';

// Guesses are limited for each IP address here, and for each user in invitationService.js.
const INVITE_CODE_CONFIG = { rateLimit: PUBLIC_FORM_CONFIG.rateLimit };

const circleIdSchema = z.object({ circleId: z.uuid() });
const memberIdSchema = z.object({ memberId: z.uuid() });
const sequenceNumberSchema = z.coerce.number().int().min(0);
const pageQuerySchema = z.object({
  after: sequenceNumberSchema.default(0),
  before: sequenceNumberSchema.default(Number.MAX_SAFE_INTEGER),
  revision: z.uuid().optional(),
});

export async function registerCircleRoutes(app, { services }) {
  app.register(registerSocketRoute, { services });
  app.register(registerInvitationPageRoute, { services });

  /** Returns a handler that passes the body, the params and `userId` to `command`, and sends 204. */
  function createCommandHandler(command) {
    return async ({ body, params, session: { userId } }, reply) => {
      await command(services, { ...body, ...params, userId });
      return reply.code(204).send();
    };
  }

  app.get('/v1/circles', ({ session }) => getCircleOverview(services, session.userId));

  app.post('/v1/circles', { schema: { body: circleCreationSchema } }, ({ body, session }) =>
    createCircle(services, { ...body, userId: session.userId }),
  );

  app.post(
    '/v1/circles/preview',
    { config: INVITE_CODE_CONFIG, schema: { body: invitationSchema } },
    ({ body, session }) => previewInvitation(services, { ...body, userId: session.userId }),
  );

  app.post(
    '/v1/circles/join',
    { config: INVITE_CODE_CONFIG, schema: { body: circleJoinSchema } },
    ({ body, session }) => joinCircle(services, { ...body, userId: session.userId }),
  );

  app.get(
    '/v1/circles/:circleId/messages',
    { schema: { params: circleIdSchema, querystring: pageQuerySchema } },
    ({ params, query, session }) =>
      getMessagePage(services, { ...query, ...params, userId: session.userId }),
  );

  app.get(
    '/v1/circles/:circleId/cards',
    { schema: { params: circleIdSchema } },
    async ({ params, session }) => ({
      cards: await listRecentCards(services, { ...params, userId: session.userId }),
    }),
  );

  app.put(
    '/v1/circles/:circleId/read-position',
    { schema: { params: circleIdSchema, body: z.object({ sequenceNumber: z.int().min(0) }) } },
    createCommandHandler(markMessagesRead),
  );

  app.put(
    '/v1/circles/:circleId/sharing',
    { schema: { params: circleIdSchema, body: z.object({ sharesProgress: z.boolean() }) } },
    createCommandHandler(setProgressSharing),
  );

  app.post(
    '/v1/circles/:circleId/leave',
    { schema: { params: circleIdSchema } },
    createCommandHandler(leaveCircle),
  );

  app.post(
    '/v1/circles/:circleId/invitation',
    { schema: { params: circleIdSchema } },
    createCommandHandler(renewInvitation),
  );

  app.put(
    '/v1/circles/:circleId/owner',
    { schema: { params: circleIdSchema, body: memberIdSchema } },
    createCommandHandler(transferOwnership),
  );

  app.delete(
    '/v1/circles/:circleId/members/:memberId',
    { schema: { params: circleIdSchema.extend(memberIdSchema.shape) } },
    createCommandHandler(removeMember),
  );

  app.delete(
    '/v1/circles/:circleId',
    { schema: { params: circleIdSchema } },
    createCommandHandler(closeCircle),
  );

  app.post(
    '/v1/circles/:circleId/messages/:messageId/reports',
    {
      schema: { params: circleIdSchema.extend({ messageId: z.uuid() }), body: contentReportSchema },
    },
    createCommandHandler(reportMessage),
  );

  app.put(
    '/v1/blocks/:memberId',
    { schema: { params: memberIdSchema, body: z.object({ isBlocked: z.boolean() }) } },
    createCommandHandler(setMemberBlock),
  );
}
