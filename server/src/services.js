import { createModelClient } from './ai/modelClient.js';
import { createReceiptVerifiers } from './billing/receiptVerifiers.js';
import { createDatabase } from './database.js';
import { createEventBus } from './eventBus.js';
import { createLogger } from './logger.js';
import { createMailer } from './mailer.js';

/** Creates the real services that `buildApp` and the jobs receive. */
export function createServices(config) {
  const logger = createLogger({ level: config.LOG_LEVEL });
  const database = createDatabase({
    databaseUrl: config.DATABASE_URL,
    poolSize: config.DATABASE_POOL_SIZE,
    logger,
  });
  return {
    config,
    logger,
    database,
    clock: { getNow: () => new Date().toISOString() },
    mailer: createMailer({ smtpUrl: config.SMTP_URL, from: config.MAIL_FROM }),
    eventBus: createEventBus({ database, logger }),
    modelClient: createModelClient(config),
    receiptVerifiers: createReceiptVerifiers(config),
  };
}

export async function closeServices({ eventBus, database }) {
  await eventBus.close();
  await database.end();
}
