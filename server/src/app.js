import rateLimit from '@fastify/rate-limit';
import swagger from '@fastify/swagger';
import websocket from '@fastify/websocket';
import Fastify from 'fastify';
import {
  jsonSchemaTransform,
  serializerCompiler,
  validatorCompiler,
} from 'fastify-type-provider-zod';
import { registerDeletionPageRoutes } from './account/deletionPageRoutes.js';
import { registerAccountRoutes } from './account/routes.js';
import { registerAiRoutes } from './ai/routes.js';
import { registerAuthentication } from './auth/authentication.js';
import { registerAuthRoutes } from './auth/routes.js';
import { registerBillingRoutes } from './billing/routes.js';
import { registerCircleRoutes } from './circles/routes.js';
import { WEBSOCKET_OPTIONS } from './circles/socketRoute.js';
import { registerHealthRoutes } from './health/routes.js';
import { handleError, handleNotFound } from './http/errors.js';
import { registerLegalRoutes } from './legal/routes.js';
import { RequestLogController } from './logger.js';
import { registerPageAssetRoutes } from './pages/routes.js';
import { registerPulseRoutes } from './pulse/routes.js';
import { registerSyncRoutes } from './sync/routes.js';

const DEFAULT_BODY_LIMIT_BYTES = 64 * 1024;
// The time that a client has to send its whole request.
const REQUEST_TIMEOUT_MS = 120_000;

const OPENAPI_DOCUMENT = {
  info: { title: 'Leeward API', version: '1.0.0' },
  components: { securitySchemes: { sessionToken: { type: 'http', scheme: 'bearer' } } },
  security: [{ sessionToken: [] }],
};

/** Builds the Fastify app over `services`. The caller listens, and closes the services. */
export function buildApp(services) {
  const app = Fastify({
    loggerInstance: services.logger,
    logController: new RequestLogController(),
    bodyLimit: DEFAULT_BODY_LIMIT_BYTES,
    requestTimeout: REQUEST_TIMEOUT_MS,
    // Fastify's 503 has no error code for the app, and a closing server can still answer.
    return503OnClosing: false,
    trustProxy: services.config.TRUSTED_PROXIES,
  });
  app.setValidatorCompiler(validatorCompiler);
  app.setSerializerCompiler(serializerCompiler);
  app.setErrorHandler(handleError);
  app.setNotFoundHandler(handleNotFound);
  app.addHook('onReady', () => services.eventBus.startListening());
  // Without this header, a phone's HTTP cache can keep a response after the account is erased.
  app.addHook('onRequest', async (request, reply) => {
    reply.header('cache-control', 'no-store');
  });
  registerAuthentication(app, services);

  app.register(rateLimit, { global: false });
  // Outside this plugin's scope, the connection of an upgrade request would never be closed.
  app.register(websocket, WEBSOCKET_OPTIONS);
  app.register(swagger, { openapi: OPENAPI_DOCUMENT, transform: jsonSchemaTransform });
  app.get('/openapi.json', { config: { isPublic: true } }, async () => app.swagger());

  app.register(registerHealthRoutes, { services });
  app.register(registerAuthRoutes, { services });
  app.register(registerSyncRoutes, { services });
  app.register(registerAccountRoutes, { services });
  app.register(registerPageAssetRoutes);
  app.register(registerDeletionPageRoutes, { services });
  app.register(registerLegalRoutes, { services });
  app.register(registerPulseRoutes, { services });
  app.register(registerBillingRoutes, { services });
  app.register(registerAiRoutes, { services });
  app.register(registerCircleRoutes, { services });
  return app;
}
