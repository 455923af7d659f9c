import { calculateLongestStreak, calculateStreak, listWeekActivity } from '@leeward/domain/streak';
import { useDeferredValue, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useActiveDates } from '../../stores/recordHooks';
import { RADIUS, Row, useStyles } from '../ui';
import { DayCountCard } from './DayCountCard';
import { StreakSheet } from './StreakSheet';

function useStreak(localDate) {
  // Home stays mounted beneath Panic Flow, which must not wait for a pass over the history.
  const activeDates = useDeferredValue(useActiveDates());
  return useMemo(
    () => ({
      dayCount: calculateStreak({ activeDates, localDate }),
      maxDayCount: calculateLongestStreak(activeDates),
      weekActivity: listWeekActivity({ activeDates, localDate }),
    }),
    [activeDates, localDate],
  );
}

export function StreakCard({ localDate }) {
  const { t } = useTranslation('home');
  const styles = useStyles(buildStyles);
  const { dayCount, maxDayCount, weekActivity } = useStreak(localDate);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <DayCountCard
        title={t('streak.title')}
        dayCount={dayCount}
        caption={t('streak.best', { count: maxDayCount })}
        onPress={() => setIsSheetOpen(true)}
      >
        <Row gap="xs">
          {weekActivity.map(({ date, isActive }) => (
            <View key={date} style={[styles.dot, isActive && styles.activeDot]} />
          ))}
        </Row>
      </DayCountCard>
      <StreakSheet
        weekActivity={weekActivity}
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
      />
    </>
  );
}

const buildStyles = (colors) => ({
  dot: {
    flex: 1,
    maxWidth: 14,
    aspectRatio: 1,
    borderRadius: RADIUS.full,
    backgroundColor: colors.border,
  },
  activeDot: { backgroundColor: colors.accent },
});
