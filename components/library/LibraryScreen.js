import { matchesFocus } from '@leeward/domain/libraryRecommendations';
import { MAX_LABEL_LENGTH } from '@leeward/domain/limits';
import { useCallback, useDeferredValue, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { LIBRARY_ITEMS, TOPICS } from '../../content/library/catalog';
import { Column, IconButton, Row, Screen, SegmentedControl, StackHeader, TextField } from '../ui';
import { ItemSection } from './ItemSection';
import { Recommendations } from './Recommendations';
import { SearchResults } from './SearchResults';

const FILTERS = ['forYou', 'anxiety', 'cravings', 'exercises'];

function SearchField({ query, onChange }) {
  const { t } = useTranslation('library', { keyPrefix: 'search' });
  return (
    <Row>
      <Column isFlexible>
        <TextField
          label={t('label')}
          placeholder={t('label')}
          isLabelHidden
          icon="search"
          autoCapitalize="none"
          enterKeyHint="search"
          maxLength={MAX_LABEL_LENGTH}
          value={query}
          onChangeText={onChange}
        />
      </Column>
      {query !== '' && <IconButton icon="x" label={t('clear')} onPress={() => onChange('')} />}
    </Row>
  );
}

function FilteredItems({ filter }) {
  const { t } = useTranslation('library');
  if (filter === 'forYou') return <Recommendations />;

  const items = LIBRARY_ITEMS.filter((item) =>
    filter === 'exercises' ? item.kind === 'exercise' : matchesFocus(item, filter),
  );
  return Object.keys(TOPICS).map((topic) => (
    <ItemSection
      key={topic}
      title={t(`topics.${topic}`)}
      items={items.filter((item) => item.topic === topic)}
    />
  ));
}

export function LibraryScreen({ navigation }) {
  const { t } = useTranslation('library');
  const [query, setQuery] = useState('');
  // The first search builds the index and the risk patterns, which must not delay the typed text.
  const searchedQuery = useDeferredValue(query);
  const clearQuery = useCallback(() => setQuery(''), []);
  const [filter, setFilter] = useState('forYou');

  const bookmarksButton = (
    <IconButton
      icon="bookmark"
      label={t('bookmarks.title')}
      onPress={() => navigation.navigate('Bookmarks')}
    />
  );
  return (
    <Screen header={<StackHeader title={t('title')} actions={bookmarksButton} />}>
      <SearchField query={query} onChange={setQuery} />
      {searchedQuery.trim() ? (
        <SearchResults query={searchedQuery} onBrowse={clearQuery} />
      ) : (
        <>
          <SegmentedControl
            label={t('filters.label')}
            options={FILTERS.map((value) => ({ value, label: t(`filters.${value}`) }))}
            value={filter}
            onChange={setFilter}
          />
          <FilteredItems filter={filter} />
        </>
      )}
    </Screen>
  );
}
