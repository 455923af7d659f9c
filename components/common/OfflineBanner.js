import { useTranslation } from 'react-i18next';
import { Banner } from '../ui';

export function OfflineBanner() {
  const { t } = useTranslation();
  return <Banner icon="wifi-off" message={t('offline')} />;
}
