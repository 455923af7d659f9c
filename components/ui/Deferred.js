import { useDeferredValue } from 'react';

/** Mounts `children` in a later render, so that the content around them is drawn first. */
export function Deferred({ children }) {
  return useDeferredValue(true, false) ? children : null;
}
