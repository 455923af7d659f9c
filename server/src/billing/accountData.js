import { getEntitlement } from './entitlements.js';
import { deleteSubscriptions, listSubscriptions } from './repository.js';

export async function exportBillingData(services, userId) {
  return {
    entitlement: await getEntitlement(services, userId),
    subscriptions: await listSubscriptions(services.database, userId),
  };
}

/** Frees the subscriptions as soon as the account is deleted, so that a new account can restore them. */
export function releaseBillingData({ database }, userId) {
  return deleteSubscriptions(database, userId);
}
