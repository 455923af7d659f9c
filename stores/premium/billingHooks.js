import { useMutation, useQuery } from '@tanstack/react-query';
import { useStore } from 'zustand';
import { useServices } from '../../contexts/ServicesContext';
import { useStores } from '../../contexts/StoresContext';
import { useAccount } from '../account/useAccount';

const DELIVERY_RETRY_INTERVAL_MS = 60_000;
const CHECKOUT_MUTATION_KEY = ['billing', 'checkout'];

export function useHasSession() {
  const { isSignedIn, isSessionExpired } = useAccount();
  return isSignedIn && !isSessionExpired;
}

export function useHasUndeliveredPurchase() {
  return useStore(useStores().billingStore, (state) => state.hasUndeliveredPurchase);
}

/** Returns the query of the store's plans. Prices and trial eligibility are never cached. */
export function useProducts() {
  const { billing } = useServices();
  return useQuery({
    queryKey: ['billing', 'products'],
    queryFn: () => billing.getProducts(),
    gcTime: 0,
    meta: { isPersisted: false },
  });
}

/**
 * Returns the query that refreshes the entitlement on mount, in the foreground and on reconnection.
 * With `shouldVerifyAll`, the server also asks the store again about purchases that it already has.
 */
export function useEntitlementRefresh({ shouldVerifyAll = false } = {}) {
  const { billingStore } = useStores();
  const hasUndeliveredPurchase = useHasUndeliveredPurchase();
  return useQuery({
    queryKey: ['billing', 'refresh', { shouldVerifyAll }],
    async queryFn() {
      await billingStore.getState().refreshEntitlement({ shouldVerifyAll });
      return null;
    },
    enabled: useHasSession(),
    // A query without data ignores `refetch` during its first fetch, which would drop a purchase.
    initialData: null,
    staleTime: 0,
    refetchInterval: hasUndeliveredPurchase && DELIVERY_RETRY_INTERVAL_MS,
    meta: { isPersisted: false },
  });
}

/** Runs one purchase or restore at a time. `action`, `result` and `error` are those of the latest. */
export function useCheckout() {
  const { billingStore, queryClient } = useStores();
  const { purchaseProduct, restorePurchases } = billingStore.getState();
  const mutation = useMutation({
    mutationKey: CHECKOUT_MUTATION_KEY,
    mutationFn: ({ action, productId, allowTransfer }) =>
      action === 'purchase' ? purchaseProduct(productId) : restorePurchases({ allowTransfer }),
  });

  function startAction(request) {
    const isRunning = queryClient.isMutating({ mutationKey: CHECKOUT_MUTATION_KEY }) > 0;
    if (!isRunning) mutation.mutate(request);
  }

  return {
    result: mutation.data,
    error: mutation.error,
    action: mutation.variables?.action,
    isPending: mutation.isPending,
    purchaseProduct: (productId) => startAction({ action: 'purchase', productId }),
    restorePurchases: () => startAction({ action: 'restore', allowTransfer: false }),
    transferPurchases: () => startAction({ action: 'restore', allowTransfer: true }),
    clearResult: mutation.reset,
  };
}
