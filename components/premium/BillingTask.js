import { useEffect } from 'react';
import { useServices } from '../../contexts/ServicesContext';
import { useEntitlementRefresh, useHasSession } from '../../stores/premium/billingHooks';
import { useEntitlement } from '../../stores/premium/useEntitlement';

function EntitlementRefresher() {
  const { billing } = useServices();
  const { refetch } = useEntitlementRefresh();
  const isRenewalDue = useEntitlement().phase === 'unconfirmed';

  useEffect(() => billing.subscribe(() => refetch()), [billing, refetch]);
  useEffect(() => {
    if (isRenewalDue) refetch();
  }, [isRenewalDue, refetch]);

  return null;
}

/** Keeps the entitlement current, and delivers purchases that complete outside the paywall. */
export function BillingTask() {
  return useHasSession() ? <EntitlementRefresher /> : null;
}
