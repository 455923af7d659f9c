export const STATUS_QUERY_KEY = ['aiChat', 'status'];
export const CONVERSATIONS_QUERY_KEY = ['aiChat', 'conversations'];

export function getMessagesQueryKey(conversationId) {
  return ['aiChat', 'messages', conversationId];
}
