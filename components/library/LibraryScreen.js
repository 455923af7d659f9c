import { matchesFocus } from '@leeward/domain/libraryRecommendations';
import { MAX_LABEL_LENGTH } from '@leeward/domain/limits';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { LIBRARY_ITEMS, TOPICS } from '../../content/library/catalog';
import { Column, IconButton, Row, Screen, StackHeader, TextField } from '../ui';
import { FilterChips } from './FilterChips';
import { ItemSection } from './ItemSection';
import { Recommendations } from './Recommendations';
import { SavedItems } from './SavedItems';
import { SearchResults } from './SearchResults';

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

function FilteredItems({ filter, onBrowse }) {
  const { t } = useTranslation('library');
  if (filter === 'forYou') return <Recommendations />;
  if (filter === 'saved') return <SavedItems onBrowse={onBrowse} />;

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

export function LibraryScreen() {
  const { t } = useTranslation('library');
  const [query, setQuery] = useState('');
  const [filter, setFilter] = useState('forYou');

  return (
    <Screen header={<StackHeader title={t('title')} />}>
      <SearchField query={query} onChange={setQuery} />
      {query.trim() ? (
        <SearchResults query={query} onBrowse={() => setQuery('')} />
      ) : (
        <>
          <FilterChips value={filter} onChange={setFilter} />
          <FilteredItems filter={filter} onBrowse={() => setFilter('forYou')} />
        </>
      )}
    </Screen>
  );
}
