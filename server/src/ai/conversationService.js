import { HttpError } from '../http/errors.js';
import { createContentReport } from '../moderation/service.js';
import { findReply, listConversations, listMessages } from './messageRepository.js';

const PAGE_SIZE = 40;

/** Resolves to `{ conversations, nextOffset }`. `nextOffset` is null on the last page. */
export async function getConversationPage({ database }, { userId, offset }) {
  const rows = await listConversations(database, { userId, offset, limit: PAGE_SIZE + 1 });
  const nextOffset = rows.length > PAGE_SIZE ? offset + PAGE_SIZE : null;
  return { conversations: rows.slice(0, PAGE_SIZE), nextOffset };
}

/** Resolves to `{ messages, nextBefore }`, newest first. `nextBefore` is null on the last page. */
export async function getMessagePage({ database }, { userId, conversationId, before }) {
  const rows = await listMessages(database, {
    userId,
    conversationId,
    before,
    limit: PAGE_SIZE + 1,
  });
  const messages = rows.slice(0, PAGE_SIZE);
  return { messages, nextBefore: rows.length > PAGE_SIZE ? messages.at(-1).sequenceNumber : null };
}

export async function reportReply(services, { userId, messageId, reason }) {
  const reply = await findReply(services.database, { userId, messageId });
  if (!reply) throw new HttpError(404, 'not_found', `the user has no reply with id ${messageId}`);
  await createContentReport(services, {
    reporterId: userId,
    contentKind: 'ai_message',
    contentId: reply.id,
    contentText: reply.text,
    authorId: null,
    reason,
  });
}
