import { MAX_UNREAD_COUNT } from '@leeward/domain/circles';
import { iteratePages } from '../database.js';

// These fragments refer to the table aliases `message` and `member`.
const MESSAGE_COLUMNS = `message.id, message.circle_id AS "circleId",
  message.sequence_number AS "sequenceNumber", message.kind, message.author_id AS "authorId",
  (SELECT display_name FROM profiles WHERE profiles.user_id = message.author_id) AS "authorName",
  message.text, message.card, message.card_id AS "cardId", message.created_at AS "createdAt"`;

const IS_VISIBLE_TO_MEMBER = `message.circle_id = member.circle_id
  AND message.sequence_number >= member.first_sequence_number
  AND (message.kind IN ('member_joined', 'member_left') OR NOT EXISTS (
    SELECT FROM user_blocks WHERE blocker_id = member.user_id AND blocked_id = message.author_id))`;

const RECIPIENT_COLUMN = `ARRAY(
  SELECT member.user_id FROM circle_members member WHERE ${IS_VISIBLE_TO_MEMBER}
) AS "recipientIds"`;

export function isDuplicateMessageError(error) {
  return error.constraint === 'circle_messages_id_key';
}

/**
 * Checks the author, assigns the sequence number and stores the message, in one round trip.
 * Resolves to the message with its `recipientIds`. Resolves to null if the author may not post it,
 * or if the Circle's revision changed while the statement waited for the row's lock, because the
 * statement would still see the earlier members.
 */
export async function appendMessage(database, message) {
  const { id, circleId, authorId, kind, text, card, cardId, createdAt } = message;
  const { rows } = await database.query({
    name: 'appendCircleMessage',
    text: `WITH circle AS (
             UPDATE circles SET last_sequence_number = last_sequence_number + 1
             WHERE id = $2 AND revision = (
               SELECT seen.revision FROM circles seen JOIN circle_members ON circle_id = seen.id
               WHERE seen.id = $2 AND user_id = $3 AND (shares_progress OR $4 <> 'progress_card'))
             RETURNING last_sequence_number
           ), message AS (
             INSERT INTO circle_messages
               (id, circle_id, author_id, kind, text, card, card_id, created_at, sequence_number)
             SELECT $1, $2, $3, $4, $5, $6, $7, $8, last_sequence_number FROM circle
             RETURNING *
           )
           SELECT ${MESSAGE_COLUMNS}, ${RECIPIENT_COLUMN} FROM message`,
    values: [id, circleId, authorId, kind, text, card, cardId, createdAt],
  });
  return rows[0] ?? null;
}

/** Lists the messages above the sequence number `after` with their `recipientIds`, oldest first. */
export async function listMessagesToDeliver(database, { circleId, after }) {
  const { rows } = await database.query({
    name: 'listCircleMessagesToDeliver',
    text: `SELECT ${MESSAGE_COLUMNS}, ${RECIPIENT_COLUMN} FROM circle_messages message
           WHERE circle_id = $1 AND sequence_number > $2 ORDER BY sequence_number`,
    values: [circleId, after],
  });
  return rows;
}

/** Lists the newest messages between the sequence numbers `after` and `before`, newest first. */
export async function listVisibleMessages(database, { circleId, userId, after, before, limit }) {
  const { rows } = await database.query({
    name: 'listVisibleCircleMessages',
    text: `SELECT page.* FROM circle_members member, LATERAL (
             SELECT ${MESSAGE_COLUMNS} FROM circle_messages message
             WHERE ${IS_VISIBLE_TO_MEMBER} AND sequence_number > $3 AND sequence_number < $4
             ORDER BY sequence_number DESC LIMIT $5
           ) page
           WHERE member.circle_id = $1 AND member.user_id = $2 ORDER BY "sequenceNumber" DESC`,
    values: [circleId, userId, after, before, limit],
  });
  return rows;
}

export async function findVisibleMessage(database, { circleId, userId, messageId }) {
  const { rows } = await database.query(
    `SELECT ${MESSAGE_COLUMNS}
     FROM circle_members member JOIN circle_messages message ON ${IS_VISIBLE_TO_MEMBER}
     WHERE member.circle_id = $1 AND member.user_id = $2 AND message.id = $3`,
    [circleId, userId, messageId],
  );
  return rows[0] ?? null;
}

/** Lists the newest progress cards, each with the `encouragerIds` of those who answered it. */
export async function listVisibleCards(database, { circleId, userId, limit }) {
  const { rows } = await database.query(
    `SELECT ${MESSAGE_COLUMNS}, ARRAY(
       SELECT DISTINCT reply.author_id FROM circle_messages reply
       WHERE reply.card_id = message.id AND reply.circle_id = message.circle_id
     ) AS "encouragerIds"
     FROM circle_members member JOIN circle_messages message ON ${IS_VISIBLE_TO_MEMBER}
     WHERE member.circle_id = $1 AND member.user_id = $2 AND message.kind = 'progress_card'
     ORDER BY message.sequence_number DESC LIMIT $3`,
    [circleId, userId, limit],
  );
  return rows;
}

/** Lists each Circle's last message with its `unreadCount`, which stops past MAX_UNREAD_COUNT. */
export async function listLastMessages(database, userId) {
  const { rows } = await database.query({
    name: 'listLastCircleMessages',
    text: `SELECT last_message.*, (
             SELECT count(*) FROM circle_messages message
             WHERE ${IS_VISIBLE_TO_MEMBER} AND author_id <> member.user_id AND sequence_number >
               GREATEST(member.read_sequence_number, last_message."sequenceNumber" - $2)
           ) AS "unreadCount"
           FROM circle_members member, LATERAL (
             SELECT ${MESSAGE_COLUMNS} FROM circle_messages message
             WHERE ${IS_VISIBLE_TO_MEMBER} ORDER BY sequence_number DESC LIMIT 1
           ) last_message
           WHERE member.user_id = $1`,
    values: [userId, MAX_UNREAD_COUNT + 1],
  });
  return rows;
}

export function iterateMessagesByAuthor(database, authorId) {
  return iteratePages(async ({ previousRow, limit }) => {
    const { rows } = await database.query(
      `SELECT ${MESSAGE_COLUMNS} FROM circle_messages message
       WHERE author_id = $1 AND ($2::uuid IS NULL OR (circle_id, sequence_number) > ($2, $3))
       ORDER BY circle_id, sequence_number LIMIT $4`,
      [authorId, previousRow?.circleId, previousRow?.sequenceNumber, limit],
    );
    return rows;
  });
}

export async function deleteCards(database, { circleId, userId }) {
  await database.query(
    `DELETE FROM circle_messages
     WHERE circle_id = $1 AND author_id = $2 AND kind = 'progress_card'`,
    [circleId, userId],
  );
}

/** Resolves to the ids of the Circles that held the deleted messages. */
export async function deleteMessagesByAuthor(database, authorId) {
  const { rows } = await database.query(
    `WITH deleted AS (DELETE FROM circle_messages WHERE author_id = $1 RETURNING circle_id)
     SELECT DISTINCT circle_id AS "circleId" FROM deleted ORDER BY circle_id`,
    [authorId],
  );
  return rows.map((row) => row.circleId);
}
