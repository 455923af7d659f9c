import { SECOND_MS } from '@leeward/domain/localDate';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { Button, Icon, RADIUS, Row, Text, useAnnouncement, useStyles } from '../ui';

const MIN_BAR_HEIGHT = 3;
const MAX_BAR_HEIGHT = 26;

/** The elapsed time, the input level and the way to cancel, in place of the message field. */
export function RecordingMeter({ voiceStore }) {
  const { t } = useTranslation('aiChat');
  const styles = useStyles(buildStyles);
  const { status, isHandsFree, durationMs, levels, cancelRecording } = useStore(voiceStore);
  useAnnouncement(status === 'transcribing' ? t('voice.transcribing') : null);

  if (status === 'transcribing') {
    return (
      <Text color="textSecondary" maxFontSizeMultiplier={1.4}>
        {t('voice.transcribing')}
      </Text>
    );
  }
  return (
    <Row>
      <Text variant="captionStrong" maxFontSizeMultiplier={1.4} style={styles.duration}>
        {t('voice.duration', { seconds: Math.floor(durationMs / SECOND_MS) })}
      </Text>
      <View accessible role="img" aria-label={t('voice.level')} style={styles.meter}>
        {levels.map((level, index) => (
          <View
            key={index}
            style={[styles.bar, { height: Math.max(level * MAX_BAR_HEIGHT, MIN_BAR_HEIGHT) }]}
          />
        ))}
      </View>
      {isHandsFree ? (
        <Button
          label={t('common:cancel')}
          variant="plain"
          isCompact
          onPress={cancelRecording}
          style={styles.cancelButton}
        />
      ) : (
        <>
          <Icon name="chevrons-left" size={16} color="textSecondary" />
          <Text variant="caption" color="textSecondary" maxFontSizeMultiplier={1.4}>
            {t('voice.slideToCancel')}
          </Text>
        </>
      )}
    </Row>
  );
}

const buildStyles = (colors) => ({
  duration: { minWidth: 28, flexShrink: 0, fontVariant: ['tabular-nums'] },
  meter: {
    flex: 1,
    height: MAX_BAR_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: 3,
    overflow: 'hidden',
  },
  bar: { width: 3, borderRadius: RADIUS.full, backgroundColor: colors.accent },
  cancelButton: { paddingHorizontal: 2 },
});
