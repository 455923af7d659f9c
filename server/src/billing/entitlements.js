import { FREE_ENTITLEMENT, isEntitlementActive } from '@leeward/domain/billing';
import { listEntitlements } from './repository.js';

/** Resolves to the active entitlement of `userId` that lasts longest, or else to a free one. */
export async function getEntitlement({ database, clock }, userId) {
  const entitlements = await listEntitlements(database, userId);
  const activeEntitlement = entitlements.find((entitlement) =>
    isEntitlementActive(entitlement, clock.getNow()),
  );
  return (
    activeEntitlement ?? { ...FREE_ENTITLEMENT, ...entitlements[0], tier: 'free', inTrial: false }
  );
}
