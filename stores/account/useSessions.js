import { useMutation, useQuery } from '@tanstack/react-query';
import { useStores } from '../../contexts/StoresContext';

const SESSIONS_QUERY_KEY = ['sessions'];

/** Returns the query of the phones that are signed in to the account. */
export function useSessions() {
  const { api } = useStores();
  return useQuery({
    queryKey: SESSIONS_QUERY_KEY,
    queryFn: async () => (await api.sendRequest({ path: '/v1/auth/sessions' })).sessions,
  });
}

export function useRevokeSession() {
  const { api, queryClient } = useStores();
  return useMutation({
    mutationFn: (sessionId) =>
      api.sendRequest({ method: 'DELETE', path: `/v1/auth/sessions/${sessionId}` }),
    onSettled: () => queryClient.invalidateQueries({ queryKey: SESSIONS_QUERY_KEY }),
  });
}
