import { getUtcOffsetMinutes } from '@leeward/domain/localDate';
import { classifyMessageRisk } from '@leeward/domain/messageRisk';
import { createStore } from 'zustand';
import { selectPreferences } from '../recordStore';
import { CONVERSATIONS_QUERY_KEY, getMessagesQueryKey, STATUS_QUERY_KEY } from './queryKeys';

const AI_REQUEST_TIMEOUT_MS = 35_000;
export const CONVERSATION_VALUE_NAME = 'aiConversationId';
export const OUTBOX_VALUE_NAME = 'aiOutbox';
export const DRAFT_VALUE_NAME = 'aiDraft';

const EMPTY_MESSAGE_PAGES = { pages: [{ messages: [], nextBefore: null }], pageParams: [null] };

function prependExchange(
  { pages: [newestPage, ...olderPages], pageParams },
  { userMessage, reply },
) {
  const earlierMessages = newestPage.messages.filter(
    ({ id }) => id !== userMessage.id && id !== reply.id,
  );
  const messages = [reply, userMessage, ...earlierMessages];
  return { pages: [{ ...newestPage, messages }, ...olderPages], pageParams };
}

/**
 * Sends messages to the companion. A message stays in the outbox, a local value, until it is
 * answered or discarded, so neither a failure nor a restart loses it.
 */
export function createAiChatStore({
  services: { clock, random },
  api,
  queryClient,
  recordStore,
  syncStore,
  valueStore,
}) {
  const { setValue } = valueStore.getState();
  const getValue = (name) => valueStore.getState().values[name];
  const getOutbox = () => getValue(OUTBOX_VALUE_NAME) ?? [];

  function startConversation() {
    const conversationId = random.createUuid();
    queryClient.setQueryData(getMessagesQueryKey(conversationId), EMPTY_MESSAGE_PAGES);
    setValue(CONVERSATION_VALUE_NAME, conversationId);
    return conversationId;
  }

  // The server reads consent, preferences and activity from the synced records.
  async function syncAndGetFlags() {
    if (syncStore.getState().hasPendingChanges()) await api.syncNow();
    const { aiConsent, aiDataSharing } = selectPreferences(recordStore.getState());
    return { aiConsent, aiDataSharing };
  }

  async function postMessage({ id, conversationId, text, viaVoice }) {
    const flags = await syncAndGetFlags();
    const utcOffsetMinutes = getUtcOffsetMinutes(clock.getNow());
    return api.sendRequest({
      method: 'POST',
      path: '/v1/ai/messages',
      body: { id, conversationId, text, viaVoice, utcOffsetMinutes, ...flags },
      timeoutMs: AI_REQUEST_TIMEOUT_MS,
    });
  }

  async function cacheExchange({ allowance, ...exchange }) {
    const queryKey = getMessagesQueryKey(exchange.reply.conversationId);
    // A fetch that began before the exchange was stored would overwrite it.
    await queryClient.cancelQueries({ queryKey });
    const cachedPages = queryClient.getQueryData(queryKey);
    queryClient.setQueryData(
      queryKey,
      prependExchange(cachedPages ?? EMPTY_MESSAGE_PAGES, exchange),
    );
    if (!cachedPages) queryClient.invalidateQueries({ queryKey });
    queryClient.setQueriesData(
      { queryKey: STATUS_QUERY_KEY },
      (status) => status && { ...status, allowance },
    );
    queryClient.invalidateQueries({ queryKey: CONVERSATIONS_QUERY_KEY });
  }

  return createStore((set, get) => {
    function setDelivery(messageId, delivery) {
      set(({ deliveries }) => ({ deliveries: { ...deliveries, [messageId]: delivery } }));
    }

    return {
      // Maps the id of an outbox message to `{ isPending }` or `{ error }`.
      deliveries: {},

      /** Adds a message to the open conversation, or to a new one, and returns it. */
      enqueueMessage({ text, viaVoice }) {
        const message = {
          id: random.createUuid(),
          conversationId: getValue(CONVERSATION_VALUE_NAME) ?? startConversation(),
          role: 'user',
          text,
          viaVoice,
          risk: classifyMessageRisk(text),
          createdAt: clock.getNow(),
        };
        setValue(OUTBOX_VALUE_NAME, [message, ...getOutbox()]);
        return message;
      },

      /** Sends or retries an outbox message. Resolves to `{ reply }` or `{ error }`. */
      async deliverMessage(message) {
        setDelivery(message.id, { isPending: true });
        try {
          const response = await postMessage(message);
          await cacheExchange(response);
          get().discardMessage(message.id);
          return { reply: response.reply };
        } catch (error) {
          setDelivery(message.id, { error });
          queryClient.invalidateQueries({ queryKey: STATUS_QUERY_KEY });
          return { error };
        }
      },

      discardMessage(messageId) {
        setValue(
          OUTBOX_VALUE_NAME,
          getOutbox().filter(({ id }) => id !== messageId),
        );
        setDelivery(messageId, undefined);
      },

      addToDraft(text) {
        const draft = getValue(DRAFT_VALUE_NAME);
        setValue(DRAFT_VALUE_NAME, draft && draft !== text ? `${text}\n${draft}` : text);
      },

      /** Opens a conversation. With null, the next message starts a new one. */
      openConversation: (conversationId) => setValue(CONVERSATION_VALUE_NAME, conversationId),

      async deleteConversation(conversationId) {
        await api.sendRequest({ method: 'DELETE', path: `/v1/ai/conversations/${conversationId}` });
        if (getValue(CONVERSATION_VALUE_NAME) === conversationId) get().openConversation(null);
        setValue(
          OUTBOX_VALUE_NAME,
          getOutbox().filter((message) => message.conversationId !== conversationId),
        );
        queryClient.removeQueries({ queryKey: getMessagesQueryKey(conversationId) });
        await queryClient.invalidateQueries({ queryKey: CONVERSATIONS_QUERY_KEY });
      },

      reportReply: ({ messageId, reason }) =>
        api.sendRequest({
          method: 'POST',
          path: `/v1/ai/messages/${messageId}/reports`,
          body: { reason },
        }),

      /** Resolves to the `{ preferences, activity }` that the model would receive now. */
      async fetchContext() {
        return api.sendRequest({
          method: 'POST',
          path: '/v1/ai/context',
          body: await syncAndGetFlags(),
        });
      },

      async transcribeAudio(file) {
        const { aiConsent } = await syncAndGetFlags();
        const body = new FormData();
        body.append('aiConsent', String(aiConsent));
        body.append('audio', file);
        const { text } = await api.sendRequest({
          method: 'POST',
          path: '/v1/ai/transcriptions',
          body,
          timeoutMs: AI_REQUEST_TIMEOUT_MS,
        });
        return text;
      },
    };
  });
}
