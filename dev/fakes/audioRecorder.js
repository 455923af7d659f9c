const LEVELS = [0.2, 0.55, 0.9, 0.6, 0.35, 0.75, 1, 0.5, 0.15, 0.4, 0.7];

/** "Records" the text given to `setSpokenText`, which the stand-in model server reads back. */
export function createFakeAudioRecorder() {
  const storedFiles = new Set();
  let spokenText = 'I keep thinking about it and I can’t settle';
  let isPermissionGranted = true;
  let isRecording = false;

  return {
    storedFiles,
    requestPermission: async () => isPermissionGranted,
    async startRecording() {
      let sampleCount = 0;
      isRecording = true;
      return {
        getLevel() {
          sampleCount += 1;
          return LEVELS[sampleCount % LEVELS.length];
        },
        async stop() {
          isRecording = false;
          const file = new Blob([spokenText], { type: 'audio/mp4' });
          storedFiles.add(file);
          return file;
        },
      };
    },
    deleteFile: (file) => storedFiles.delete(file),
    isRecording: () => isRecording,
    setSpokenText(text) {
      spokenText = text;
    },
    setPermissionGranted(value) {
      isPermissionGranted = value;
    },
  };
}
