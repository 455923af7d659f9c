import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { usePreferences, useRecordActions } from '../../stores/recordHooks';
import {
  Button,
  CONTROL_HEIGHT,
  IconButton,
  RADIUS,
  Row,
  SPACING,
  Text,
  useAppearance,
} from '../ui';

export function formatDuration(durationSec) {
  return `${Math.floor(durationSec / 60)}:${String(durationSec % 60).padStart(2, '0')}`;
}

function SoundButton() {
  const { t } = useTranslation('panicFlow');
  const { colors } = useAppearance();
  const { sound } = usePreferences();
  const { updatePreferences } = useRecordActions();
  return (
    <IconButton
      icon={sound ? 'volume-2' : 'volume-x'}
      label={t('timer.sound')}
      role="switch"
      aria-checked={sound}
      onPress={() => updatePreferences({ sound: !sound })}
      style={[styles.soundButton, { borderColor: colors.border }]}
    />
  );
}

/** The footer of a timed step. `status` precedes the remaining time, and `onExtend` is optional. */
export function TimerControls({
  countdown,
  status,
  hasSound = true,
  nextLabel,
  onToggle,
  onExtend,
  onNext,
}) {
  const { t } = useTranslation('panicFlow');
  const remainingText = t('timer.remaining', { time: formatDuration(countdown.remainingSec) });
  return (
    <>
      <Row justify={onExtend ? 'space-between' : 'center'}>
        <Text variant="caption" style={styles.status}>
          {status ? `${status}  |  ${remainingText}` : remainingText}
        </Text>
        {onExtend && (
          <Button
            label={t('timer.extend')}
            variant="plain"
            isCompact
            onPress={onExtend}
            style={styles.extendButton}
          />
        )}
      </Row>
      <Row isWrapping>
        {hasSound && <SoundButton />}
        <Button
          label={t(countdown.isPaused ? 'timer.resume' : 'timer.pause')}
          icon={countdown.isPaused ? 'play' : 'pause'}
          variant="secondary"
          onPress={onToggle}
          style={styles.button}
        />
        <Button
          label={nextLabel ?? t('common:next')}
          trailingIcon="arrow-right"
          onPress={onNext}
          style={styles.button}
        />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  status: { fontVariant: ['tabular-nums'] },
  extendButton: { paddingHorizontal: 0, marginVertical: -SPACING.sm },
  soundButton: {
    width: CONTROL_HEIGHT,
    height: CONTROL_HEIGHT,
    borderRadius: RADIUS.control,
    borderWidth: 1,
  },
  button: { flexGrow: 1, paddingHorizontal: SPACING.sm },
});
