import { useCheckout, useHasUndeliveredPurchase } from '../../stores/premium/billingHooks';
import { useEntitlement } from '../../stores/premium/useEntitlement';
import { PremiumOffer } from './PremiumOffer';
import { PurchaseSuccess } from './PurchaseSuccess';
import { UndeliveredPurchase } from './UndeliveredPurchase';

export function PaywallScreen({ navigation, route }) {
  // Signing in mounts this screen anew, so the selected product is kept in the route.
  const { feature = 'general', productId } = route.params ?? {};
  const { isPremium } = useEntitlement();
  const hasUndeliveredPurchase = useHasUndeliveredPurchase();
  const checkout = useCheckout();

  if (isPremium)
    return <PurchaseSuccess feature={feature} isRestored={checkout.action === 'restore'} />;
  if (hasUndeliveredPurchase) return <UndeliveredPurchase />;
  return (
    <PremiumOffer
      feature={feature}
      checkout={checkout}
      productId={productId}
      onSelectProduct={(selectedId) => navigation.setParams({ productId: selectedId })}
    />
  );
}
