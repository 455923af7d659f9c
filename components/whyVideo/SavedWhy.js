import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useToast } from '../../stores/deviceHooks';
import { useVideoFile } from '../../stores/whyVideo/useVideoFile';
import { useWhyVideoActions } from '../../stores/whyVideo/useWhyVideoActions';
import {
  Banner,
  Button,
  ConfirmationSheet,
  ListRow,
  ListSection,
  Screen,
  StackHeader,
  Text,
} from '../ui';
import { FailureScreen } from './FailureScreen';
import { useRecordedDateText } from './useRecordedDateText';
import { WhyCard } from './WhyCard';

export function SavedWhy({ whyVideo, onPlay, onRecord }) {
  const { t } = useTranslation('whyVideo');
  const showToast = useToast();
  const { deleteWhyVideo } = useWhyVideoActions();
  const { isMissing } = useVideoFile(whyVideo);
  const recordedDateText = useRecordedDateText(whyVideo);
  const [isConfirmingDeletion, setIsConfirmingDeletion] = useState(false);

  async function handleDelete() {
    setIsConfirmingDeletion(false);
    const isDeleted = await deleteWhyVideo();
    showToast(t(isDeleted ? 'deletion.done' : 'common:errors.unknown'));
  }

  if (isMissing) {
    return (
      <FailureScreen failure="missingFile">
        <Button label={t('saved.record')} icon="video" onPress={onRecord} />
        <Button label={t('saved.removeMissing')} variant="plain" onPress={handleDelete} />
      </FailureScreen>
    );
  }
  return (
    <Screen
      header={<StackHeader title={t('title')} />}
      footer={<Button label={t('saved.play')} icon="play" onPress={onPlay} />}
    >
      <WhyCard
        overline={recordedDateText}
        title={t('saved.title', { count: whyVideo.durationSec })}
      />
      <Text color="textSecondary">{t('saved.message')}</Text>
      <ListSection>
        <ListRow
          icon="video"
          title={t('saved.record')}
          subtitle={t('saved.recordHint')}
          onPress={onRecord}
        />
        <ListRow
          icon="trash-2"
          color="danger"
          title={t('deletion.open')}
          hasChevron={false}
          onPress={() => setIsConfirmingDeletion(true)}
        />
      </ListSection>
      <Banner icon="lock" variant="success" message={t('privacy')} />
      <ConfirmationSheet
        title={t('deletion.title')}
        message={t('deletion.message')}
        confirmLabel={t('common:delete')}
        isDestructive
        isOpen={isConfirmingDeletion}
        onConfirm={handleDelete}
        onClose={() => setIsConfirmingDeletion(false)}
      />
    </Screen>
  );
}
