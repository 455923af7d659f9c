import { setAudioModeAsync } from 'expo-audio';
import {
  getAvailableVoicesAsync,
  maxSpeechInputLength,
  speak as startSpeech,
  stop as stopSpeech,
} from 'expo-speech';
import { runOptionalEffect } from './optionalEffect';

// `names` lists on-device iOS and Android voices in order of preference. Pitch and rate keep the
// three apart on a phone that has none of them.
const VOICE_PROFILES = {
  warm: { names: ['Martha', 'Moira', 'en-gb-x-gba-local'], pitch: 1, rate: 0.9 },
  clear: { names: ['Samantha', 'Karen', 'en-gb-x-gbc-local'], pitch: 1.1, rate: 1 },
  low: { names: ['Arthur', 'Daniel', 'en-gb-x-gbb-local'], pitch: 0.8, rate: 0.9 },
};

/** Splits `text` into parts of at most `maxLength` characters, at a space where there is one. */
function splitText(text, maxLength) {
  if (text.length <= maxLength) return [text];
  const spaceIndex = text.lastIndexOf(' ', maxLength);
  const endIndex = spaceIndex > 0 ? spaceIndex : maxLength;
  return [text.slice(0, endIndex), ...splitText(text.slice(endIndex).trimStart(), maxLength)];
}

async function resolveVoiceOptions(voiceId) {
  const { names, pitch, rate } = VOICE_PROFILES[voiceId];
  const deviceVoices = await getAvailableVoicesAsync();
  const [voice] = names.flatMap((name) => deviceVoices.filter((other) => other.name === name));
  return { language: 'en', voice: voice?.identifier, pitch, rate };
}

/** Resolves to whether the utterance reached its end. */
function speakUtterance(text, options) {
  return new Promise((resolve, reject) => {
    startSpeech(text, {
      ...options,
      onDone: () => resolve(true),
      onStopped: () => resolve(false),
      onError: reject,
    });
  });
}

export function createSpeechService() {
  let activeRequest = null;

  async function playRequest(request) {
    activeRequest = request;
    await stopSpeech();
    // In the default audio mode, and in that of the tones, the iOS silent switch mutes speech.
    await setAudioModeAsync({ interruptionMode: 'mixWithOthers', playsInSilentMode: true });
    const options = await resolveVoiceOptions(request.voiceId);
    for (const part of splitText(request.text, maxSpeechInputLength)) {
      if (activeRequest !== request) return;
      const isComplete = await speakUtterance(part, options);
      if (!isComplete) return;
    }
  }

  return {
    /**
     * Reads `text` aloud in place of any current speech. Resolves to true once it has ended or been
     * stopped, and to false if the device cannot speak.
     */
    speak: ({ text, voiceId }) => runOptionalEffect(() => playRequest({ text, voiceId })),

    stop() {
      activeRequest = null;
      return runOptionalEffect(stopSpeech);
    },
  };
}
