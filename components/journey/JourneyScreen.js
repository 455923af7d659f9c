import { useTranslation } from 'react-i18next';
import { Screen, TabHeader } from '../ui';

export function JourneyScreen() {
  const { t } = useTranslation();
  return <Screen header={<TabHeader title={t('tabs.Journey')} />} />;
}
