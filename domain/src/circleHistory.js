import { MESSAGE_PAGE_SIZE } from './circles.js';

/**
 * The part of a Circle's chat that a phone holds, with `messages` newest first. Only a fetch
 * advances `cursor`, because a live message can follow others that the phone missed.
 */
export const EMPTY_HISTORY = { messages: [], hasOlderMessages: false, cursor: 0, revision: null };

function mergeMessages(messages, otherMessages) {
  const messagesById = new Map(
    [...messages, ...otherMessages].map((message) => [message.id, message]),
  );
  return [...messagesById.values()].sort(
    (first, second) => second.sequenceNumber - first.sequenceNumber,
  );
}

/** Adds a message from the socket. A member who leaves takes their progress cards with them. */
export function addLiveMessage(history, message) {
  const isRemoved = ({ kind, authorId }) =>
    message.kind === 'member_left' && kind === 'progress_card' && authorId === message.authorId;
  const keptMessages = history.messages.filter((keptMessage) => !isRemoved(keptMessage));
  return { ...history, messages: mergeMessages(keptMessages, [message]) };
}

/**
 * Adds the newest `page` after `history.cursor`. The page replaces the older messages if it does
 * not reach back to them, or if its `revision` says that some were removed.
 */
export function addNewestPage(history, page) {
  const cursor = page.messages[0]?.sequenceNumber ?? history.cursor;
  const isContinuation = page.revision === history.revision && !page.hasMore;
  if (isContinuation) {
    return { ...history, cursor, messages: mergeMessages(history.messages, page.messages) };
  }
  const newerMessages = history.messages.filter((message) => message.sequenceNumber > cursor);
  return {
    messages: mergeMessages(newerMessages, page.messages),
    hasOlderMessages: page.hasMore,
    cursor,
    revision: page.revision,
  };
}

/** Adds the `page` below the sequence number `before`, unless `history` changed during the fetch. */
export function addOlderPage(history, { page, before }) {
  const isAdjacent = history.messages.at(-1)?.sequenceNumber === before;
  if (!isAdjacent || page.revision !== history.revision) return history;
  return {
    ...history,
    messages: [...history.messages, ...page.messages],
    hasOlderMessages: page.hasMore,
  };
}

/** Keeps the newest page, so that a long chat opens as fast as a short one. */
export function trimHistory(history) {
  if (history.messages.length <= MESSAGE_PAGE_SIZE) return history;
  const messages = history.messages.slice(0, MESSAGE_PAGE_SIZE);
  return { ...history, messages, hasOlderMessages: true };
}
