import { useTranslation } from 'react-i18next';
import { LineIllustration, ListRow } from '../ui';
import { ITEM_DRAWINGS } from './drawings';
import { useOpenItem } from './useOpenItem';

/** `reason` is optional, and comes from `recommendLibraryItems`. */
export function ItemRow({ item, reason }) {
  const { t } = useTranslation('library');
  const openItem = useOpenItem();
  const details = t(`details.${item.kind}`, { count: item.minuteCount });
  return (
    <ListRow
      title={t(`items.${item.id}.title`)}
      subtitle={reason ? `${details} · ${t(`reasons.${reason.type}`, reason)}` : details}
      leading={<LineIllustration drawing={ITEM_DRAWINGS[item.id]} size={60} />}
      onPress={() => openItem(item)}
    />
  );
}
