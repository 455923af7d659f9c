import { iteratePages } from '../database.js';

const MAX_TITLE_LENGTH = 120;

const MESSAGE_COLUMNS_SQL = `
  id, conversation_id AS "conversationId", sequence_number AS "sequenceNumber", role, text,
  via_voice AS "viaVoice", risk, next_step AS "nextStep", follow_ups AS "followUps",
  created_at AS "createdAt"`;

/** Creates the conversation with the start of `text` as its title, or marks it as updated. */
export async function upsertConversation(database, { userId, conversationId, text, now }) {
  await database.query(
    `INSERT INTO ai_conversations (user_id, id, title, updated_at) VALUES ($1, $2, left($3, $4), $5)
     ON CONFLICT (user_id, id) DO UPDATE SET updated_at = excluded.updated_at`,
    [userId, conversationId, text, MAX_TITLE_LENGTH, now],
  );
}

/** Resolves to the conversations, most recently updated first. A null `limit` lists all. */
export async function listConversations(database, { userId, offset = 0, limit = null }) {
  const { rows } = await database.query(
    `SELECT id, title, updated_at AS "updatedAt" FROM ai_conversations
     WHERE user_id = $1 ORDER BY updated_at DESC, id OFFSET $2 LIMIT $3`,
    [userId, offset, limit],
  );
  return rows;
}

export async function deleteConversation(database, { userId, conversationId }) {
  await database.query('DELETE FROM ai_conversations WHERE user_id = $1 AND id = $2', [
    userId,
    conversationId,
  ]);
}

export async function deleteAllConversations(database, userId) {
  await database.query('DELETE FROM ai_conversations WHERE user_id = $1', [userId]);
}

export async function insertMessage(database, message) {
  const { rows } = await database.query(
    `INSERT INTO ai_messages (user_id, id, conversation_id, exchange_id, role, text, via_voice, risk,
       next_step, follow_ups, created_at)
     VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11) RETURNING ${MESSAGE_COLUMNS_SQL}`,
    [
      message.userId,
      message.id,
      message.conversationId,
      message.exchangeId,
      message.role,
      message.text,
      message.viaVoice,
      message.risk,
      message.nextStep,
      message.followUps,
      message.createdAt,
    ],
  );
  return rows[0];
}

/** Resolves to the stored `{ userMessage, reply }` of which `messageId` is one, or to null. */
export async function findExchange(database, { userId, messageId }) {
  const { rows } = await database.query(
    `SELECT ${MESSAGE_COLUMNS_SQL} FROM ai_messages
     WHERE user_id = $1
       AND exchange_id = (SELECT exchange_id FROM ai_messages WHERE user_id = $1 AND id = $2)
     ORDER BY sequence_number`,
    [userId, messageId],
  );
  const [userMessage, reply] = rows;
  return reply ? { userMessage, reply } : null;
}

export async function findReply(database, { userId, messageId }) {
  const { rows } = await database.query(
    `SELECT ${MESSAGE_COLUMNS_SQL} FROM ai_messages
     WHERE user_id = $1 AND id = $2 AND role = 'assistant'`,
    [userId, messageId],
  );
  return rows[0] ?? null;
}

/** Resolves to at most `limit` messages with a sequence number below `before`, newest first. */
export async function listMessages(
  database,
  { userId, conversationId, before = Number.MAX_SAFE_INTEGER, limit },
) {
  const { rows } = await database.query(
    `SELECT ${MESSAGE_COLUMNS_SQL} FROM ai_messages
     WHERE user_id = $1 AND conversation_id = $2 AND sequence_number < $3
     ORDER BY sequence_number DESC LIMIT $4`,
    [userId, conversationId, before, limit],
  );
  return rows;
}

export function iterateAllMessages(database, userId) {
  return iteratePages(async ({ previousRow, limit }) => {
    const { rows } = await database.query(
      `SELECT ${MESSAGE_COLUMNS_SQL} FROM ai_messages
       WHERE user_id = $1 AND sequence_number > $2 ORDER BY sequence_number LIMIT $3`,
      [userId, previousRow?.sequenceNumber ?? 0, limit],
    );
    return rows;
  });
}
