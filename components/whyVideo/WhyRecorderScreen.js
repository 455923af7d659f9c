import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../contexts/ServicesContext';
import { Button, useGoBack } from '../ui';
import { CaptureStep } from './CaptureStep';
import { FailureScreen } from './FailureScreen';
import { ReviewStep } from './ReviewStep';
import { useCameraPermission } from './useCameraPermission';
import { useIsScreenVisible } from './useIsScreenVisible';
import { useRecorder } from './useRecorder';
import { VideoFrame, VideoScreen } from './videoLayout';

function RecorderFailure({ failure, actionLabel, onAction }) {
  const { t } = useTranslation('whyVideo');
  const goBack = useGoBack();
  return (
    <FailureScreen failure={failure}>
      <Button label={actionLabel} onPress={onAction} />
      <Button label={t('recorder.notNow')} variant="plain" onPress={goBack} />
    </FailureScreen>
  );
}

export function WhyRecorderScreen() {
  const { t } = useTranslation('whyVideo');
  const { links } = useServices();
  const cameraRef = useRef(null);
  const permission = useCameraPermission();
  const isVisible = useIsScreenVisible();
  const { state, startRecording, stopRecording, reportFailure, resetRecorder } = useRecorder({
    cameraRef,
    isVisible,
  });

  if (permission === 'denied') {
    return (
      <RecorderFailure
        failure="denied"
        actionLabel={t('common:openSettings')}
        onAction={links.openSettings}
      />
    );
  }
  if (state.phase === 'failed') {
    return (
      <RecorderFailure
        failure={state.failure}
        actionLabel={t('common:retry')}
        onAction={resetRecorder}
      />
    );
  }
  if (state.phase === 'review') {
    return (
      <ReviewStep
        draft={state.draft}
        isInterrupted={state.isInterrupted}
        onRetake={resetRecorder}
        onPlaybackError={() => reportFailure('interrupted')}
      />
    );
  }

  // A covered screen releases the camera, but only after a running recording has been finalised.
  const isCameraOn = permission === 'granted' && (isVisible || state.phase === 'recording');
  if (!isCameraOn) {
    return (
      <VideoScreen title={t('recorder.title')}>
        <VideoFrame />
      </VideoScreen>
    );
  }
  return (
    <CaptureStep
      cameraRef={cameraRef}
      timer={state.timer}
      onStart={startRecording}
      onStop={stopRecording}
      onCameraError={() => reportFailure('cameraError')}
    />
  );
}
