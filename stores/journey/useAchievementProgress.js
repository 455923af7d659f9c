import { useDeferredValue, useMemo } from 'react';
import { useStore } from 'zustand';
import { useStores } from '../../contexts/StoresContext';
import { useWhyVideo } from '../whyVideo/useWhyVideo';
import { selectAchievementProgress } from './awards';

export function useAchievementProgress() {
  const { recordStore, services } = useStores();
  // Journey stays mounted beneath Panic Flow, which must not wait for a pass over the history.
  const recordState = useDeferredValue(useStore(recordStore));
  const whyVideo = useWhyVideo();
  const progress = useMemo(
    () => selectAchievementProgress({ recordState, whyVideo, now: services.clock.getNow() }),
    [recordState, whyVideo, services],
  );
  return { progress, unlockedCount: progress.filter(({ isUnlocked }) => isUnlocked).length };
}
