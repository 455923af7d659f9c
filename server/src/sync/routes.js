import compress from '@fastify/compress';
import { syncRequestSchema, syncResponseSchema } from '@leeward/domain/sync/protocol';
import { HttpError } from '../http/errors.js';
import { syncChanges } from './service.js';

// A full batch of the largest valid records fits.
const SYNC_BODY_LIMIT_BYTES = 8 * 1024 * 1024;

export async function registerSyncRoutes(app, { services }) {
  await app.register(compress, { encodings: ['gzip'], globalDecompression: false });

  app.post(
    '/v1/sync',
    {
      bodyLimit: SYNC_BODY_LIMIT_BYTES,
      schema: { body: syncRequestSchema, response: { 200: syncResponseSchema } },
    },
    async ({ session: { userId, lastSequenceNumber }, body: { cursor, changes } }) => {
      // This follows a restore of the database from a backup. The phone then pushes everything.
      if (cursor > lastSequenceNumber) {
        const message = `cursor must be at most ${lastSequenceNumber}, received ${cursor}`;
        throw new HttpError(409, 'cursor_invalid', message);
      }
      return syncChanges(services, { userId, cursor, changes });
    },
  );
}
