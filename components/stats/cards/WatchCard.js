import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../common/useFormatters';
import { buildCirclePath } from '../../ui';
import { FindingCard } from './FindingCard';

const WATCH_DRAWING = {
  inkPath:
    'M26 19h12a6 6 0 0 1 6 6v14a6 6 0 0 1-6 6H26a6 6 0 0 1-6-6V25a6 6 0 0 1 6-6M25 19l2-8h10l2 8M25 45l2 8h10l2-8M47 27v5',
  accentPath: buildCirclePath(32, 32, 6),
};

export function WatchCard({ watch: { sessionCount, ratingCount, meanRating } }) {
  const { t } = useTranslation('stats', { keyPrefix: 'watch' });
  const { formatNumber } = useFormatters();
  const detail =
    meanRating === null
      ? t('unrated')
      : t('rating', { count: ratingCount, mean: formatNumber(meanRating) });
  return (
    <FindingCard
      topic={t('topic')}
      finding={t('finding', { count: sessionCount })}
      detail={detail}
      drawing={WATCH_DRAWING}
    />
  );
}
