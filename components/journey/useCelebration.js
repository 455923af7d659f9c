import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useStores } from '../../contexts/StoresContext';
import { useIsAppActive, useIsAppLocked } from '../../stores/deviceHooks';
import { claimCelebration } from '../../stores/journey/awards';
import { useCanStoreAwards } from '../../stores/journey/useCanStoreAwards';

/**
 * Claims the celebration that is due when the screen becomes visible, and holds it until it is
 * dismissed or the screen loses focus. An award earned on the screen waits for the next visit.
 */
export function useCelebration() {
  const stores = useStores();
  const isAppActive = useIsAppActive();
  const isAppLocked = useIsAppLocked();
  const canClaim = useCanStoreAwards() && isAppActive && !isAppLocked;
  const [celebration, setCelebration] = useState(null);
  const dismissCelebration = useCallback(() => setCelebration(null), []);

  useFocusEffect(
    useCallback(() => {
      const dueCelebration = canClaim ? claimCelebration(stores) : null;
      if (dueCelebration) setCelebration(dueCelebration);
    }, [canClaim, stores]),
  );
  // The returned function is the cleanup, which runs on blur.
  useFocusEffect(useCallback(() => dismissCelebration, [dismissCelebration]));

  return { celebration, dismissCelebration };
}
