import { useJourneyTracks } from '../common/useJourneyTracks';

/** Returns every track, and as `track` the one of `quitPlanId`, or the first if there is none. */
export function useJourneyTrack(quitPlanId) {
  const tracks = useJourneyTracks();
  const track = tracks.find(({ quitPlan }) => quitPlan?.id === quitPlanId) ?? tracks[0];
  return { tracks, track };
}
