import { useTranslation } from 'react-i18next';
import { Text } from '../../ui';
import { HorizonCard } from '../HorizonCard';

/** `authorName` is left out for the user's own card. */
export function ProgressCard({ card, authorName, isPreview = false }) {
  const { t } = useTranslation('circles');
  const overline = t(isPreview ? 'card.preview' : 'card.overline', {
    name: authorName ?? t('you'),
  });
  const figure = t(`card.${card.metric}.figure`, { count: card.count });
  const caption = card.label ?? t(`card.${card.metric}.caption`);
  return (
    <HorizonCard
      label={`${overline}, ${figure}, ${caption}`}
      overline={overline}
      caption={caption}
      background={card.background}
    >
      <Text variant="display">{figure}</Text>
    </HorizonCard>
  );
}
