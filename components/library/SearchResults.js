import { buildSearchIndex, searchLibrary } from '@leeward/domain/librarySearch';
import { classifyMessageRisk, isCrisisRisk } from '@leeward/domain/messageRisk';
import { memo, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { findLibraryItem } from '../../content/library/catalog';
import { listSearchDocuments } from '../../content/library/searchDocuments';
import { CrisisCard } from '../common/CrisisCard';
import { Button, EmptyState, useAnnouncement } from '../ui';
import { EMPTY_STATE_DRAWINGS } from './drawings';
import { ItemSection } from './ItemSection';

function useMatchingItems(query) {
  const { i18n } = useTranslation();
  const resources = i18n.getResourceBundle(i18n.language, 'library');
  const index = useMemo(() => buildSearchIndex(listSearchDocuments(resources)), [resources]);
  return searchLibrary({ index, query }).map(findLibraryItem);
}

export const SearchResults = memo(function SearchResults({ query, onBrowse }) {
  const { t } = useTranslation('library', { keyPrefix: 'search' });
  const items = useMatchingItems(query);
  const resultCountText = t('resultCount', { count: items.length });
  const risk = classifyMessageRisk(query);
  const isCrisis = isCrisisRisk(risk);
  // CrisisCard announces itself, and a second announcement would interrupt it.
  useAnnouncement(isCrisis ? null : resultCountText);

  return (
    <>
      {isCrisis && <CrisisCard risk={risk} />}
      <ItemSection title={resultCountText} items={items} />
      {items.length === 0 && !isCrisis && (
        <EmptyState
          drawing={EMPTY_STATE_DRAWINGS.book}
          title={t('emptyTitle')}
          message={t('emptyMessage')}
        >
          <Button label={t('browse')} variant="secondary" onPress={onBrowse} />
        </EmptyState>
      )}
    </>
  );
});
