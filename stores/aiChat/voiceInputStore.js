import { getElapsedMs, MINUTE_MS } from '@leeward/domain/localDate';
import { createStore } from 'zustand';

const LEVEL_INTERVAL_MS = 100;
const LEVEL_COUNT = 36;
const MIN_RECORDING_DURATION_MS = 400;
const MAX_RECORDING_DURATION_MS = MINUTE_MS;

/**
 * Records one voice message at a time and passes its text to `onTranscript`. `status` is "idle",
 * "starting", "recording" or "transcribing". After a failure, `errorCode` names it, and
 * `failedFile` holds the recording if transcription can be retried.
 */
export function createVoiceInputStore({ services: { audioRecorder, clock }, transcribeAudio }) {
  let recording = null;
  let intervalId = null;
  let isStartCancelled = false;
  let handleTranscript = null;

  return createStore((set, get) => {
    const reportFailure = (errorCode) => set({ status: 'idle', errorCode });

    function sampleLevel(startedAt) {
      const durationMs = getElapsedMs(startedAt, clock.getNow());
      set(({ levels }) => ({ durationMs, levels: [...levels.slice(1), recording.getLevel()] }));
      if (durationMs >= MAX_RECORDING_DURATION_MS) get().finishRecording();
    }

    async function openMicrophone() {
      if (!(await audioRecorder.requestPermission())) return reportFailure('microphone_denied');
      if (isStartCancelled) return set({ status: 'idle' });

      recording = await audioRecorder.startRecording();
      const startedAt = clock.getNow();
      intervalId = setInterval(() => sampleLevel(startedAt), LEVEL_INTERVAL_MS);
      set({ status: 'recording', durationMs: 0, levels: Array(LEVEL_COUNT).fill(0) });
      if (isStartCancelled) await get().cancelRecording();
    }

    /** Resolves to the recorded file, or to null if the recorder captured nothing. */
    async function closeMicrophone() {
      clearInterval(intervalId);
      try {
        return await recording.stop();
      } catch {
        return null;
      }
    }

    async function transcribeFile(file) {
      set({ status: 'transcribing', errorCode: null, failedFile: null });
      try {
        const text = await transcribeAudio(file);
        set({ status: 'idle' });
        handleTranscript(text);
      } catch (error) {
        reportFailure(error.code ?? 'unknown');
        if (error.code !== 'ai_no_speech') return set({ failedFile: file });
      }
      audioRecorder.deleteFile(file);
    }

    return {
      status: 'idle',
      // True when a tap started the recording, so that a second tap ends it.
      isHandsFree: false,
      durationMs: 0,
      levels: [],
      errorCode: null,
      failedFile: null,

      async startRecording({ isHandsFree, onTranscript }) {
        if (get().status !== 'idle') return;
        get().dismissError();
        isStartCancelled = false;
        handleTranscript = onTranscript;
        set({ status: 'starting', isHandsFree });
        try {
          await openMicrophone();
        } catch {
          reportFailure('microphone_unavailable');
        }
      },

      async finishRecording() {
        if (get().status !== 'recording') return get().cancelRecording();
        if (get().durationMs < MIN_RECORDING_DURATION_MS) {
          await get().cancelRecording();
          return reportFailure('ai_no_speech');
        }
        set({ status: 'transcribing' });
        const file = await closeMicrophone();
        return file ? transcribeFile(file) : reportFailure('ai_no_speech');
      },

      async cancelRecording() {
        isStartCancelled = true;
        if (get().status !== 'recording') return;
        set({ status: 'idle' });
        const file = await closeMicrophone();
        if (file) audioRecorder.deleteFile(file);
      },

      async retryTranscription() {
        if (get().failedFile) await transcribeFile(get().failedFile);
      },

      dismissError() {
        if (get().failedFile) audioRecorder.deleteFile(get().failedFile);
        set({ errorCode: null, failedFile: null });
      },
    };
  });
}
