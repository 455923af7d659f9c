import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import { runOptionalEffect } from './optionalEffect';

const TONE_SOURCES = {
  inhale: require('../assets/tones/inhale.wav'),
  hold: require('../assets/tones/hold.wav'),
  exhale: require('../assets/tones/exhale.wav'),
  step: require('../assets/tones/step.wav'),
  success: require('../assets/tones/success.wav'),
};

export function createToneService() {
  const players = {};

  async function playFromStart(cue) {
    // Video and recording change the audio mode. This one keeps the user's music playing.
    await setAudioModeAsync({ interruptionMode: 'mixWithOthers', playsInSilentMode: false });
    // Deactivating the iOS audio session after a tone would also stop a video or speech.
    players[cue] ??= createAudioPlayer(TONE_SOURCES[cue], { keepAudioSessionActive: true });
    await players[cue].seekTo(0);
    players[cue].play();
  }

  return { playTone: (cue) => runOptionalEffect(() => playFromStart(cue)) };
}
