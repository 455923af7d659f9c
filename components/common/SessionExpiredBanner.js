import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useAccount } from '../../stores/account/useAccount';
import { Banner } from '../ui';

/** Leads to sign-in while the session is expired. Otherwise it renders nothing. */
export function SessionExpiredBanner() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (!useAccount().isSessionExpired) return null;

  const action = { label: t('signIn'), onPress: () => navigation.navigate('SignIn') };
  return <Banner variant="accent" message={t('errors.unauthorized')} action={action} />;
}
