import { useTranslation } from 'react-i18next';
import { useFormatters } from '../common/useFormatters';

/** Returns `formatDayCount(count)`, which gives text such as "1 day" or "1,826 days". */
export function useDayCountText() {
  const { t } = useTranslation('journey');
  const { formatNumber } = useFormatters();
  return (count) => t('dayCount', { count, number: formatNumber(count) });
}
