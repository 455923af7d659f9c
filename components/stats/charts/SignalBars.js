import { SIGNAL_SCALES } from '@leeward/domain/stats/signalTrends';
import { useTranslation } from 'react-i18next';
import { RatingBars } from './RatingBars';

export const METRIC_COLORS = { mood: 'success', craving: 'accent', sleep: 'primary' };

/** `ratings` is `{ mood, craving, sleep }`. */
export function SignalBars({ ratings }) {
  const { t } = useTranslation('stats');
  const rows = Object.entries(SIGNAL_SCALES).map(([metric, { max }]) => ({
    label: t(`trends.${metric}.topic`),
    value: ratings[metric],
    max,
    color: METRIC_COLORS[metric],
  }));
  return <RatingBars rows={rows} />;
}
