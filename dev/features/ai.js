import { randomUUID } from 'node:crypto';
import { insertMessage, upsertConversation } from '@leeward/server/ai/messageRepository';
import { selectCannedReply } from '../cannedReplies.js';
import { startModelServer } from '../modelServer.js';

const REPLY_DELAY_MS = 700;
const SAMPLE_MESSAGE_TEXT = 'Just finished a flow but I still have the urge';

export function startAiStandIn() {
  return startModelServer({ replyDelayMs: REPLY_DELAY_MS });
}

/** Gives the Premium test user one earlier conversation. */
export async function seedAiData({ clock, database }, { premium }) {
  const now = clock.getNow();
  const id = randomUUID();
  const conversation = {
    userId: premium.id,
    conversationId: randomUUID(),
    text: SAMPLE_MESSAGE_TEXT,
  };
  const userMessage = {
    ...conversation,
    id,
    exchangeId: id,
    role: 'user',
    viaVoice: false,
    risk: 'none',
    nextStep: null,
    followUps: [],
    createdAt: now,
  };
  const reply = { id: randomUUID(), role: 'assistant', ...selectCannedReply(SAMPLE_MESSAGE_TEXT) };

  await upsertConversation(database, { ...conversation, now });
  await insertMessage(database, userMessage);
  await insertMessage(database, { ...userMessage, ...reply });
}
