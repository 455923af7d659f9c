import { useLocalValue } from '../valueHooks';

const FREE_ENTITLEMENT = { tier: 'free', productId: null, expiresAt: null, inTrial: false };

export function useEntitlement() {
  const [entitlement] = useLocalValue('entitlement', FREE_ENTITLEMENT);
  return { ...entitlement, isPremium: entitlement.tier === 'premium' };
}
