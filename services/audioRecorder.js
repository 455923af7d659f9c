import {
  AudioModule,
  getRecordingPermissionsAsync,
  RecordingPresets,
  requestRecordingPermissionsAsync,
  setAudioModeAsync,
} from 'expo-audio';
import { File } from 'expo-file-system';
import { Platform } from 'react-native';

const SILENCE_DBFS = -55;

// The constructor takes the options of one platform in a flat object.
function getRecorderOptions() {
  const { extension, sampleRate, ios, android } = RecordingPresets.HIGH_QUALITY;
  return {
    ...Platform.select({ ios, android }),
    extension,
    sampleRate,
    numberOfChannels: 1,
    bitRate: 64_000,
    isMeteringEnabled: true,
  };
}

// In recording mode, iOS plays speech and tones through the earpiece.
async function releaseRecorder(recorder) {
  recorder.release();
  await setAudioModeAsync({ allowsRecording: false, playsInSilentMode: true });
}

function createRecording(recorder) {
  return {
    /** Returns the input level, from 0 to 1. */
    getLevel() {
      const { metering = SILENCE_DBFS } = recorder.getStatus();
      return Math.min(Math.max(1 - metering / SILENCE_DBFS, 0), 1);
    },

    /** Resolves to an M4A file that FormData accepts. The caller passes it to `deleteFile`. */
    async stop() {
      try {
        await recorder.stop();
        return new File(recorder.uri);
      } finally {
        await releaseRecorder(recorder);
      }
    },
  };
}

export function createAudioRecorder() {
  return {
    async requestPermission() {
      // On Android, even a request that is already granted can send the app to the background.
      if ((await getRecordingPermissionsAsync()).granted) return true;
      const { granted } = await requestRecordingPermissionsAsync();
      return granted;
    },

    /** Resolves to `{ getLevel, stop }`. Rejects if the microphone is in use, as during a call. */
    async startRecording() {
      const recorder = new AudioModule.AudioRecorder(getRecorderOptions());
      try {
        await setAudioModeAsync({ allowsRecording: true, playsInSilentMode: true });
        await recorder.prepareToRecordAsync();
        recorder.record();
      } catch (error) {
        await releaseRecorder(recorder);
        throw error;
      }
      return createRecording(recorder);
    },

    deleteFile(file) {
      if (file.exists) file.delete();
    },
  };
}
