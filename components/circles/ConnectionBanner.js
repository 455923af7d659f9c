import { useAccount } from '../../stores/account/useAccount';
import { useIsChatDisconnected } from '../../stores/circles/chatHooks';
import { OfflineBanner } from '../common/OfflineBanner';
import { SessionExpiredBanner } from '../common/SessionExpiredBanner';

export function ConnectionBanner() {
  const { isSessionExpired } = useAccount();
  const isDisconnected = useIsChatDisconnected();

  if (isSessionExpired) return <SessionExpiredBanner />;
  return isDisconnected ? <OfflineBanner /> : null;
}
