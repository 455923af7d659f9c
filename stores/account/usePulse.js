import { HOUR_MS } from '@leeward/domain/localDate';
import { useQuery } from '@tanstack/react-query';
import { useServices } from '../../contexts/ServicesContext';
import { useIsOffline } from '../deviceHooks';

/** Returns the query of Community Pulse. The request carries no token, so a guest sees it too. */
export function usePulse() {
  const { apiClient } = useServices();
  const isOffline = useIsOffline();
  return useQuery({
    queryKey: ['pulse'],
    queryFn: () => apiClient.sendRequest({ path: '/v1/pulse' }),
    staleTime: HOUR_MS,
    enabled: !isOffline,
  });
}
