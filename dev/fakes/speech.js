export function createFakeSpeechService() {
  return {};
}
