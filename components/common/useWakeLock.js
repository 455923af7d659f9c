import { useEffect, useId } from 'react';
import { useServices } from '../../contexts/ServicesContext';

/** Keeps the screen on while the calling component is mounted. */
export function useWakeLock() {
  const { display } = useServices();
  const tag = useId();
  useEffect(() => {
    display.acquireWakeLock(tag);
    return () => {
      display.releaseWakeLock(tag);
    };
  }, [display, tag]);
}
