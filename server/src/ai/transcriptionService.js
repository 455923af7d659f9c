import { DAILY_AI_MESSAGE_LIMITS } from '@leeward/domain/aiUsage';
import { DAY_MS } from '@leeward/domain/localDate';
import { toStorableText } from '@leeward/domain/storableText';
import { getEntitlement } from '../billing/entitlements.js';
import { HttpError } from '../http/errors.js';
import { enforceRateLimit } from '../http/rateLimit.js';
import { requireConsent } from './contextService.js';

// The margin covers silent recordings, and lets a crisis be spoken after the allowance is used.
const TRANSCRIPTIONS_PER_MESSAGE = 3;

// Models describe a recording without speech as "[BLANK_AUDIO]", "(silence)" or similar.
const SOUND_ANNOTATION_PATTERN = /\[[^\]]{0,40}\]|^\s*\([^)]{0,40}\)\s*$/g;

async function requestTranscript({ logger, modelClient }, audioBuffer) {
  try {
    return await modelClient.transcribeAudio(audioBuffer);
  } catch (error) {
    logger.warn({ err: error, status: error.status }, 'transcription failed');
    throw new HttpError(502, 'ai_transcription_failed', 'the model gave no transcript in time');
  }
}

/** Resolves to the speech in `audioBuffer`. The audio is held in memory only. */
export async function transcribeRecording(services, { userId, aiConsent, audioBuffer }) {
  if (!services.modelClient?.canTranscribe) {
    throw new HttpError(503, 'ai_unavailable', 'AI_BASE_URL or AI_TRANSCRIPTION_MODEL is not set');
  }
  await requireConsent(services, { userId, aiConsent });
  const { tier } = await getEntitlement(services, userId);
  const maxAttemptCount = TRANSCRIPTIONS_PER_MESSAGE * DAILY_AI_MESSAGE_LIMITS[tier];
  const limit = { name: 'ai_transcription', maxAttemptCount, windowMs: DAY_MS };
  await enforceRateLimit(services, { limit, subject: userId });

  const transcript = await requestTranscript(services, audioBuffer);
  const speech = transcript.replace(SOUND_ANNOTATION_PATTERN, '');
  if (!/[\p{L}\p{N}]/u.test(speech)) {
    throw new HttpError(422, 'ai_no_speech', 'the recording holds no speech');
  }
  return toStorableText(speech);
}
