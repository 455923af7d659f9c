import { useTranslation } from 'react-i18next';
import { findLibraryItem } from '../../content/library/catalog';
import { useRecords } from '../../stores/recordHooks';
import { Button, EmptyState } from '../ui';
import { EMPTY_STATE_DRAWINGS } from './drawings';
import { ItemSection } from './ItemSection';

export function SavedItems({ onBrowse }) {
  const { t } = useTranslation('library', { keyPrefix: 'bookmarks' });
  const items = [...useRecords('bookmarks')]
    .sort((first, second) => Date.parse(second.savedAt) - Date.parse(first.savedAt))
    .flatMap(({ id }) => findLibraryItem(id) ?? []);

  if (items.length > 0) return <ItemSection title={t('title')} items={items} />;
  return (
    <EmptyState
      drawing={EMPTY_STATE_DRAWINGS.bookmark}
      title={t('emptyTitle')}
      message={t('emptyMessage')}
    >
      <Button label={t('browse')} onPress={onBrowse} />
    </EmptyState>
  );
}
