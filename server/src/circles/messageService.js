import { MESSAGE_PAGE_SIZE } from '@leeward/domain/circles';
import { HttpError } from '../http/errors.js';
import { createContentReport } from '../moderation/service.js';
import { requireMember } from './authorization.js';
import { updateReadPosition } from './memberRepository.js';
import {
  appendMessage,
  findVisibleMessage,
  isDuplicateMessageError,
  listVisibleCards,
  listVisibleMessages,
} from './messageRepository.js';

const RECENT_CARD_COUNT = 12;

async function findResentMessage(database, { id, circleId, authorId }) {
  const message = await findVisibleMessage(database, { circleId, userId: authorId, messageId: id });
  if (message?.authorId !== authorId) {
    throw new HttpError(409, 'invalid_input', `id ${id} belongs to another message`);
  }
  return message;
}

/**
 * Stores a text or a progress card. Resolves to `{ message, recipientIds }`. A resend resolves to
 * the stored `message` alone.
 */
export async function postMessage(services, draft) {
  const { clock, database } = services;
  let row;
  try {
    row = await appendMessage(database, { ...draft, createdAt: clock.getNow() });
  } catch (error) {
    if (!isDuplicateMessageError(error)) throw error;
    return { message: await findResentMessage(database, draft) };
  }
  if (row) {
    const { recipientIds, ...message } = row;
    return { message, recipientIds };
  }

  const member = await requireMember(database, {
    circleId: draft.circleId,
    userId: draft.authorId,
  });
  if (draft.kind === 'progress_card' && !member.sharesProgress) {
    throw new HttpError(409, 'sharing_off', 'a progress card needs sharesProgress to be true');
  }
  // The author may post, so a concurrent change to the Circle stopped the statement.
  return postMessage(services, draft);
}

/**
 * Resolves to `{ messages, hasMore, revision }`, with the newest messages between `after` and
 * `before`. `after` is ignored if the caller's `revision` is out of date.
 */
export async function getMessagePage({ database }, { circleId, userId, after, before, revision }) {
  const { historyRevision } = await requireMember(database, { circleId, userId });
  const isOutOfDate = revision !== undefined && revision !== historyRevision;
  const messages = await listVisibleMessages(database, {
    circleId,
    userId,
    after: isOutOfDate ? 0 : after,
    before,
    limit: MESSAGE_PAGE_SIZE + 1,
  });
  return {
    messages: messages.slice(0, MESSAGE_PAGE_SIZE),
    hasMore: messages.length > MESSAGE_PAGE_SIZE,
    revision: historyRevision,
  };
}

export async function listRecentCards({ database }, { circleId, userId }) {
  await requireMember(database, { circleId, userId });
  return listVisibleCards(database, { circleId, userId, limit: RECENT_CARD_COUNT });
}

export async function markMessagesRead({ database }, { circleId, userId, sequenceNumber }) {
  await requireMember(database, { circleId, userId });
  await updateReadPosition(database, { circleId, userId, sequenceNumber });
}

export async function reportMessage(services, { circleId, userId, messageId, reason }) {
  const message = await findVisibleMessage(services.database, { circleId, userId, messageId });
  if (!message?.text && !message?.card) {
    throw new HttpError(404, 'message_not_found', 'messageId names no text or card for this user');
  }
  await createContentReport(services, {
    reporterId: userId,
    contentKind: 'circle_message',
    contentId: message.id,
    contentText: message.text ?? JSON.stringify(message.card),
    authorId: message.authorId,
    reason,
  });
}
