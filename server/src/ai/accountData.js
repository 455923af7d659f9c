import {
  deleteAllConversations,
  listConversations,
  iterateAllMessages,
} from './messageRepository.js';
import { listUsage } from './quotaRepository.js';

export async function exportAiData({ database }, userId) {
  return {
    conversations: await listConversations(database, { userId }),
    messages: iterateAllMessages(database, userId),
    usage: await listUsage(database, userId),
  };
}

/** Deletes the conversations as soon as the account is deleted, ahead of the wipe. */
export function releaseAiData({ database }, userId) {
  return deleteAllConversations(database, userId);
}
