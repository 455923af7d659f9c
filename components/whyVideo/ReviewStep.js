import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useToast } from '../../stores/deviceHooks';
import { useVideoFile } from '../../stores/whyVideo/useVideoFile';
import { useWhyVideo } from '../../stores/whyVideo/useWhyVideo';
import { useWhyVideoActions } from '../../stores/whyVideo/useWhyVideoActions';
import { DiscardSheet, useDiscardGuard } from '../common/discardGuard';
import { Banner, Button } from '../ui';
import { VideoScreen } from './videoLayout';
import { VideoPlayer } from './VideoPlayer';

export function ReviewStep({ draft, isInterrupted, onRetake, onPlaybackError }) {
  const { t } = useTranslation('whyVideo');
  const showToast = useToast();
  const { saveDraft } = useWhyVideoActions();
  const { uri } = useVideoFile(draft);
  const guard = useDiscardGuard(true);
  const [isReplacement] = useState(useWhyVideo() !== null);
  const [saveStatus, setSaveStatus] = useState('idle');
  const isSaving = saveStatus === 'saving';

  async function handleSave() {
    setSaveStatus('saving');
    if (!(await saveDraft(draft))) {
      setSaveStatus('failed');
      return;
    }
    showToast(t('review.saved'));
    guard.leaveScreen();
  }

  const footer = (
    <>
      <Button
        label={t(isReplacement ? 'review.replace' : 'review.save')}
        icon="check"
        isLoading={isSaving}
        onPress={handleSave}
      />
      <Button label={t('review.retake')} variant="plain" isDisabled={isSaving} onPress={onRetake} />
    </>
  );
  return (
    <VideoScreen title={t('review.title')} subtitle={t('review.subtitle')} footer={footer}>
      {saveStatus === 'failed' && (
        <Banner variant="danger" icon="hard-drive" message={t('review.saveError')} />
      )}
      {isInterrupted && <Banner icon="pause-circle" message={t('review.interrupted')} />}
      <VideoPlayer uri={uri} durationSec={draft.durationSec} onError={onPlaybackError} />
      <DiscardSheet
        guard={guard}
        title={t('review.discardTitle')}
        message={t('review.discardMessage')}
      />
    </VideoScreen>
  );
}
