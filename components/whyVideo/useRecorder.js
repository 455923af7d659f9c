import { SECOND_MS } from '@leeward/domain/localDate';
import { startTimer } from '@leeward/domain/timer';
import {
  calculateRecordingDurationSec,
  MAX_WHY_DURATION_SEC,
  MIN_WHY_DURATION_SEC,
} from '@leeward/domain/whyVideo';
import { useEffect, useRef, useState } from 'react';
import { useServices } from '../../contexts/ServicesContext';
import { useWhyVideoActions } from '../../stores/whyVideo/useWhyVideoActions';

/**
 * Records a draft through the PreviewView that holds `cameraRef`. `state.phase` is "preview",
 * "recording" (with `timer`), "review" (with `draft` and `isInterrupted`) or "failed" (with
 * `failure`). A recording stops when `isVisible` becomes false.
 */
export function useRecorder({ cameraRef, isVisible }) {
  const { clock } = useServices();
  const { hasRecordingSpace, createDraft, discardDraft } = useWhyVideoActions();
  const getInitialState = () =>
    hasRecordingSpace() ? { phase: 'preview' } : { phase: 'failed', failure: 'diskFull' };
  const [state, setState] = useState(getInitialState);
  const isInterruptedRef = useRef(false);
  const reportFailure = (failure) => setState({ phase: 'failed', failure });
  const { phase, draft } = state;

  useEffect(() => {
    if (phase !== 'recording' || isVisible) return;
    isInterruptedRef.current = true;
    cameraRef.current.stopRecording();
  }, [cameraRef, phase, isVisible]);

  useEffect(() => {
    if (!draft) return undefined;
    return () => {
      discardDraft(draft);
    };
  }, [draft, discardDraft]);

  async function recordDraft(startedAt) {
    const cacheUri = await cameraRef.current.recordVideo({ maxDurationSec: MAX_WHY_DURATION_SEC });
    const durationSec = calculateRecordingDurationSec({ startedAt, endedAt: clock.getNow() });
    return createDraft({ cacheUri, durationSec });
  }

  function reviewDraft(recordedDraft) {
    // Android still delivers the file when the camera unmounts during a recording.
    const isCameraUnmounted = cameraRef.current === null;
    if (isCameraUnmounted || recordedDraft.durationSec < MIN_WHY_DURATION_SEC) {
      discardDraft(recordedDraft);
      reportFailure('interrupted');
      return;
    }
    setState({ phase: 'review', draft: recordedDraft, isInterrupted: isInterruptedRef.current });
  }

  async function startRecording() {
    const now = clock.getNow();
    isInterruptedRef.current = false;
    setState({
      phase: 'recording',
      timer: startTimer({ durationMs: MAX_WHY_DURATION_SEC * SECOND_MS, now }),
    });
    try {
      reviewDraft(await recordDraft(now));
    } catch {
      // The camera rejects with the same error for every cause.
      reportFailure(hasRecordingSpace() ? 'interrupted' : 'diskFull');
    }
  }

  return {
    state,
    startRecording,
    stopRecording: () => cameraRef.current.stopRecording(),
    reportFailure,
    resetRecorder: () => setState(getInitialState()),
  };
}
