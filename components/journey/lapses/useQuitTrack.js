import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { useJourneyTracks } from '../../common/useJourneyTracks';
import { useGoBack } from '../../ui';

/** Returns the track of `quitPlanId`. If sync removes it, returns undefined and leaves the screen. */
export function useQuitTrack(quitPlanId) {
  const goBack = useGoBack();
  const track = useJourneyTracks().find(({ quitPlan }) => quitPlan?.id === quitPlanId);
  const shouldLeave = useIsFocused() && !track;

  useEffect(() => {
    if (shouldLeave) goBack();
  }, [shouldLeave, goBack]);

  return track;
}
