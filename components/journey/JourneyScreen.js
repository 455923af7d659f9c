import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { Chip, Screen, SPACING, TabHeader } from '../ui';
import { FeaturedAchievements } from './achievements/FeaturedAchievements';
import { CelebrationCard } from './CelebrationCard';
import { CountMilestones } from './CountMilestones';
import { GuidanceCard } from './guidance/GuidanceCard';
import { DailyQuote } from './quotes/DailyQuote';
import { TrackPicker } from './TrackPicker';
import { TrackProgress } from './TrackProgress';
import { useCelebration } from './useCelebration';
import { useJourneyTrack } from './useJourneyTrack';

/** Shows the track of the `quitPlanId` param, or the first track without it. */
export function JourneyScreen({ navigation, route }) {
  const { t } = useTranslation('journey');
  const { tracks, track } = useJourneyTrack(route.params?.quitPlanId);
  const { celebration, dismissCelebration } = useCelebration();
  const scrollViewRef = useRef(null);

  // The tab keeps its scroll offset, and a celebration is shown only once.
  useEffect(() => {
    if (celebration) scrollViewRef.current.scrollTo({ y: 0, animated: false });
  }, [celebration]);

  const statsButton = (
    <Chip
      role="button"
      icon="bar-chart-2"
      label={t('stats')}
      onPress={() => navigation.navigate('Stats')}
    />
  );

  return (
    <Screen
      header={<TabHeader title={t('common:tabs.Journey')} actions={statsButton} />}
      isScrollable={false}
    >
      <ScrollView ref={scrollViewRef} contentContainerStyle={styles.content}>
        {celebration && (
          <CelebrationCard celebration={celebration} onDismiss={dismissCelebration} />
        )}
        {tracks.length > 1 && (
          <TrackPicker
            tracks={tracks}
            selectedTrack={track}
            onChange={(quitPlanId) => navigation.setParams({ quitPlanId })}
          />
        )}
        <TrackProgress track={track} />
        <FeaturedAchievements />
        <DailyQuote />
        <CountMilestones />
        <GuidanceCard track={track} />
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.md, paddingHorizontal: SPACING.screen, paddingBottom: SPACING.xl },
});
