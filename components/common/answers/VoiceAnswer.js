import { VOICE_IDS } from '@leeward/domain/options';
import { useTranslation } from 'react-i18next';
import { usePreferences, useRecordActions } from '../../../stores/recordHooks';
import { Banner, Column, IconButton, OptionCard, Row, Text } from '../../ui';
import { VOICE_DRAWINGS } from './drawings';
import { OptionIllustration } from './OptionIllustration';
import { useVoicePreview } from './useVoicePreview';

export function VoiceAnswer() {
  const { t } = useTranslation('onboarding');
  const preferences = usePreferences();
  const { updatePreferences } = useRecordActions();
  const { playingVoiceId, hasError, playPreview, stopPreview } = useVoicePreview(t('voice.sample'));

  // Choosing a voice is silent, because the user may be in public.
  function renderVoice(voiceId) {
    const voice = t(`options:voices.${voiceId}`);
    const isPlaying = voiceId === playingVoiceId;
    return (
      <Row key={voiceId}>
        <Column isFlexible>
          <OptionCard
            title={voice}
            description={t(`voice.descriptions.${voiceId}`)}
            leading={<OptionIllustration drawing={VOICE_DRAWINGS[voiceId]} />}
            isSelected={voiceId === preferences.voiceId}
            onPress={() => updatePreferences({ voiceId })}
          />
        </Column>
        <IconButton
          icon={isPlaying ? 'square' : 'play'}
          label={t(isPlaying ? 'voice.stop' : 'voice.play', { voice })}
          isPrimary={isPlaying}
          onPress={isPlaying ? stopPreview : () => playPreview(voiceId)}
        />
      </Row>
    );
  }

  return (
    <Column gap="md">
      {hasError && <Banner variant="danger" icon="volume-x" message={t('voice.error')} />}
      {VOICE_IDS.map(renderVoice)}
      <Text variant="caption" color="textSecondary">
        {t('voice.silentHint')}
      </Text>
    </Column>
  );
}
