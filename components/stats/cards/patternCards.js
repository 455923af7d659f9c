import { getLocalDate } from '@leeward/domain/localDate';
import { classifyQuitRuns } from '@leeward/domain/stats/recoveryPatterns';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../common/useFormatters';
import { useWeekdays } from '../../common/useWeekdays';
import { BarList } from '../charts/BarList';
import { ColumnChart } from '../charts/ColumnChart';
import { RatingBars } from '../charts/RatingBars';
import { FindingCard } from './FindingCard';

const MAX_VISIBLE_RUN_COUNT = 6;

/** `name` is "sleep" or "intensity", and `comparison` is a result of `compareSamples`. */
export function ComparisonCard({ name, comparison: { direction, baseline, sample } }) {
  const { t } = useTranslation('stats', { keyPrefix: `patterns.${name}` });
  const { formatNumber } = useFormatters();
  const sizes = {
    baselineSize: formatNumber(baseline.size),
    sampleSize: formatNumber(sample.size),
  };
  return (
    <FindingCard topic={t('topic')} finding={t(direction)} detail={t('detail', sizes)}>
      <RatingBars
        rows={[
          { label: t('baseline'), value: baseline.mean, color: 'primary' },
          { label: t('sample'), value: sample.mean, color: 'accent' },
        ]}
      />
    </FindingCard>
  );
}

export function WeekdayCard({ pattern: { eventCounts, peakWeekday } }) {
  const { t } = useTranslation('stats', { keyPrefix: 'patterns.weekdays' });
  const { weekdays, formatWeekday } = useWeekdays();
  const finding =
    peakWeekday === null ? t('noPeak') : t('peak', { weekday: formatWeekday(peakWeekday) });

  return (
    <FindingCard topic={t('topic')} finding={finding} detail={t('detail')}>
      <ColumnChart
        columns={weekdays.map((weekday) => ({
          value: eventCounts[weekday],
          isHighlighted: weekday === peakWeekday,
        }))}
        axis={{ columnLabels: weekdays.map((weekday) => formatWeekday(weekday, 'shortWeekday')) }}
        summary={weekdays
          .map((weekday) => `${formatWeekday(weekday)}: ${eventCounts[weekday]}`)
          .join('; ')}
      />
    </FindingCard>
  );
}

/** `track` is an item of `useJourneyTracks` with at least two runs. */
export function QuitRunCard({ track: { title, runs, maxDayCount, totalDayCount } }) {
  const { t } = useTranslation('stats');
  const { formatDate, formatNumber } = useFormatters();
  const formatDays = (count) => t('days', { count, number: formatNumber(count) });
  const findingName = maxDayCount === 0 ? 'first_day' : classifyQuitRuns(runs);
  const rows = runs.slice(-MAX_VISIBLE_RUN_COUNT).map((run) => {
    const isCurrent = run === runs.at(-1);
    const date = formatDate(getLocalDate(run.startedAt));
    return {
      label: t(isCurrent ? 'patterns.runs.current' : 'patterns.runs.past', { date }),
      valueText: formatDays(run.dayCount),
      ratio: run.dayCount / Math.max(maxDayCount, 1),
      color: isCurrent ? 'success' : 'primary',
    };
  });

  return (
    <FindingCard
      topic={title}
      finding={t(`patterns.runs.${findingName}`, { days: formatDays(maxDayCount) })}
      detail={totalDayCount > 0 && t('patterns.runs.detail', { days: formatDays(totalDayCount) })}
    >
      <BarList rows={rows} />
    </FindingCard>
  );
}
