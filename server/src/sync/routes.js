import compress from '@fastify/compress';
import {
  MAX_SYNC_BODY_BYTES,
  syncRequestSchema,
  syncResponseSchema,
} from '@leeward/domain/sync/protocol';
import { HttpError } from '../http/errors.js';
import { validateChanges } from './changeValidation.js';
import { syncChanges } from './service.js';

// Parsed JSON can take 20 times the memory of its text. Validating the changes with the body
// releases it before the request waits for the database.
const bodySchema = syncRequestSchema.transform(({ cursor, changes }) => ({
  cursor,
  ...validateChanges(changes),
}));

// Either refusal follows a restore of the database from a backup. The phone then pushes everything.
function assertIssuedCursor(cursor, { lastSequenceNumber, lostCursorRanges }) {
  if (cursor > lastSequenceNumber) {
    const message = `cursor must be at most ${lastSequenceNumber}, received ${cursor}`;
    throw new HttpError(409, 'cursor_invalid', message);
  }
  if (lostCursorRanges.some(([after, before]) => cursor > after && cursor < before)) {
    throw new HttpError(
      409,
      'cursor_invalid',
      `cursor ${cursor} is later than the restored backup`,
    );
  }
}

export async function registerSyncRoutes(app, { services }) {
  await app.register(compress, { encodings: ['gzip'], globalDecompression: false });

  app.post(
    '/v1/sync',
    {
      bodyLimit: MAX_SYNC_BODY_BYTES,
      schema: { body: bodySchema, response: { 200: syncResponseSchema } },
    },
    async ({ session, body: { cursor, validChanges, rejections } }) => {
      assertIssuedCursor(cursor, session);
      const { userId } = session;
      const result = await syncChanges(services, { userId, cursor, changes: validChanges });
      return { ...result, rejections: [...rejections, ...result.rejections] };
    },
  );
}
