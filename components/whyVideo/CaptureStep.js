import { SECOND_MS } from '@leeward/domain/localDate';
import { MAX_WHY_DURATION_SEC, MIN_WHY_DURATION_SEC } from '@leeward/domain/whyVideo';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useServices } from '../../contexts/ServicesContext';
import { useTimer } from '../common/useTimer';
import { useWakeLock } from '../common/useWakeLock';
import { Button } from '../ui';
import { RecordingBadge, StartCountdown } from './captureOverlays';
import { PromptCarousel } from './PromptCarousel';
import { VideoFrame, VideoProgress, VideoScreen } from './videoLayout';

const IDLE_TIMER = {
  durationMs: MAX_WHY_DURATION_SEC * SECOND_MS,
  accumulatedMs: 0,
  resumedAt: null,
};

/** The camera with its controls. `timer` is set while a recording runs. */
export function CaptureStep({ cameraRef, timer, onStart, onStop, onCameraError }) {
  const { t } = useTranslation('whyVideo');
  const { PreviewView } = useServices().camera;
  const [isCameraReady, setIsCameraReady] = useState(false);
  const [isCountingDown, setIsCountingDown] = useState(false);
  const { elapsedSec } = useTimer(timer ?? IDLE_TIMER, onStop);
  const isRecording = Boolean(timer);
  useWakeLock();

  function handleCountdownEnd() {
    setIsCountingDown(false);
    onStart();
  }

  function renderButton() {
    if (isRecording) {
      return (
        <Button
          label={t('recorder.stop')}
          icon="square"
          isDisabled={elapsedSec < MIN_WHY_DURATION_SEC}
          onPress={onStop}
        />
      );
    }
    if (isCountingDown) {
      return (
        <Button
          label={t('common:cancel')}
          variant="secondary"
          onPress={() => setIsCountingDown(false)}
        />
      );
    }
    return (
      <Button
        label={t('recorder.start')}
        icon="video"
        isDisabled={!isCameraReady}
        onPress={() => setIsCountingDown(true)}
      />
    );
  }

  return (
    <VideoScreen title={t('recorder.title')} footer={renderButton()}>
      <PromptCarousel elapsedSec={elapsedSec} />
      <VideoFrame>
        <PreviewView
          ref={cameraRef}
          onReady={() => setIsCameraReady(true)}
          onError={onCameraError}
          style={StyleSheet.absoluteFill}
        />
        {isCountingDown && <StartCountdown onEnd={handleCountdownEnd} />}
        {isRecording && <RecordingBadge />}
      </VideoFrame>
      <VideoProgress
        label={t('recorder.progress')}
        positionSec={elapsedSec}
        durationSec={MAX_WHY_DURATION_SEC}
      />
    </VideoScreen>
  );
}
