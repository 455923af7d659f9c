import { useEffect, useRef, useState } from 'react';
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

export function JourneyScreen({ navigation }) {
  const { t } = useTranslation('journey');
  const [quitPlanId, setQuitPlanId] = useState(null);
  const { tracks, track } = useJourneyTrack(quitPlanId);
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
          <TrackPicker tracks={tracks} selectedTrack={track} onChange={setQuitPlanId} />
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
