// Serves the exported preview and the API on one port, over a temporary database.
import path from 'node:path';
import fastifyStatic from '@fastify/static';
import { buildApp } from '@leeward/server/app';
import { parseConfig } from '@leeward/server/config';
import { migrateDatabase } from '@leeward/server/database';
import { closeServices, createServices } from '@leeward/server/services';
import closeWithGrace from 'close-with-grace';
import { createTemporaryDatabase } from './database.js';

const port = Number(process.env.PREVIEW_PORT);
const { databaseUrl, dropDatabase } = await createTemporaryDatabase();
const services = createServices(
  parseConfig({
    DATABASE_URL: databaseUrl,
    SMTP_URL: 'smtp://127.0.0.1:2525',
    MAIL_FROM: 'hello@leeward.example',
    SUPPORT_EMAIL: 'support@leeward.example',
    PUBLIC_URL: `http://127.0.0.1:${port}`,
    LOG_LEVEL: 'error',
  }),
);
await migrateDatabase({ databaseUrl, logger: services.logger });

async function registerPreviewRoutes(app) {
  app.addHook('onRoute', (route) => {
    route.config = { ...route.config, isPublic: true };
  });
  await app.register(fastifyStatic, {
    root: path.join(import.meta.dirname, 'dist'),
    wildcard: false,
  });
  app.get('/*', (request, reply) => reply.sendFile('index.html'));
}

const app = buildApp(services);
app.register(registerPreviewRoutes);
console.log(`Preview: ${await app.listen({ host: '127.0.0.1', port })}`);

closeWithGrace(async () => {
  await app.close();
  await closeServices(services);
  await dropDatabase();
});
