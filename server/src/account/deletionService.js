import { addMilliseconds, DAY_MS } from '@leeward/domain/localDate';
import { releaseAiData } from '../ai/accountData.js';
import { releaseBillingData } from '../billing/accountData.js';
import { releaseCircleData } from '../circles/accountData.js';
import { ACCOUNT_DELETED_TOPIC } from '../eventBus.js';
import { deleteUser, listDeletedUserIds, markUserDeleted } from './repository.js';

const DELETED_ACCOUNT_TOKEN_TTL_MS = 365 * DAY_MS;

/** Does what a cascade cannot, such as passing a Circle to its next owner. */
async function releaseFeatureData(services, userId) {
  await releaseCircleData(services, userId);
  await releaseBillingData(services, userId);
  await releaseAiData(services, userId);
}

/** Ends every session and frees the address at once. `wipeDeletedAccounts` removes the rows. */
export async function deleteAccount(services, userId) {
  const { clock, database, eventBus, logger } = services;
  const now = clock.getNow();
  const tokensExpireAt = addMilliseconds(now, DELETED_ACCOUNT_TOKEN_TTL_MS);
  await markUserDeleted(database, { userId, now, tokensExpireAt });
  await eventBus.publish(ACCOUNT_DELETED_TOPIC, { userId });
  try {
    await releaseFeatureData(services, userId);
  } catch (error) {
    logger.error({ err: error }, 'feature data was not released; the wipe job will retry');
  }
}

/** Removes every row of each deleted account. A failure on one account does not stop the others. */
export async function wipeDeletedAccounts(services) {
  for (const userId of await listDeletedUserIds(services.database)) {
    try {
      await releaseFeatureData(services, userId);
      await deleteUser(services.database, userId);
    } catch (error) {
      services.logger.error({ err: error }, 'account was not wiped; the next run will retry');
    }
  }
}
