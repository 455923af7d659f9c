import { randomUUID } from 'node:crypto';
import { after } from 'node:test';
import { createTemporaryDatabase } from '../../../dev/database.js';
import { createFakeClock } from '../../../dev/fakes/clock.js';
import { createFakeMailer } from '../../../dev/fakes/mailer.js';
import { buildApp } from '../../src/app.js';
import { startSession } from '../../src/auth/sessionService.js';
import { parseConfig } from '../../src/config.js';
import { migrateDatabase } from '../../src/database.js';
import { closeServices, createServices } from '../../src/services.js';

const TEST_ENVIRONMENT = {
  SMTP_URL: 'smtp://127.0.0.1:2525',
  MAIL_FROM: 'hello@leeward.example',
  SUPPORT_EMAIL: 'support@leeward.example',
  PUBLIC_URL: 'https://leeward.example',
  LOG_LEVEL: 'error',
};

/**
 * Builds the real app on a new database, with a fake clock and mailer. Call it once at the top of
 * a test file; the database is dropped after the last test.
 */
export async function createTestServer({ environment, serviceOverrides } = {}) {
  const { databaseUrl, dropDatabase } = await createTemporaryDatabase();
  const config = parseConfig({ ...TEST_ENVIRONMENT, DATABASE_URL: databaseUrl, ...environment });
  const services = {
    ...createServices(config),
    clock: createFakeClock('2027-03-22T12:00:00.000Z'),
    mailer: createFakeMailer(),
    ...serviceOverrides,
  };
  await migrateDatabase({ databaseUrl, logger: services.logger });
  const app = buildApp(services);
  await app.ready();

  after(async () => {
    await app.close();
    await closeServices(services);
    await dropDatabase();
  });
  return { app, services };
}

/** Creates a signed-in user. `sendRequest(method, url, payload)` carries that user's token. */
export async function createTestUser(
  { app, services },
  { email = `${randomUUID()}@example.com` } = {},
) {
  const { userId, token } = await startSession(services, { email, deviceId: randomUUID() });
  const headers = { authorization: `Bearer ${token}` };
  return {
    id: userId,
    email,
    token,
    sendRequest: (method, url, payload) => app.inject({ method, url, payload, headers }),
  };
}
