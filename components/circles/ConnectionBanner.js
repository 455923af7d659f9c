import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useAccount } from '../../stores/account/useAccount';
import { useIsChatDisconnected } from '../../stores/circles/chatHooks';
import { OfflineBanner } from '../common/OfflineBanner';
import { Banner } from '../ui';

export function ConnectionBanner() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isSessionExpired } = useAccount();
  const isDisconnected = useIsChatDisconnected();

  if (isSessionExpired) {
    const action = { label: t('signIn'), onPress: () => navigation.navigate('SignIn') };
    return <Banner variant="accent" message={t('errors.unauthorized')} action={action} />;
  }
  return isDisconnected ? <OfflineBanner /> : null;
}
