import { getUtcOffsetMinutes } from '@leeward/domain/localDate';
import { useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { useStore } from 'zustand';
import { useStores } from '../../contexts/StoresContext';
import { useNow } from '../deviceHooks';
import { useEntitlement } from '../premium/useEntitlement';
import { usePreferences } from '../recordHooks';
import { useLocalValue } from '../valueHooks';
import { CONVERSATION_VALUE_NAME, OUTBOX_VALUE_NAME } from './aiChatStore';
import { CONVERSATIONS_QUERY_KEY, getMessagesQueryKey, STATUS_QUERY_KEY } from './queryKeys';

// Until the server has answered, nothing is blocked on the phone.
const UNKNOWN_STATUS = { isAvailable: true, isVoiceAvailable: true, allowance: null };

export function useAiChatActions() {
  return useStores().aiChatStore.getState();
}

/** Returns `{ isAvailable, isVoiceAvailable, allowance }`. `allowance` is null while unknown. */
export function useAiStatus() {
  const { api } = useStores();
  const { isPremium } = useEntitlement();
  const now = useNow();
  const { data: status = UNKNOWN_STATUS } = useQuery({
    queryKey: [...STATUS_QUERY_KEY, { isPremium }],
    queryFn: () =>
      api.sendRequest({ path: `/v1/ai/status?utcOffsetMinutes=${getUtcOffsetMinutes(now)}` }),
  });

  const { allowance } = status;
  if (!allowance || now < allowance.resetsAt) return status;
  return { ...status, allowance: { ...allowance, remainingCount: allowance.dailyLimit } };
}

/**
 * Returns the open conversation's `messages`, newest first, with the `query` that pages them.
 * An unanswered message has a `delivery`, which is empty if it was left over from an earlier launch.
 */
export function useOpenConversation() {
  const { api, aiChatStore } = useStores();
  const [conversationId] = useLocalValue(CONVERSATION_VALUE_NAME);
  const [outbox] = useLocalValue(OUTBOX_VALUE_NAME, []);
  const deliveries = useStore(aiChatStore, (state) => state.deliveries);
  const query = useInfiniteQuery({
    queryKey: getMessagesQueryKey(conversationId),
    queryFn({ pageParam: before }) {
      const path = `/v1/ai/conversations/${conversationId}/messages`;
      return api.sendRequest({ path: before === null ? path : `${path}?before=${before}` });
    },
    initialPageParam: null,
    getNextPageParam: (page) => page.nextBefore,
    enabled: conversationId !== null,
    // After a quick restart, the cache on disk can be fresh and still lack the latest exchange.
    refetchOnMount: 'always',
  });

  const storedMessages = query.data?.pages.flatMap((page) => page.messages) ?? [];
  const storedIds = new Set(storedMessages.map(({ id }) => id));
  const unansweredMessages = outbox
    .filter((message) => message.conversationId === conversationId && !storedIds.has(message.id))
    .map((message) => ({ ...message, delivery: deliveries[message.id] ?? {} }));
  return { conversationId, messages: [...unansweredMessages, ...storedMessages], query };
}

/** Returns the `conversations`, newest first, with the `query` that pages them. */
export function useConversations() {
  const { api } = useStores();
  const [outbox] = useLocalValue(OUTBOX_VALUE_NAME, []);
  const query = useInfiniteQuery({
    queryKey: CONVERSATIONS_QUERY_KEY,
    queryFn: ({ pageParam: offset }) =>
      api.sendRequest({ path: `/v1/ai/conversations?offset=${offset}` }),
    initialPageParam: 0,
    getNextPageParam: (page) => page.nextOffset,
  });

  // A conversation whose first message is unanswered exists only in the outbox.
  const unsentConversations = outbox.map(({ conversationId, text, createdAt }) => ({
    id: conversationId,
    title: text,
    updatedAt: createdAt,
  }));
  const storedConversations = query.data?.pages.flatMap((page) => page.conversations) ?? [];
  const conversationsById = new Map(
    [...unsentConversations, ...storedConversations].map((conversation) => [
      conversation.id,
      conversation,
    ]),
  );
  return { conversations: [...conversationsById.values()], query };
}

export function useAiContextQuery() {
  const { fetchContext } = useAiChatActions();
  const { aiDataSharing } = usePreferences();
  return useQuery({
    queryKey: ['aiChat', 'context', { aiDataSharing }],
    queryFn: fetchContext,
    gcTime: 0,
    meta: { isPersisted: false },
  });
}
