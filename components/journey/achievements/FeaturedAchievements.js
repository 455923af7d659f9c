import { selectFeaturedAchievements } from '@leeward/domain/achievements';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useAchievementProgress } from '../../../stores/journey/useAchievementProgress';
import { SectionHeading } from '../SectionHeading';
import { AchievementGrid } from './AchievementGrid';

const FEATURED_COUNT = 4;

export function FeaturedAchievements() {
  const { t } = useTranslation('journey');
  const navigation = useNavigation();
  const { progress, unlockedCount } = useAchievementProgress();
  const text = t('achievements.progress', { count: unlockedCount, targetCount: progress.length });

  return (
    <>
      <SectionHeading
        title={t('achievements.title')}
        link={{
          text,
          label: t('achievements.seeAll', { progress: text }),
          onPress: () => navigation.navigate('Achievements'),
        }}
      />
      <AchievementGrid
        achievements={selectFeaturedAchievements({ progress, itemCount: FEATURED_COUNT })}
        columnCount={FEATURED_COUNT}
      />
    </>
  );
}
