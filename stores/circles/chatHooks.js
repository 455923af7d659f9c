import { addNewestPage, addOlderPage, trimHistory } from '@leeward/domain/circleHistory';
import { useMutation, useQuery } from '@tanstack/react-query';
import { useEffect, useMemo } from 'react';
import { useStore } from 'zustand';
import { useStores } from '../../contexts/StoresContext';
import { useAccount } from '../account/useAccount';
import { useIsOffline } from '../deviceHooks';
import { useLocalValue } from '../valueHooks';
import { getCachedHistory, getHistoryKey, updateCachedCircle } from './circleCache';
import { OUTBOX_VALUE_NAME } from './circleChatStore';

const NO_MESSAGES = [];

export function useCircleChatActions() {
  const { enqueueMessage, retryMessage, discardMessage } = useStores().circleChatStore.getState();
  return { enqueueMessage, retryMessage, discardMessage };
}

export function useOutbox() {
  const [outbox] = useLocalValue(OUTBOX_VALUE_NAME, NO_MESSAGES);
  return outbox;
}

export function useIsChatDisconnected() {
  const isOffline = useIsOffline();
  const { isSessionExpired } = useAccount();
  const status = useStore(useStores().circleChatStore, (state) => state.connectionStatus);
  return isOffline || isSessionExpired || status === 'failed';
}

async function fetchMissedMessages({ api, queryClient }, circleId) {
  const { cursor, revision } = getCachedHistory(queryClient, circleId);
  const query = revision ? `?after=${cursor}&revision=${revision}` : '';
  const page = await api.sendRequest({ path: `/v1/circles/${circleId}/messages${query}` });
  // The cache is read again, because live messages can arrive during the request.
  return addNewestPage(getCachedHistory(queryClient, circleId), page);
}

async function fetchOlderMessages({ api, queryClient }, circleId) {
  const before = getCachedHistory(queryClient, circleId).messages.at(-1).sequenceNumber;
  const page = await api.sendRequest({ path: `/v1/circles/${circleId}/messages?before=${before}` });
  const history = addOlderPage(getCachedHistory(queryClient, circleId), { page, before });
  queryClient.setQueryData(getHistoryKey(circleId), history);
}

/** `messages` is newest first, and starts with the outbox entries, which have no sequence number. */
export function useCircleMessages(circleId) {
  const stores = useStores();
  const { queryClient } = stores;
  const outbox = useOutbox();
  const query = useQuery({
    queryKey: getHistoryKey(circleId),
    queryFn: () => fetchMissedMessages(stores, circleId),
    // A live message marks the query as fresh, although earlier ones may be missing.
    staleTime: 0,
    // The merge functions already keep the identity of every unchanged message.
    structuralSharing: false,
  });
  const olderPage = useMutation({ mutationFn: () => fetchOlderMessages(stores, circleId) });

  useEffect(() => {
    return () => {
      queryClient.setQueryData(
        getHistoryKey(circleId),
        (history) => history && trimHistory(history),
      );
    };
  }, [queryClient, circleId]);

  const storedMessages = query.data?.messages ?? NO_MESSAGES;
  const messages = useMemo(() => {
    const isStored = (entry) => storedMessages.some((message) => message.id === entry.id);
    const entries = outbox.filter((entry) => entry.circleId === circleId && !isStored(entry));
    return [...entries.reverse(), ...storedMessages];
  }, [outbox, storedMessages, circleId]);

  return { query, messages, olderPage };
}

/** Marks the Circle's messages as read while `isVisible` is true. */
export function useReadPosition(circle, isVisible) {
  const { api, queryClient } = useStores();
  const { mutate: markAsRead } = useMutation({
    async mutationFn(sequenceNumber) {
      const path = `/v1/circles/${circle.id}/read-position`;
      await api.sendRequest({ method: 'PUT', path, body: { sequenceNumber } });
      updateCachedCircle(queryClient, circle.id, (cachedCircle) => {
        const isFullyRead = cachedCircle.lastMessage.sequenceNumber <= sequenceNumber;
        return isFullyRead ? { ...cachedCircle, unreadCount: 0 } : cachedCircle;
      });
    },
  });
  const isDisconnected = useIsChatDisconnected();
  const shouldMark = isVisible && !isDisconnected && circle.unreadCount > 0;
  const { sequenceNumber } = circle.lastMessage;

  useEffect(() => {
    if (shouldMark) markAsRead(sequenceNumber);
  }, [shouldMark, sequenceNumber, markAsRead]);
}
