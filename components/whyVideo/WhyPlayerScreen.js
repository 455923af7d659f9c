import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useVideoFile } from '../../stores/whyVideo/useVideoFile';
import { useWhyVideo } from '../../stores/whyVideo/useWhyVideo';
import { Button, useGoBack } from '../ui';
import { FailureScreen } from './FailureScreen';
import { useRecordedDateText } from './useRecordedDateText';
import { VideoScreen } from './videoLayout';
import { VideoPlayer } from './VideoPlayer';

// The player opens from Panic Flow, so a failure leads back there and not to the recorder.
function PlaybackFailure({ failure }) {
  const { t } = useTranslation('whyVideo');
  const goBack = useGoBack();
  return (
    <FailureScreen failure={failure}>
      <Button label={t('common:continue')} onPress={goBack} />
    </FailureScreen>
  );
}

function Playback({ whyVideo }) {
  const { t } = useTranslation('whyVideo');
  const goBack = useGoBack();
  const recordedDateText = useRecordedDateText(whyVideo);
  const { uri, isMissing } = useVideoFile(whyVideo);
  const [hasError, setHasError] = useState(false);

  if (isMissing) return <PlaybackFailure failure="missingFile" />;
  if (hasError) return <PlaybackFailure failure="playbackError" />;
  return (
    <VideoScreen
      title={t('title')}
      subtitle={recordedDateText}
      footer={<Button label={t('common:done')} onPress={goBack} />}
    >
      <VideoPlayer uri={uri} durationSec={whyVideo.durationSec} onError={() => setHasError(true)} />
    </VideoScreen>
  );
}

export function WhyPlayerScreen() {
  const whyVideo = useWhyVideo();
  return whyVideo ? <Playback whyVideo={whyVideo} /> : <PlaybackFailure failure="missingFile" />;
}
