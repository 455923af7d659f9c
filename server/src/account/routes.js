import { Readable } from 'node:stream';
import compress from '@fastify/compress';
import { HOUR_MS } from '@leeward/domain/localDate';
import { enforceRateLimit } from '../http/rateLimit.js';
import { deleteAccount } from './deletionService.js';
import { serializeExport } from './exportJson.js';
import { exportAccount } from './exportService.js';

const EXPORT_LIMIT = { name: 'account_export', maxAttemptCount: 20, windowMs: HOUR_MS };

export async function registerAccountRoutes(app, { services }) {
  await app.register(compress, { encodings: ['gzip'], globalDecompression: false });

  app.get('/v1/account/export', async ({ session: { userId } }, reply) => {
    await enforceRateLimit(services, { limit: EXPORT_LIMIT, subject: userId });
    const accountData = await exportAccount(services, userId);
    const body = Readable.from(serializeExport(accountData), { objectMode: false });
    return reply.type('application/json; charset=utf-8').send(body);
  });

  app.delete('/v1/account', async ({ session }, reply) => {
    await deleteAccount(services, session.userId);
    return reply.code(204).send();
  });
}
