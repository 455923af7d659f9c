import { MAX_AI_MESSAGE_LENGTH } from '@leeward/domain/aiChat';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useServices } from '../../contexts/ServicesContext';
import { DRAFT_VALUE_NAME } from '../../stores/aiChat/aiChatStore';
import { usePreferences } from '../../stores/recordHooks';
import { Composer } from '../common/chat/Composer';
import { Button } from '../ui';
import { MicrophoneButton } from './MicrophoneButton';
import { RecordingMeter } from './RecordingMeter';
import { useVoiceInput } from './useVoiceInput';
import { VoiceFailure } from './VoiceFailure';

export function CompanionComposer({ companion }) {
  const { t } = useTranslation('aiChat');
  const navigation = useNavigation();
  const { haptics } = useServices();
  const preferences = usePreferences();
  const voiceStore = useVoiceInput();
  const isMeterShown = useStore(
    voiceStore,
    ({ status }) => status === 'recording' || status === 'transcribing',
  );
  // Offline, only typed text can be checked for a crisis.
  const isOffline = companion.blockingCode === 'offline';
  const isVoiceAvailable = isMeterShown || (companion.status.isVoiceAvailable && !isOffline);
  // While the model is out of reach, nothing catches a crisis that the classifier misses.
  const isSupportLinkShown = Boolean(companion.blockingCode) && !companion.recentCrisisRisk;

  function handleSend(text) {
    voiceStore.getState().dismissError();
    return companion.sendMessage(text);
  }

  function handleRecordingStart({ isHandsFree }) {
    companion.readAloud.stopReading();
    if (preferences.haptics) haptics.playHaptic('step');
    const onTranscript = (text) => companion.sendOrDraftMessage(text, { viaVoice: true });
    voiceStore.getState().startRecording({ isHandsFree, onTranscript });
  }

  return (
    <>
      {isSupportLinkShown && (
        <Button
          label={t('urgentHelp')}
          icon="phone"
          variant="plain"
          isCompact
          onPress={() => navigation.navigate('SupportServices')}
        />
      )}
      <VoiceFailure voiceStore={voiceStore} />
      <Composer
        draftName={DRAFT_VALUE_NAME}
        placeholder={t(isVoiceAvailable ? 'placeholder' : 'placeholderWithoutVoice')}
        maxLength={MAX_AI_MESSAGE_LENGTH}
        onSend={handleSend}
        emptyAction={
          isVoiceAvailable && (
            <MicrophoneButton voiceStore={voiceStore} onStart={handleRecordingStart} />
          )
        }
        fieldContent={isMeterShown ? <RecordingMeter voiceStore={voiceStore} /> : null}
      />
    </>
  );
}
