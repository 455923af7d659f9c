import { MAX_INTENSITY } from '@leeward/domain/limits';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../common/useFormatters';
import { BarList } from './BarList';

/** `rows` is a list of `{ label, value, max?, color }`. A null `value` is shown as not rated. */
export function RatingBars({ rows }) {
  const { t } = useTranslation('stats');
  const { formatNumber } = useFormatters();

  function buildBarRow({ label, value, max = MAX_INTENSITY, color }) {
    if (value === null) return { label, color, valueText: t('unrated'), ratio: 0 };
    const valueText = t('rating', { value: formatNumber(value), max });
    return { label, color, valueText, ratio: value / max };
  }

  return <BarList rows={rows.map(buildBarRow)} />;
}
