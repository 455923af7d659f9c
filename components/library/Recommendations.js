import { recommendLibraryItems } from '@leeward/domain/libraryRecommendations';
import { useTranslation } from 'react-i18next';
import { LIBRARY_ITEMS } from '../../content/library/catalog';
import { usePreferences, useProfile } from '../../stores/recordHooks';
import { useJourneyTracks } from '../common/useJourneyTracks';
import { FeaturedCard } from './FeaturedCard';
import { ItemSection } from './ItemSection';

function useRecommendations() {
  const profile = useProfile();
  const preferences = usePreferences();
  const quitTracks = useJourneyTracks().filter((track) => track.quitPlan);
  const recommendations = recommendLibraryItems({
    items: LIBRARY_ITEMS,
    profile,
    preferences,
    quitTracks,
  });
  return {
    items: recommendations.map(({ item }) => item),
    reasonsById: Object.fromEntries(recommendations.map(({ item, reason }) => [item.id, reason])),
  };
}

export function Recommendations() {
  const { t } = useTranslation('library');
  const { items, reasonsById } = useRecommendations();
  const featuredArticle = items.find((item) => item.kind === 'article');
  const otherItems = items.filter((item) => item !== featuredArticle);
  const focuses = [...new Set(otherItems.map((item) => item.focus))];

  return (
    <>
      <FeaturedCard article={featuredArticle} reason={reasonsById[featuredArticle.id]} />
      {focuses.map((focus) => (
        <ItemSection
          key={focus}
          title={t(`focuses.${focus}`)}
          items={otherItems.filter((item) => item.focus === focus)}
          reasonsById={reasonsById}
        />
      ))}
    </>
  );
}
