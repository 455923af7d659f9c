import { addDays, getLocalDate } from '@leeward/domain/localDate';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../../contexts/ServicesContext';
import { useFormatters } from '../useFormatters';

/** Returns `getTimestampText(instant)`, which gives text such as "Today, 9:12 pm". */
export function useTimestampText() {
  const { t } = useTranslation('aiChat', { keyPrefix: 'chat.timestamp' });
  const { clock } = useServices();
  const { formatDate, formatInstantTime } = useFormatters();

  return (instant) => {
    const today = getLocalDate(clock.getNow());
    const date = getLocalDate(instant);
    const time = formatInstantTime(instant);
    if (date === today) return t('today', { time });
    if (date === addDays(today, -1)) return t('yesterday', { time });
    return t('earlier', { date: formatDate(date), time });
  };
}
