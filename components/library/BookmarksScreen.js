import { useTranslation } from 'react-i18next';
import { findLibraryItem } from '../../content/library/catalog';
import { useRecords } from '../../stores/recordHooks';
import { Button, EmptyState, ListSection, Screen, StackHeader, useGoBack } from '../ui';
import { EMPTY_STATE_DRAWINGS } from './drawings';
import { ItemRow } from './ItemRow';

export function BookmarksScreen() {
  const { t } = useTranslation('library', { keyPrefix: 'bookmarks' });
  const goBack = useGoBack();
  const items = [...useRecords('bookmarks')]
    .sort((first, second) => Date.parse(second.savedAt) - Date.parse(first.savedAt))
    .flatMap(({ id }) => findLibraryItem(id) ?? []);

  return (
    <Screen header={<StackHeader title={t('title')} />}>
      {items.length > 0 ? (
        <ListSection>
          {items.map((item) => (
            <ItemRow key={item.id} item={item} />
          ))}
        </ListSection>
      ) : (
        <EmptyState
          drawing={EMPTY_STATE_DRAWINGS.bookmark}
          title={t('emptyTitle')}
          message={t('emptyMessage')}
        >
          <Button label={t('browse')} onPress={goBack} />
        </EmptyState>
      )}
    </Screen>
  );
}
