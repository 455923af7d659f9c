import { AI_NEXT_STEPS, MESSAGE_RISKS } from '@leeward/domain/aiChat';
import { createTextSchema, labelSchema } from '@leeward/domain/records/fields';
import OpenAI from 'openai';
import { zodResponseFormat } from 'openai/helpers/zod';
import { z } from 'zod';

const MAX_COMPLETION_TOKEN_COUNT = 1500;
const MAX_REPLY_LENGTH = 3000;

// Servers differ in which JSON Schema keywords they accept, so the request states no lengths.
const requestedReplySchema = z.object({
  risk: z.enum(MESSAGE_RISKS),
  text: z.string(),
  nextStep: z.enum(AI_NEXT_STEPS).nullable(),
  followUps: z.array(z.string()),
});

// An unusable suggestion is dropped, because the reply is still worth showing.
const acceptedReplySchema = requestedReplySchema.extend({
  text: createTextSchema(MAX_REPLY_LENGTH),
  nextStep: requestedReplySchema.shape.nextStep.catch(null),
  followUps: z.array(labelSchema).max(3).catch([]),
});

/** Returns a client of the OpenAI-compatible server at AI_BASE_URL, or null if there is none. */
export function createModelClient(config) {
  // Without a baseURL, the library would send requests to its vendor's host.
  if (!config.AI_BASE_URL) return null;
  const client = new OpenAI({
    baseURL: config.AI_BASE_URL,
    apiKey: config.AI_API_KEY,
    maxRetries: 0,
    logLevel: 'off',
  });

  // Unlike the library's `timeout` option, a signal also covers a response body that stalls.
  const createRequestOptions = () => ({ signal: AbortSignal.timeout(config.AI_TIMEOUT_MS) });

  return {
    canTranscribe: Boolean(config.AI_TRANSCRIPTION_MODEL),

    /** Resolves to `{ risk, text, nextStep, followUps }`. Rejects unless the reply is complete and valid. */
    async generateReply(messages) {
      const completion = await client.chat.completions.create(
        {
          model: config.AI_CHAT_MODEL,
          messages,
          max_completion_tokens: MAX_COMPLETION_TOKEN_COUNT,
          response_format: zodResponseFormat(requestedReplySchema, 'companion_reply'),
        },
        createRequestOptions(),
      );
      const [{ finish_reason: finishReason, message }] = completion.choices;
      if (finishReason !== 'stop') {
        throw new RangeError(`finish_reason must be "stop", received "${finishReason}"`);
      }
      return acceptedReplySchema.parse(JSON.parse(message.content));
    },

    async transcribeAudio(audioBuffer) {
      const file = new File([audioBuffer], 'message.m4a', { type: 'audio/mp4' });
      const transcription = await client.audio.transcriptions.create(
        { model: config.AI_TRANSCRIPTION_MODEL, file },
        createRequestOptions(),
      );
      return z.string().parse(transcription.text);
    },
  };
}
