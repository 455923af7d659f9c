import { useNavigation } from '@react-navigation/native';
import { useHasSession } from '../../stores/premium/billingHooks';

/** Returns the handler of Restore. A guest signs in, after which BillingTask delivers any purchase. */
export function useRestoreHandler(checkout) {
  const navigation = useNavigation();
  return useHasSession() ? checkout.restorePurchases : () => navigation.navigate('SignIn');
}
