import { setTimeout } from 'node:timers/promises';
import Fastify from 'fastify';
import { selectCannedReply } from './cannedReplies.js';

const CANNED_TRANSCRIPT = 'I’m having a craving';

export function buildCompletion(content, finishReason = 'stop') {
  return {
    choices: [{ index: 0, finish_reason: finishReason, message: { role: 'assistant', content } }],
  };
}

export function buildCannedCompletion({ messages }) {
  return buildCompletion(JSON.stringify(selectCannedReply(messages.at(-1).content)));
}

// The fake recorder uploads plain text. A phone uploads MPEG-4, which has "ftyp" at byte 4.
async function transcribeFile(file) {
  const isAudio = (await file.slice(4, 8).text()) === 'ftyp';
  return isAudio ? CANNED_TRANSCRIPT : file.text();
}

/**
 * Starts a stand-in for an OpenAI-compatible server on loopback. A test can answer chat requests
 * itself with `handleCompletion(body, reply)`. Resolves to `{ environment, close }`.
 */
export async function startModelServer({
  replyDelayMs = 0,
  handleCompletion = buildCannedCompletion,
}) {
  const app = Fastify({ forceCloseConnections: true });
  app.addContentTypeParser('multipart/form-data', async (request, payload) =>
    new Response(payload, {
      headers: { 'content-type': request.headers['content-type'] },
    }).formData(),
  );
  app.addHook('preHandler', () => setTimeout(replyDelayMs));
  app.post('/v1/chat/completions', async ({ body }, reply) => handleCompletion(body, reply));
  app.post('/v1/audio/transcriptions', async ({ body }) => ({
    text: await transcribeFile(body.get('file')),
  }));

  const url = await app.listen({ host: '127.0.0.1', port: 0 });
  const environment = {
    AI_BASE_URL: `${url}/v1`,
    AI_API_KEY: 'stand-in',
    AI_CHAT_MODEL: 'canned-replies',
    AI_TRANSCRIPTION_MODEL: 'canned-transcripts',
  };
  return { environment, close: () => app.close() };
}
