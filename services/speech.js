export function createSpeechService() {
  return {};
}
