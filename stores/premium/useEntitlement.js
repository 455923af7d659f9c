import {
  FREE_ENTITLEMENT,
  getSubscriptionPhase,
  isEntitlementActive,
} from '@leeward/domain/billing';
import { useNow } from '../deviceHooks';
import { useLocalValue } from '../valueHooks';
import { ENTITLEMENT_VALUE_NAME } from './billingStore';

/** Returns the entitlement that the server last reported. Premium holds until its `expiresAt`. */
export function useEntitlement() {
  const [entitlement] = useLocalValue(ENTITLEMENT_VALUE_NAME, FREE_ENTITLEMENT);
  const now = useNow();
  return {
    ...entitlement,
    isPremium: isEntitlementActive(entitlement, now),
    phase: getSubscriptionPhase(entitlement, now),
  };
}
