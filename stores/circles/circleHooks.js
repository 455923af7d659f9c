import { useMutation, useQuery } from '@tanstack/react-query';
import { useStores } from '../../contexts/StoresContext';
import { useAccount } from '../account/useAccount';
import { getCardsKey, OVERVIEW_KEY, refreshCircles, removeOtherCircles } from './circleCache';

async function fetchOverview({ api, queryClient }) {
  const overview = await api.sendRequest({ path: '/v1/circles' });
  const circleIds = overview.circles.map((circle) => circle.id);
  removeOtherCircles(queryClient, circleIds);
  return overview;
}

/** The query for `{ circles, hasAcceptedRules }`. `options` go to useQuery. */
export function useCircleOverview(options) {
  const stores = useStores();
  return useQuery({ queryKey: OVERVIEW_KEY, queryFn: () => fetchOverview(stores), ...options });
}

/** Returns `selectValue(circles)`, or undefined for a guest and until the Circles have loaded. */
function useCirclesSelector(selectValue) {
  const { isSignedIn, isSessionExpired } = useAccount();
  return useCircleOverview({
    enabled: isSignedIn && !isSessionExpired,
    select: ({ circles }) => selectValue(circles),
  }).data;
}

export function useHasCircles() {
  return useCirclesSelector((circles) => circles.length > 0) ?? false;
}

export function useHasUnreadMessages() {
  return useCirclesSelector((circles) => circles.some((circle) => circle.unreadCount > 0)) ?? false;
}

export function useCircleCards(circleId) {
  const { api } = useStores();
  return useQuery({
    queryKey: getCardsKey(circleId),
    queryFn: () => api.sendRequest({ path: `/v1/circles/${circleId}/cards` }),
  });
}

/** Describes the Circle behind `inviteCode`, which may be null. Each request counts as a guess. */
export function useInvitationPreview(inviteCode) {
  const { api } = useStores();
  return useQuery({
    queryKey: ['circleInvitation', inviteCode],
    queryFn: () =>
      api.sendRequest({ method: 'POST', path: '/v1/circles/preview', body: { inviteCode } }),
    enabled: inviteCode !== null,
    gcTime: 0,
    refetchOnWindowFocus: false,
    meta: { isPersisted: false },
  });
}

/**
 * A mutation that sends `buildRequest(variables)` and refreshes the Circles before it calls
 * `onSuccess(response)`. With `needsProfile`, the display name reaches the server first.
 */
export function useCircleMutation({ buildRequest, needsProfile = false, onSuccess }) {
  const { api, queryClient } = useStores();
  return useMutation({
    async mutationFn(variables) {
      if (needsProfile) await api.syncNow();
      const response = await api.sendRequest(buildRequest(variables));
      await refreshCircles(queryClient);
      return response;
    },
    onSuccess: (response) => onSuccess?.(response),
  });
}
