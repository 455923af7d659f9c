import { addLiveMessage, EMPTY_HISTORY } from '@leeward/domain/circleHistory';
import { applyMessageToCircle } from '@leeward/domain/circles';

export const OVERVIEW_KEY = ['circles', 'overview'];
const CONTENT_KEY = ['circles', 'content'];

export function getHistoryKey(circleId) {
  return [...CONTENT_KEY, circleId, 'history'];
}

export function getCardsKey(circleId) {
  return [...CONTENT_KEY, circleId, 'cards'];
}

/** Refetches the Circle queries that a screen is showing, and marks the others as stale. */
export async function refreshCircles(queryClient) {
  // A query with no data yet would otherwise reuse its request from before the change.
  await queryClient.cancelQueries({ queryKey: ['circles'] });
  await queryClient.invalidateQueries({ queryKey: ['circles'] });
}

export function getCachedHistory(queryClient, circleId) {
  return queryClient.getQueryData(getHistoryKey(circleId)) ?? EMPTY_HISTORY;
}

export function updateCachedCircle(queryClient, circleId, updateCircle) {
  const overview = queryClient.getQueryData(OVERVIEW_KEY);
  if (!overview) return;
  queryClient.setQueryData(OVERVIEW_KEY, {
    ...overview,
    circles: overview.circles.map((circle) =>
      circle.id === circleId ? updateCircle(circle) : circle,
    ),
  });
  // A response that is already on its way would undo the update.
  queryClient.invalidateQueries({ queryKey: OVERVIEW_KEY, fetchStatus: 'fetching' });
}

export function cacheLiveMessage({ queryClient, accountId }, message) {
  const { circleId, kind, cardId } = message;
  const history = addLiveMessage(getCachedHistory(queryClient, circleId), message);
  queryClient.setQueryData(getHistoryKey(circleId), history);
  updateCachedCircle(queryClient, circleId, (circle) =>
    applyMessageToCircle({ circle, message, userId: accountId }),
  );
  if (kind !== 'text' || cardId) queryClient.invalidateQueries({ queryKey: getCardsKey(circleId) });
}

/** Removes the cached messages and cards of every Circle that is not in `circleIds`. */
export function removeOtherCircles(queryClient, circleIds) {
  queryClient.removeQueries({
    queryKey: CONTENT_KEY,
    predicate: ({ queryKey }) => !circleIds.includes(queryKey[CONTENT_KEY.length]),
  });
}
