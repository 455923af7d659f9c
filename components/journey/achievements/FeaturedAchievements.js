import { selectFeaturedAchievements } from '@leeward/domain/achievements';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { useAchievementProgress } from '../../../stores/journey/useAchievementProgress';
import { SectionHeading } from '../SectionHeading';
import { AchievementGrid } from './AchievementGrid';

const MIN_FOUR_COLUMN_WIDTH = 360;

export function FeaturedAchievements() {
  const { t } = useTranslation('journey');
  const navigation = useNavigation();
  const { progress, unlockedCount } = useAchievementProgress();
  const itemCount = useWindowDimensions().width >= MIN_FOUR_COLUMN_WIDTH ? 4 : 3;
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
        achievements={selectFeaturedAchievements({ progress, itemCount })}
        columnCount={itemCount}
      />
    </>
  );
}
