import { useTranslation } from 'react-i18next';

export function useSyncStatusText() {
  const { t } = useTranslation('account');
  return t('sync.guest');
}
