import { useTranslation } from 'react-i18next';
import { SkyCard } from '../common/SkyCard';
import { Text } from '../ui';
import { useOpenItem } from './useOpenItem';

export function FeaturedCard({ article, reason }) {
  const { t } = useTranslation('library');
  const openItem = useOpenItem();
  const title = t(`items.${article.id}.title`);
  const readingTime = t('readingTime', { count: article.minuteCount });
  const overline = `${t(`reasons.${reason.type}`, reason)} · ${readingTime}`;

  return (
    <SkyCard
      label={`${title}, ${overline}`}
      overline={overline}
      background={article.background}
      onPress={() => openItem(article)}
    >
      <Text variant="title">{title}</Text>
    </SkyCard>
  );
}
