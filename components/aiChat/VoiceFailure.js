import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { useServices } from '../../contexts/ServicesContext';
import { useErrorText } from '../common/useErrorText';
import { Banner, Button, LineIllustration, Row, Sheet, SPACING, Text } from '../ui';
import { MICROPHONE_DRAWING } from './drawings';

function MicrophoneDeniedSheet({ onClose }) {
  const { t } = useTranslation('aiChat');
  const { links } = useServices();

  function handleOpenSettings() {
    onClose();
    links.openSettings();
  }

  return (
    <Sheet isOpen title={t('voice.denied.title')} onClose={onClose}>
      <Row gap="lg" style={styles.explanation}>
        <LineIllustration drawing={MICROPHONE_DRAWING} size={80} />
        <Text color="textSecondary">{t('voice.denied.message')}</Text>
      </Row>
      <Button label={t('common:openSettings')} onPress={handleOpenSettings} />
      <Button label={t('voice.denied.typeInstead')} variant="plain" onPress={onClose} />
    </Sheet>
  );
}

export function VoiceFailure({ voiceStore }) {
  const { t } = useTranslation();
  const getErrorText = useErrorText('aiChat');
  const { errorCode, failedFile, dismissError, retryTranscription } = useStore(voiceStore);

  if (errorCode === null) return null;
  if (errorCode === 'microphone_denied') return <MicrophoneDeniedSheet onClose={dismissError} />;

  const action = failedFile
    ? { label: t('retry'), onPress: retryTranscription }
    : { label: t('dismiss'), onPress: dismissError };
  return (
    <View style={styles.banner}>
      <Banner icon="mic-off" message={getErrorText({ code: errorCode })} action={action} />
    </View>
  );
}

const styles = StyleSheet.create({
  explanation: { paddingBottom: SPACING.sm },
  banner: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.sm },
});
