import { HttpError } from '../http/errors.js';
import { authenticateToken } from './sessionService.js';

/** Sets `request.session` on every route, except one that declares `config: { isPublic: true }`. */
export function registerAuthentication(app, services) {
  app.decorateRequest('session', null);
  // preParsing follows every plugin's onRequest hook, and still precedes reading the body.
  app.addHook('preParsing', async (request) => {
    if (request.is404 || request.routeOptions.config.isPublic) return;

    const token = /^Bearer (\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
    if (!token) {
      throw new HttpError(401, 'unauthorized', 'authorization header must be "Bearer <token>"');
    }
    request.session = await authenticateToken(services, token);
  });
}
