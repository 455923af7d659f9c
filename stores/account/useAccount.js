import { useStores } from '../../contexts/StoresContext';
import { useLocalValue } from '../valueHooks';

/** `isSignedIn` stays true while the session is expired, because the account's data stays open. */
export function useAccount() {
  const { accountId } = useStores();
  const [email] = useLocalValue('email');
  const [isSessionExpired] = useLocalValue('isSessionExpired', false);
  return { accountId, email, isSignedIn: accountId !== null, isSessionExpired };
}
