import { migrateDatabase } from './database.js';
import { startJobs } from './jobs.js';
import { closeServices } from './services.js';

/** Migrates the database, starts the jobs and listens. Resolves to `{ url, stopServer }`. */
export async function startServer({ app, services }) {
  const { config, logger } = services;
  await migrateDatabase({ databaseUrl: config.DATABASE_URL, logger });
  const jobRunner = await startJobs(services);
  const url = await app.listen({ host: config.HOST, port: config.PORT });

  // The rejection ends the process, so that it is restarted instead of running without its jobs.
  let isStopping = false;
  jobRunner.promise.then(() => {
    if (!isStopping) throw new Error('jobRunner stopped before stopServer was called');
  });

  // Requests and jobs in progress finish before their database connections close.
  async function stopServer() {
    isStopping = true;
    await Promise.allSettled([app.close(), jobRunner.stop()]);
    await closeServices(services);
  }
  return { url, stopServer };
}
