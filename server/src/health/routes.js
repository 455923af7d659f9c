import { HttpError } from '../http/errors.js';

export async function registerHealthRoutes(app, { services }) {
  app.get('/health', { config: { isPublic: true } }, async () => ({ status: 'ok' }));

  app.get('/ready', { config: { isPublic: true } }, async (request) => {
    try {
      await services.database.query('SELECT 1');
    } catch (error) {
      request.log.warn({ err: error }, 'readiness query failed');
      throw new HttpError(503, 'not_ready', 'the database at DATABASE_URL is unreachable');
    }
    return { status: 'ok' };
  });
}
