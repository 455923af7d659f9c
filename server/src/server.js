import { migrateDatabase } from './database.js';
import { startJobs } from './jobs.js';
import { closeServices } from './services.js';

/** Migrates the database, starts the jobs and listens. Resolves to `{ url, stopServer }`. */
export async function startServer({ app, services }) {
  const { config, logger } = services;
  await migrateDatabase({ databaseUrl: config.DATABASE_URL, logger });
  const stopJobs = await startJobs(services);
  const url = await app.listen({ host: config.HOST, port: config.PORT });

  // Requests and jobs in progress finish before their database connections close.
  async function stopServer() {
    await Promise.allSettled([app.close(), stopJobs()]);
    await closeServices(services);
  }
  return { url, stopServer };
}
