import { buildApp } from '@leeward/server/app';
import { parseConfig } from '@leeward/server/config';
import { startServer } from '@leeward/server/server';
import { createServices } from '@leeward/server/services';
import { DEV_ENVIRONMENT } from './environment.js';
import { startAiStandIn } from './features/ai.js';
import { startBillingStandIn } from './features/billing.js';
import { startMailServer } from './mailServer.js';

/**
 * Starts the real server with a stand-in for each outside service. `extendApp(app, services)` can
 * register more plugins. Resolves to `{ url, services, stopServer }`.
 */
export async function startServerWithStandIns({ environment, onMail, extendApp }) {
  const standIns = await Promise.all([
    startMailServer(onMail),
    startAiStandIn(),
    startBillingStandIn(),
  ]);
  const standInEnvironment = Object.assign({}, ...standIns.map((standIn) => standIn.environment));
  const services = Object.assign(
    createServices(parseConfig({ ...DEV_ENVIRONMENT, ...standInEnvironment, ...environment })),
    ...standIns.map((standIn) => standIn.serviceOverrides),
  );
  const app = buildApp(services);
  extendApp(app, services);
  const server = await startServer({ app, services });

  async function stopServer() {
    await server.stopServer();
    await Promise.all(standIns.map((standIn) => standIn.close?.()));
  }
  return { url: server.url, services, stopServer };
}
