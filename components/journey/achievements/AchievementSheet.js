import { getLocalDate } from '@leeward/domain/localDate';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../common/useFormatters';
import { Banner, Button, Card, ProgressBar, Sheet, Text } from '../../ui';
import { AchievementBadge } from './AchievementBadge';

// The screen on which the user can earn an achievement straight away.
const ACTION_ROUTE_NAMES = {
  first_checkin: 'DailySignal',
  shortcut_flow: 'Widgets',
  why_video: 'Why',
  safety_plan: 'SafetyPlan',
  support_contact: 'Helplines',
  reminder: 'Reminders',
  bookmarks: 'Library',
};

export function AchievementSheet({ achievement, onClose }) {
  const { t } = useTranslation('journey');
  const navigation = useNavigation();
  const { formatDate } = useFormatters();
  const { code, count, targetCount, isUnlocked, unlockedAt } = achievement;
  const progressText = t('achievements.progress', { count, targetCount });
  const routeName = ACTION_ROUTE_NAMES[code];

  function handleAction() {
    onClose();
    navigation.navigate(routeName);
  }

  return (
    <Sheet title={t(`achievements.items.${code}.title`)} isOpen onClose={onClose}>
      <Card>
        <AchievementBadge achievement={achievement} size={112} />
        <Text variant="bodyStrong" isCentered>
          {t(`achievements.items.${code}.goal`)}
        </Text>
        {!isUnlocked && (
          <ProgressBar label={progressText} ratio={count / targetCount} color="accent" />
        )}
        <Text color="textSecondary" isCentered>
          {isUnlocked ? t(`achievements.items.${code}.message`) : progressText}
        </Text>
      </Card>
      {unlockedAt && (
        <Banner
          variant="accent"
          icon="award"
          message={t('achievements.earnedOn', { date: formatDate(getLocalDate(unlockedAt)) })}
        />
      )}
      {!isUnlocked && routeName && (
        <Button label={t(`achievements.items.${code}.action`)} onPress={handleAction} />
      )}
    </Sheet>
  );
}
