import { QueryClient } from '@tanstack/react-query';

const STALE_TIME_MS = 30_000;

export function createQueryClient() {
  return new QueryClient({
    defaultOptions: {
      // Cached data is kept for offline use. A screen shows a failure with its own retry button.
      queries: {
        gcTime: Infinity,
        staleTime: STALE_TIME_MS,
        retry: false,
        networkMode: 'always',
        refetchOnReconnect: true,
      },
      mutations: { gcTime: 0, networkMode: 'always' },
    },
  });
}
