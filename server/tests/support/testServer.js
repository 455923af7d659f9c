import { randomUUID } from 'node:crypto';
import { after } from 'node:test';
import { createTemporaryDatabase } from '../../../dev/database.js';
import { DEV_ENVIRONMENT } from '../../../dev/environment.js';
import { createFakeClock } from '../../../dev/fakes/clock.js';
import { createFakeMailer } from '../../../dev/fakes/mailer.js';
import { seedRecords } from '../../../dev/seedRecords.js';
import { buildApp } from '../../src/app.js';
import { startSession } from '../../src/auth/sessionService.js';
import { parseConfig } from '../../src/config.js';
import { migrateDatabase } from '../../src/database.js';
import { createEventBus } from '../../src/eventBus.js';
import { JOBS } from '../../src/jobs.js';
import { closeServices, createServices } from '../../src/services.js';

/**
 * Builds the real app on a new database, with a fake clock and mailer. Call it once at the top of
 * a test file; the database is dropped after the last test.
 */
export async function createTestServer({ environment, serviceOverrides } = {}) {
  const { databaseUrl, dropDatabase } = await createTemporaryDatabase();
  const config = parseConfig({ ...DEV_ENVIRONMENT, DATABASE_URL: databaseUrl, ...environment });
  const services = {
    ...createServices(config),
    clock: createFakeClock('2027-03-22T12:00:00.000Z'),
    mailer: createFakeMailer(),
    ...serviceOverrides,
  };
  await migrateDatabase({ databaseUrl, logger: services.logger });
  const app = buildApp(services);
  await app.ready();

  const otherInstances = [];
  /** Builds another instance of the server on the same database. */
  async function addInstance() {
    const instanceServices = { ...services, eventBus: createEventBus(services) };
    const instance = { app: buildApp(instanceServices), services: instanceServices };
    otherInstances.push(instance);
    await instance.app.ready();
    return instance;
  }

  after(async () => {
    for (const instance of otherInstances) {
      await instance.app.close();
      await instance.services.eventBus.close();
    }
    await app.close();
    await closeServices(services);
    await dropDatabase();
  });
  return { app, services, addInstance };
}

export function runJob({ services }, jobName) {
  return JOBS.find(({ name }) => name === jobName).run(services);
}

/**
 * Creates a signed-in user who has synced `records`, a map from a collection to its records.
 * `sendRequest(method, url, payload)` carries that user's token.
 */
export async function createTestUser(
  { app, services },
  { email = `${randomUUID()}@example.com`, records = {} } = {},
) {
  const { userId, token } = await startSession(services, { email, deviceId: randomUUID() });
  await seedRecords(services, { userId, records });
  const headers = { authorization: `Bearer ${token}` };
  return {
    id: userId,
    email,
    token,
    sendRequest: (method, url, payload) => app.inject({ method, url, payload, headers }),
  };
}
