import { createContext, use } from 'react';

export const AppearanceContext = createContext(null);

/** Returns `{ colors, isDark, background }`. */
export function useAppearance() {
  return use(AppearanceContext);
}
