import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, Pressable } from 'react-native';
import { useStore } from 'zustand';
import { COMPOSER_CONTROL_SIZE } from '../common/chat/Composer';
import { Icon, RADIUS, useAppearance, useStyles } from '../ui';

const HOLD_DELAY_MS = 200;
const CANCEL_DISTANCE = 70;
// Leaving this area ends the press, which only a slide to the left should do.
const PRESS_RETENTION_OFFSET = { left: CANCEL_DISTANCE, top: 1000, right: 1000, bottom: 1000 };

/** Hold to record and release to send, or slide left to cancel. A tap starts it, and another sends. */
export function MicrophoneButton({ voiceStore, onStart }) {
  const { t } = useTranslation('aiChat', { keyPrefix: 'voice' });
  const styles = useStyles(buildStyles);
  const { colors } = useAppearance();
  const status = useStore(voiceStore, (state) => state.status);
  const isHandsFree = useStore(voiceStore, (state) => state.isHandsFree);
  const { finishRecording, cancelRecording } = voiceStore.getState();
  const startXRef = useRef(0);
  const isRecording = status === 'recording';
  const isAwaitingTap = isRecording && isHandsFree;

  function handlePressIn(event) {
    startXRef.current = event.nativeEvent.pageX;
  }

  function handlePressOut(event) {
    if (voiceStore.getState().isHandsFree) return;
    const slideDistance = startXRef.current - event.nativeEvent.pageX;
    if (slideDistance >= CANCEL_DISTANCE) cancelRecording();
    else finishRecording();
  }

  return (
    <Pressable
      role="button"
      aria-label={t(isAwaitingTap ? 'send' : 'record')}
      disabled={status === 'transcribing'}
      delayLongPress={HOLD_DELAY_MS}
      pressRetentionOffset={PRESS_RETENTION_OFFSET}
      onPressIn={handlePressIn}
      onPressOut={handlePressOut}
      onLongPress={isAwaitingTap ? undefined : () => onStart({ isHandsFree: false })}
      onPress={isAwaitingTap ? finishRecording : () => onStart({ isHandsFree: true })}
      style={({ pressed }) => [
        styles.button,
        isRecording && styles.recording,
        pressed && styles.pressed,
      ]}
    >
      {status === 'transcribing' ? (
        <ActivityIndicator aria-hidden color={colors.onPrimary} />
      ) : (
        <Icon name={isAwaitingTap ? 'arrow-up' : 'mic'} color="onPrimary" />
      )}
    </Pressable>
  );
}

const buildStyles = (colors) => ({
  button: {
    width: COMPOSER_CONTROL_SIZE,
    height: COMPOSER_CONTROL_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.full,
    backgroundColor: colors.primary,
  },
  recording: { backgroundColor: colors.accentText },
  pressed: { transform: [{ scale: 1.12 }] },
});
