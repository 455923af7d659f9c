import { useDeferredValue } from 'react';
import { useIsHistoryLoaded } from '../../stores/recordHooks';

/** Renders `fallback` until the history has loaded. A tap can interrupt the render that follows. */
export function HistoryGuard({ fallback, children }) {
  const isLoaded = useIsHistoryLoaded();
  const canMount = useDeferredValue(isLoaded);
  return isLoaded && canMount ? children : fallback;
}
