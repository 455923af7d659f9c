import { ACHIEVEMENT_GROUPS } from '@leeward/domain/achievements';
import { useTranslation } from 'react-i18next';
import { useAchievementProgress } from '../../../stores/journey/useAchievementProgress';
import { Card, Overline, Screen, StackHeader } from '../../ui';
import { MessageCard } from '../MessageCard';
import { AchievementGrid } from './AchievementGrid';

export function AchievementsScreen() {
  const { t } = useTranslation('journey');
  const { progress, unlockedCount } = useAchievementProgress();

  return (
    <Screen header={<StackHeader title={t('achievements.title')} />}>
      <MessageCard
        overline={t('achievements.earned')}
        title={t('achievements.progress', { count: unlockedCount, targetCount: progress.length })}
        message={t(unlockedCount > 0 ? 'achievements.message' : 'achievements.emptyMessage')}
      />
      {Object.keys(ACHIEVEMENT_GROUPS).map((group) => (
        <Card key={group}>
          <Overline role="heading">{t(`achievements.groups.${group}`)}</Overline>
          <AchievementGrid
            achievements={progress.filter((achievement) => achievement.group === group)}
            columnCount={3}
          />
        </Card>
      ))}
    </Screen>
  );
}
