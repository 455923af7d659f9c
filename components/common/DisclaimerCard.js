import { useTranslation } from 'react-i18next';
import { FactCard } from './FactCard';
import { useSupportRegion } from './useSupportRegion';

const FACT_ICONS = { service: 'life-buoy', withdrawal: 'alert-triangle', emergency: 'phone' };

export function DisclaimerCard() {
  const { t } = useTranslation('onboarding');
  const number = useSupportRegion().emergencyNumber ?? t('disclaimer.unknownNumber');
  return <FactCard keyPrefix="disclaimer.facts" icons={FACT_ICONS} textValues={{ number }} />;
}
