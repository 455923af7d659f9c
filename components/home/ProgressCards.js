import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { usePreferences } from '../../stores/recordHooks';
import { useJourneyTracks } from '../common/useJourneyTracks';
import { Button, ProgressBar } from '../ui';
import { DayCountCard } from './DayCountCard';
import { Grid } from './GridCard';
import { StreakCard } from './StreakCard';

const MAX_TRACK_COUNT = 3;

function describeNextMilestone(t, { currentDayCount, nextThreshold, startText }) {
  if (startText) return startText;
  if (currentDayCount === 0) return t('journey.first');
  if (nextThreshold === null) return t('journey.complete');
  return t('journey.next', {
    remainingDayCount: nextThreshold - currentDayCount,
    threshold: nextThreshold,
  });
}

function TrackCard({ track, onPress }) {
  const { t } = useTranslation('home');
  const { title, currentDayCount, progressRatio } = track;
  return (
    <DayCountCard
      title={title}
      dayCount={currentDayCount}
      caption={describeNextMilestone(t, track)}
      onPress={onPress}
    >
      <ProgressBar label={t('journey.progress', { title })} ratio={progressRatio} />
    </DayCountCard>
  );
}

export function ProgressCards({ localDate }) {
  const { t } = useTranslation('home');
  const navigation = useNavigation();
  const { isStreakVisible } = usePreferences();
  const tracks = useJourneyTracks();
  const hiddenTrackCount = tracks.length - MAX_TRACK_COUNT;
  const openJourney = (track) => navigation.navigate('Journey', { quitPlanId: track.quitPlan?.id });

  return (
    <>
      <Grid>
        {isStreakVisible && <StreakCard localDate={localDate} />}
        {tracks.slice(0, MAX_TRACK_COUNT).map((track) => (
          <TrackCard
            key={track.quitPlan?.id ?? 'activity'}
            track={track}
            onPress={() => openJourney(track)}
          />
        ))}
      </Grid>
      {hiddenTrackCount > 0 && (
        <Button
          label={t('journey.more', { count: hiddenTrackCount })}
          variant="plain"
          isCompact
          onPress={() => openJourney(tracks[MAX_TRACK_COUNT])}
        />
      )}
    </>
  );
}
