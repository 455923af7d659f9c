import { DAYS_PER_WEEK } from '@leeward/domain/stats/periods';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../common/useFormatters';

const MAX_ANNOUNCED_POINT_COUNT = 13;

/** Returns functions that label a series whose points each cover one `bucketUnit`. */
export function useTimeAxis(bucketUnit) {
  const { t } = useTranslation('stats');
  const { formatDate, formatNumber } = useFormatters();
  const dateStyle = bucketUnit === 'month' ? 'shortMonth' : 'short';

  /** Returns the `axis` of XAxis for the start dates of the points. */
  function buildAxis(dates) {
    if (bucketUnit === 'day' && dates.length === DAYS_PER_WEEK) {
      return { columnLabels: dates.map((date) => formatDate(date, 'shortWeekday')) };
    }
    return { startLabel: formatDate(dates[0], dateStyle), endLabel: t(`axis.end.${bucketUnit}`) };
  }

  /** Lists the newest `{ startDate, value }` points for a screen reader, omitting null values. */
  function describePoints(points) {
    const descriptions = points
      .filter((point) => point.value !== null)
      .slice(-MAX_ANNOUNCED_POINT_COUNT)
      .map(({ startDate, value }) => `${formatDate(startDate, dateStyle)}: ${formatNumber(value)}`);
    return t(`axis.summary.${bucketUnit}`, { values: descriptions.join('; ') });
  }

  return { buildAxis, describePoints };
}
