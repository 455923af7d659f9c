import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../common/useFormatters';
import { FigureRow } from '../FigureRow';
import { HeroCard } from '../HeroCard';

export function OverviewCard({ statistics: { period, flows, checkInCount, activeDateCount } }) {
  const { t } = useTranslation('stats');
  const { formatDate, formatNumber } = useFormatters();
  const dateStyle = period.bucketUnit === 'month' ? 'medium' : 'short';
  const buildFigure = (name, count) => ({
    label: t(`overview.${name}`, { count }),
    valueText: formatNumber(count),
  });

  return (
    <HeroCard
      overline={t('overview.period', {
        startDate: formatDate(period.startDate, dateStyle),
        endDate: formatDate(period.endDate, dateStyle),
      })}
    >
      <FigureRow
        figures={[
          buildFigure('flows', flows.totalCount),
          buildFigure('checkIns', checkInCount),
          buildFigure('activeDays', activeDateCount),
        ]}
      />
    </HeroCard>
  );
}
