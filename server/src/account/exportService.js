import { COLLECTIONS } from '@leeward/domain/records/collections';
import { exportAiData } from '../ai/accountData.js';
import { listSessions } from '../auth/repository.js';
import { exportBillingData } from '../billing/accountData.js';
import { exportCircleData } from '../circles/accountData.js';
import { exportModerationData } from '../moderation/accountData.js';
import { iterateRecords } from '../sync/repository.js';
import { findUser } from './repository.js';

/** Resolves to everything that the server holds about `userId`. A long list is an iterator of pages. */
export async function exportAccount(services, userId) {
  const { clock, database } = services;
  const records = {};
  for (const collection of COLLECTIONS) {
    records[collection] = iterateRecords(database, { userId, collection });
  }
  return {
    user: await findUser(database, userId),
    sessions: await listSessions(database, { userId, now: clock.getNow() }),
    records,
    billing: await exportBillingData(services, userId),
    ai: await exportAiData(services, userId),
    circles: await exportCircleData(services, userId),
    moderation: await exportModerationData(services, userId),
  };
}
