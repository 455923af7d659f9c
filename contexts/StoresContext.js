import { createContext, use } from 'react';

export const StoresContext = createContext(null);

/** Returns the stores of the active account, or of the guest. */
export function useStores() {
  return use(StoresContext);
}
