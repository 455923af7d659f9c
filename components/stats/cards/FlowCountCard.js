import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../common/useFormatters';
import { DRAWINGS } from '../../ui';
import { ColumnChart } from '../charts/ColumnChart';
import { useTimeAxis } from '../charts/useTimeAxis';
import { CardNote, FindingCard } from './FindingCard';

function getChangeName({ recentCount, previousCount }) {
  if (recentCount === previousCount) return 'equal';
  return recentCount > previousCount ? 'higher' : 'lower';
}

export function FlowCountCard({ flows: { totalCount, comparison, points }, period }) {
  const { t } = useTranslation('stats', { keyPrefix: 'flows' });
  const { formatNumber } = useFormatters();
  const { buildAxis, describePoints } = useTimeAxis(period.bucketUnit);
  const topic = t(`topic.${period.bucketUnit}`);

  if (totalCount === 0) {
    return (
      <FindingCard topic={topic} finding={t('empty')} detail={t('hint')} drawing={DRAWINGS.wave} />
    );
  }

  const finding = comparison
    ? t(`${comparison.unit}.${getChangeName(comparison)}`, comparison)
    : t('total', { count: totalCount, dayCount: formatNumber(period.dayCount) });
  const columns = points.map(({ value, isTruncated }, index) => ({
    value,
    isFaded: isTruncated,
    isHighlighted: index === points.length - 1,
  }));
  const hasFadedBar = points[0].isTruncated && points[0].value > 0;
  return (
    <FindingCard topic={topic} finding={finding} detail={comparison && t('comparison', comparison)}>
      <ColumnChart
        columns={columns}
        axis={buildAxis(points.map((point) => point.startDate))}
        summary={`${topic}. ${describePoints(points)}`}
      />
      {hasFadedBar && <CardNote>{t(`${period.bucketUnit}.truncated`)}</CardNote>}
    </FindingCard>
  );
}
