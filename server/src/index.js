import closeWithGrace from 'close-with-grace';
import { buildApp } from './app.js';
import { parseConfig } from './config.js';
import { startServer } from './server.js';
import { createServices } from './services.js';

const SHUTDOWN_TIMEOUT_MS = 25_000;

try {
  const services = createServices(parseConfig(process.env));
  const { logger } = services;
  const { stopServer } = await startServer({ app: buildApp(services), services });

  closeWithGrace({ delay: SHUTDOWN_TIMEOUT_MS, logger }, async ({ err: error }) => {
    if (error) logger.error({ err: error }, 'stopping after an uncaught error');
    await stopServer();
  });
} catch (error) {
  console.error(`The server did not start. ${error.message || error.code}`);
  process.exit(1);
}
