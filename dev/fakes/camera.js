import { getElapsedMs, SECOND_MS } from '@leeward/domain/localDate';
import { useEffect, useEffectEvent, useImperativeHandle } from 'react';
import { Portrait } from './Portrait.js';

/** The name of each recorded file ends with its duration, which the fake player reads. */
export function createFakeCameraService({ clock, random }) {
  const state = { isPermitted: true, isAvailable: true, isPreviewMounted: false, recording: null };

  async function recordVideo({ maxDurationSec }) {
    const startedAt = clock.getNow();
    const timeoutId = setTimeout(stopRecording, maxDurationSec * SECOND_MS);
    try {
      await new Promise((resolve, reject) => {
        state.recording = { resolve, reject };
      });
    } finally {
      clearTimeout(timeoutId);
    }
    const durationSec = Math.round(getElapsedMs(startedAt, clock.getNow()) / SECOND_MS);
    return `file:///cache/${random.createUuid()}-${durationSec}s.mp4`;
  }

  function stopRecording() {
    state.recording?.resolve();
  }

  function openCamera() {
    state.isPreviewMounted = true;
    return () => {
      state.isPreviewMounted = false;
      stopRecording();
    };
  }

  function PreviewView({ ref, style, onReady, onError }) {
    const reportStatus = useEffectEvent(() => (state.isAvailable ? onReady() : onError()));
    useImperativeHandle(ref, () => ({ recordVideo, stopRecording }));
    useEffect(() => {
      reportStatus();
      return openCamera();
    }, []);
    return <Portrait style={style} />;
  }

  return {
    PreviewView,
    isPermitted: async () => state.isPermitted,
    requestPermission: async () => state.isPermitted,

    isPreviewMounted: () => state.isPreviewMounted,
    failRecording: () => state.recording.reject(new Error('the capture session was interrupted')),
    setPermitted(value) {
      state.isPermitted = value;
    },
    setAvailable(value) {
      state.isAvailable = value;
    },
  };
}
