import { getLocalDate } from '@leeward/domain/localDate';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../common/useFormatters';

export function useRecordedDateText({ createdAt }) {
  const { t } = useTranslation('whyVideo');
  const { formatDate } = useFormatters();
  return t('recordedOn', { date: formatDate(getLocalDate(createdAt)) });
}
