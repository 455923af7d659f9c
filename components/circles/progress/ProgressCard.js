import { useTranslation } from 'react-i18next';
import { SkyCard } from '../../common/SkyCard';
import { Text } from '../../ui';

/** `authorName` is left out for the user's own card. */
export function ProgressCard({ card, authorName, isPreview = false }) {
  const { t } = useTranslation('circles');
  const overline = t(isPreview ? 'card.preview' : 'card.overline', {
    name: authorName ?? t('you'),
  });
  const figure = t(`card.${card.metric}.figure`, { count: card.count });
  const caption = card.label ?? t(`card.${card.metric}.caption`);
  return (
    <SkyCard
      accessible
      role="group"
      aria-label={`${overline}, ${figure}, ${caption}`}
      overline={overline}
      background={card.background}
    >
      <Text variant="display">{figure}</Text>
      <Text variant="caption">{caption}</Text>
    </SkyCard>
  );
}
