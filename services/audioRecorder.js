export function createAudioRecorder() {
  return {};
}
