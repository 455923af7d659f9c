import { calculateStreak } from '@leeward/domain/streak';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useLocalDate } from '../../../stores/deviceHooks';
import { useActiveDates, usePreferences, useRecords } from '../../../stores/recordHooks';
import { useJourneyTracks } from '../../common/useJourneyTracks';

/** Lists the user's figures that are above zero, as `{ id, title, metric, count }`. */
export function useProgressOptions() {
  const { t } = useTranslation('circles', { keyPrefix: 'share' });
  const tracks = useJourneyTracks();
  const { isStreakVisible } = usePreferences();
  const flowSessions = useRecords('flowSessions');
  const activeDates = useActiveDates();
  const localDate = useLocalDate();

  const activityOptions = useMemo(() => {
    const streakDayCount = isStreakVisible ? calculateStreak({ activeDates, localDate }) : 0;
    const flowCount = flowSessions.filter((session) => session.state === 'completed').length;
    return [
      { id: 'streak', title: t('streak'), metric: 'streak', count: streakDayCount },
      { id: 'flows', title: t('flows'), metric: 'flows', count: flowCount },
    ];
  }, [flowSessions, activeDates, isStreakVisible, localDate, t]);

  const trackOptions = tracks.map(({ quitPlan, title, currentDayCount }) => ({
    id: quitPlan?.id ?? 'active_days',
    title,
    metric: quitPlan ? 'quit_days' : 'active_days',
    count: currentDayCount,
  }));
  return [...trackOptions, ...activityOptions].filter(({ count }) => count > 0);
}
