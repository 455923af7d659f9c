import { randomUUID } from 'node:crypto';
import { MAX_AI_HISTORY_MESSAGE_COUNT } from '@leeward/domain/aiChat';
import { HOUR_MS } from '@leeward/domain/localDate';
import { classifyMessageRisk, isCrisisRisk } from '@leeward/domain/messageRisk';
import { lockUser } from '../account/repository.js';
import { runInTransaction } from '../database.js';
import { HttpError } from '../http/errors.js';
import { enforceRateLimit } from '../http/rateLimit.js';
import { loadContext } from './contextService.js';
import {
  findExchange,
  insertMessage,
  listMessages,
  upsertConversation,
} from './messageRepository.js';
import { buildPrompt } from './prompt.js';
import {
  chargeReservation,
  getAllowance,
  releaseReservation,
  reserveMessage,
} from './quotaService.js';
import { applySafetyRules, buildFixedReply } from './replySafety.js';

const FIXED_REPLY_LIMIT = { name: 'ai_fixed_reply', maxAttemptCount: 60, windowMs: HOUR_MS };

/** Resolves to `{ storedExchange }` for a repeated message, and otherwise to `{ allowance, reservation }`. */
function admitMessage(services, { userId, id: messageId, utcOffsetMinutes }) {
  return runInTransaction(services.database, async (client) => {
    // Lock the user's row so that concurrent messages cannot exceed the allowance.
    await lockUser(client, userId);
    const storedExchange = await findExchange(client, { userId, messageId });
    if (storedExchange) return { storedExchange };

    const transactionServices = { ...services, database: client };
    const allowance = await getAllowance(transactionServices, { userId, utcOffsetMinutes });
    const reservation = await reserveMessage(transactionServices, { userId, messageId, allowance });
    return { allowance, reservation };
  });
}

/** Stores both messages and charges the optional `reservation`, in one transaction. */
function storeExchange({ clock, database }, { request, reply, reservation }) {
  const { userId, id, conversationId, text, viaVoice } = request;
  const now = clock.getNow();
  const sharedFields = {
    userId,
    conversationId,
    exchangeId: id,
    viaVoice,
    risk: reply.risk,
    createdAt: now,
  };
  const userFields = { id, role: 'user', text, nextStep: null, followUps: [] };
  const replyFields = { id: randomUUID(), role: 'assistant', ...reply };

  return runInTransaction(database, async (client) => {
    await lockUser(client, userId);
    if (reservation) await chargeReservation(client, reservation);
    await upsertConversation(client, { userId, conversationId, text, now });
    return {
      userMessage: await insertMessage(client, { ...sharedFields, ...userFields }),
      reply: await insertMessage(client, { ...sharedFields, ...replyFields }),
    };
  });
}

async function loadPrompt(services, request) {
  const { userId, conversationId, text } = request;
  const context = await loadContext(services, request);
  if (!context.activity) return buildPrompt({ context, history: [], text });

  const limit = MAX_AI_HISTORY_MESSAGE_COUNT;
  const messages = await listMessages(services.database, { userId, conversationId, limit });
  return buildPrompt({ context, history: messages.reverse(), text });
}

async function requestModelReply(services, { prompt, reservation }) {
  try {
    return await services.modelClient.generateReply(prompt);
  } catch (error) {
    services.logger.warn({ err: error, status: error.status }, 'model reply failed');
    await releaseReservation(services, reservation);
    throw new HttpError(502, 'ai_reply_failed', 'the model gave no complete, valid reply in time');
  }
}

async function answerOverQuota(services, { request, risk, allowance }) {
  if (!isCrisisRisk(risk)) {
    const { tier, dailyLimit, resetsAt } = allowance;
    const code = tier === 'premium' ? 'ai_fair_use_reached' : 'ai_limit_reached';
    throw new HttpError(429, code, `tier ${tier} allows ${dailyLimit} messages until ${resetsAt}`);
  }
  await enforceRateLimit(services, { limit: FIXED_REPLY_LIMIT, subject: request.userId });
  return storeExchange(services, { request, reply: buildFixedReply(risk) });
}

/**
 * Answers `request`, which is a parsed aiMessageRequestSchema with `userId`. Resolves to
 * `{ userMessage, reply }`. A repeated `id` resolves to the stored exchange and costs nothing.
 */
export async function answerMessage(services, request) {
  if (!services.modelClient) throw new HttpError(503, 'ai_unavailable', 'AI_BASE_URL is not set');
  const prompt = await loadPrompt(services, request);
  const risk = classifyMessageRisk(request.text);

  const { storedExchange, allowance, reservation } = await admitMessage(services, request);
  if (storedExchange) return storedExchange;
  if (!reservation) return answerOverQuota(services, { request, risk, allowance });

  const modelReply = await requestModelReply(services, { prompt, reservation });
  const reply = applySafetyRules({ modelReply, classifiedRisk: risk });
  return storeExchange(services, { request, reply, reservation });
}
