import { getPulse } from './service.js';

export async function registerPulseRoutes(app, { services }) {
  app.get('/v1/pulse', { config: { isPublic: true } }, async () => ({
    pulse: await getPulse(services),
  }));
}
