const DURATION_PER_CHARACTER_MS = 60;

/** Records each request in `utterances`, and stays "speaking" for as long as a voice would. */
export function createFakeSpeechService() {
  const utterances = [];
  let isAvailable = true;
  let playback = null;

  function stop() {
    clearTimeout(playback?.timeoutId);
    playback?.resolve(true);
    playback = null;
  }

  return {
    utterances,
    stop,
    async speak({ text, voiceId }) {
      stop();
      if (!isAvailable) return false;
      utterances.push({ text, voiceId });
      return new Promise((resolve) => {
        const timeoutId = setTimeout(stop, text.length * DURATION_PER_CHARACTER_MS);
        playback = { resolve, timeoutId };
      });
    },
    isSpeaking: () => playback !== null,
    setAvailable(value) {
      isAvailable = value;
    },
  };
}
