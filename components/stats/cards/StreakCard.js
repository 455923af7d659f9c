import { useTranslation } from 'react-i18next';
import { ActivityGrid } from '../charts/ActivityGrid';
import { useTimeAxis } from '../charts/useTimeAxis';
import { FindingCard } from './FindingCard';

export function StreakCard({ streak: { currentDayCount, maxDayCount, days } }) {
  const { t } = useTranslation('stats', { keyPrefix: 'streak' });
  const { buildAxis } = useTimeAxis('day');
  const activeCount = days.filter((day) => day.isActive).length;
  return (
    <FindingCard
      topic={t('topic')}
      finding={t('finding', { count: currentDayCount })}
      detail={t('detail', { count: maxDayCount })}
    >
      <ActivityGrid
        days={days}
        axis={buildAxis(days.map((day) => day.date))}
        summary={t('summary', { activeCount, dayCount: days.length })}
      />
    </FindingCard>
  );
}
