// Serves the exported preview, the API and Playwright's routes on loopback, over a temporary database.
import { randomUUID } from 'node:crypto';
import path from 'node:path';
import fastifyStatic from '@fastify/static';
import { startSession } from '@leeward/server/auth/sessionService';
import closeWithGrace from 'close-with-grace';
import { createTemporaryDatabase } from './database.js';
import { registerCircleTestRoutes } from './features/circles.js';
import { seedRecords } from './seedRecords.js';
import { startServerWithStandIns } from './standInServer.js';

const SEED_BODY_LIMIT_BYTES = 16 * 1024 * 1024;

const latestMailByAddress = new Map();

async function registerAccountTestRoutes(app, { services }) {
  app.get('/dev/mail', async ({ query }) => latestMailByAddress.get(query.to) ?? null);

  app.post('/dev/sessions', { bodyLimit: SEED_BODY_LIMIT_BYTES }, async ({ body }) => {
    const { email, deviceName, records } = body;
    const session = await startSession(services, { email, deviceName, deviceId: randomUUID() });
    await seedRecords(services, { userId: session.userId, records });
    return session;
  });
}

async function registerPreviewRoutes(app, { services }) {
  app.addHook('onRoute', (route) => {
    route.config = { ...route.config, isPublic: true };
  });
  app.register(registerAccountTestRoutes, { services });
  app.register(registerCircleTestRoutes, { services });
  await app.register(fastifyStatic, {
    root: path.join(import.meta.dirname, 'dist'),
    wildcard: false,
  });
  app.get('/*', (request, reply) => reply.sendFile('index.html'));
}

const port = process.env.PREVIEW_PORT;
const { databaseUrl, dropDatabase } = await createTemporaryDatabase();
const { url, stopServer } = await startServerWithStandIns({
  environment: { DATABASE_URL: databaseUrl, PORT: port, PUBLIC_URL: `http://127.0.0.1:${port}` },
  onMail: (mail) => latestMailByAddress.set(mail.to, mail),
  extendApp: (app, services) => app.register(registerPreviewRoutes, { services }),
});
console.log(`Preview: ${url}`);

closeWithGrace(async () => {
  await stopServer();
  await dropDatabase();
});
