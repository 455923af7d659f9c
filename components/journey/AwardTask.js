import { useEffect } from 'react';
import { useStore } from 'zustand';
import { useStores } from '../../contexts/StoresContext';
import { storeEarnedAwards } from '../../stores/journey/awards';
import { useCanStoreAwards } from '../../stores/journey/useCanStoreAwards';
import { useWhyVideo } from '../../stores/whyVideo/useWhyVideo';
import { useJourneyTracks } from '../common/useJourneyTracks';

function AwardWriter() {
  const stores = useStores();
  const records = useStore(stores.recordStore, (state) => state.records);
  const whyVideo = useWhyVideo();
  // Time earns an award only when a day count changes, so the effect does not run every minute.
  const dayCountSum = useJourneyTracks().reduce((sum, track) => sum + track.totalDayCount, 0);

  useEffect(() => {
    storeEarnedAwards(stores);
  }, [stores, records, whyVideo, dayCountSum]);

  return null;
}

/** Stores milestones and achievements as they are earned, on whichever screen the user is. */
export function AwardTask() {
  return useCanStoreAwards() ? <AwardWriter /> : null;
}
