import multipart from '@fastify/multipart';
import { aiFlagsSchema, aiMessageRequestSchema } from '@leeward/domain/aiChat';
import { contentReportSchema } from '@leeward/domain/contentReport';
import { utcOffsetMinutesSchema } from '@leeward/domain/records/fields';
import { z } from 'zod';
import { loadContext } from './contextService.js';
import { getConversationPage, getMessagePage, reportReply } from './conversationService.js';
import { deleteConversation } from './messageRepository.js';
import { answerMessage } from './messageService.js';
import { getAllowance } from './quotaService.js';
import { transcribeRecording } from './transcriptionService.js';

const MAX_AUDIO_BYTES = 2 * 1024 * 1024;

const positionSchema = z.coerce.number().int().min(0);
const statusQuerySchema = z.object({
  utcOffsetMinutes: z.coerce.number().pipe(utcOffsetMinutesSchema),
});
const conversationParamsSchema = z.object({ conversationId: z.uuid() });
const transcriptionBodySchema = z.object({
  aiConsent: z.stringbool(),
  audio: z
    .any()
    .refine((value) => Buffer.isBuffer(value) && value.length > 0, 'must be a non-empty M4A file'),
});

async function registerTranscriptionRoute(app, { services }) {
  await app.register(multipart, {
    attachFieldsToBody: 'keyValues',
    limits: { fileSize: MAX_AUDIO_BYTES, files: 1, fields: 4, fieldSize: 100 },
  });

  app.post(
    '/v1/ai/transcriptions',
    { schema: { consumes: ['multipart/form-data'], body: transcriptionBodySchema } },
    async ({ body: { aiConsent, audio }, session: { userId } }) => ({
      text: await transcribeRecording(services, { userId, aiConsent, audioBuffer: audio }),
    }),
  );
}

export async function registerAiRoutes(app, { services }) {
  app.register(registerTranscriptionRoute, { services });

  app.get(
    '/v1/ai/status',
    { schema: { querystring: statusQuerySchema } },
    async ({ query, session: { userId } }) => ({
      isAvailable: services.modelClient !== null,
      isVoiceAvailable: Boolean(services.modelClient?.canTranscribe),
      allowance: await getAllowance(services, { ...query, userId }),
    }),
  );

  app.post('/v1/ai/context', { schema: { body: aiFlagsSchema } }, ({ body, session: { userId } }) =>
    loadContext(services, { ...body, userId }),
  );

  app.post(
    '/v1/ai/messages',
    { schema: { body: aiMessageRequestSchema } },
    async ({ body, session: { userId } }) => {
      const exchange = await answerMessage(services, { ...body, userId });
      const { utcOffsetMinutes } = body;
      return { ...exchange, allowance: await getAllowance(services, { userId, utcOffsetMinutes }) };
    },
  );

  app.post(
    '/v1/ai/messages/:messageId/reports',
    { schema: { params: z.object({ messageId: z.uuid() }), body: contentReportSchema } },
    async ({ body, params, session: { userId } }, reply) => {
      await reportReply(services, { ...body, ...params, userId });
      return reply.code(204).send();
    },
  );

  app.get(
    '/v1/ai/conversations',
    { schema: { querystring: z.object({ offset: positionSchema.default(0) }) } },
    ({ query, session: { userId } }) => getConversationPage(services, { ...query, userId }),
  );

  app.get(
    '/v1/ai/conversations/:conversationId/messages',
    {
      schema: {
        params: conversationParamsSchema,
        querystring: z.object({ before: positionSchema.optional() }),
      },
    },
    ({ params, query, session: { userId } }) =>
      getMessagePage(services, { ...params, ...query, userId }),
  );

  app.delete(
    '/v1/ai/conversations/:conversationId',
    { schema: { params: conversationParamsSchema } },
    async ({ params, session: { userId } }, reply) => {
      await deleteConversation(services.database, { ...params, userId });
      return reply.code(204).send();
    },
  );
}
