import { MIN_TREND_SIGNAL_COUNT, SIGNAL_SCALES } from '@leeward/domain/stats/signalTrends';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../common/useFormatters';
import { DRAWINGS } from '../../ui';
import { LineChart } from '../charts/LineChart';
import { METRIC_COLORS, SignalBars } from '../charts/SignalBars';
import { useTimeAxis } from '../charts/useTimeAxis';
import { CheckInButton } from '../CheckInButton';
import { FindingCard } from './FindingCard';

function TrendCard({ trend: { metric, mean, comparison, points }, checkInCount, period }) {
  const { t } = useTranslation('stats', { keyPrefix: 'trends' });
  const { formatNumber } = useFormatters();
  const { buildAxis, describePoints } = useTimeAxis(period.bucketUnit);
  const { direction, baseline, sample } = comparison;
  const topic = t(`${metric}.topic`);
  const figures = {
    checkInCount: formatNumber(checkInCount),
    mean: formatNumber(mean),
    earlierMean: formatNumber(baseline.mean),
    laterMean: formatNumber(sample.mean),
  };

  return (
    <FindingCard
      topic={topic}
      finding={t(`${metric}.${direction ?? 'mean'}`, figures)}
      detail={t(direction ? 'comparisonDetail' : 'meanDetail', figures)}
    >
      <LineChart
        values={points.map((point) => point.value)}
        scale={SIGNAL_SCALES[metric]}
        color={METRIC_COLORS[metric]}
        axis={buildAxis(points.map((point) => point.startDate))}
        summary={`${topic}. ${describePoints(points)}`}
      />
    </FindingCard>
  );
}

export function SignalTrends({ trends, checkInCount, period }) {
  const { t } = useTranslation('stats', { keyPrefix: 'trends' });

  if (checkInCount >= MIN_TREND_SIGNAL_COUNT) {
    return trends.map((trend) => (
      <TrendCard key={trend.metric} trend={trend} checkInCount={checkInCount} period={period} />
    ));
  }

  const means = Object.fromEntries(trends.map(({ metric, mean }) => [metric, mean]));
  return (
    <FindingCard
      topic={t('topic')}
      finding={t('tooFew')}
      detail={t('hint', { count: checkInCount, minCount: MIN_TREND_SIGNAL_COUNT })}
      drawing={checkInCount === 0 && DRAWINGS.chart}
    >
      {checkInCount > 0 && <SignalBars ratings={means} />}
      <CheckInButton variant="secondary" isCompact />
    </FindingCard>
  );
}
