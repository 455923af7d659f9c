import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { useServices } from '../../contexts/ServicesContext';
import { useStores } from '../../contexts/StoresContext';
import { useToast } from '../../stores/deviceHooks';
import { RADIUS, SPACING, Text, useStyles } from '../ui';

const MIN_TOAST_DURATION_MS = 2500;
const TOAST_DURATION_PER_CHARACTER_MS = 50;
const HEADER_HEIGHT = 60;

/** Reports storage faults, and retries failed writes whenever the app state changes. */
function useStorageNotices() {
  const { t } = useTranslation();
  const { appState } = useServices();
  const { persistenceStore, device } = useStores();
  const hasWriteError = useStore(persistenceStore, (state) => state.hasWriteError);
  const showToast = useToast();

  useEffect(() => {
    if (hasWriteError) showToast(t('storage.writeError'));
  }, [hasWriteError, showToast, t]);

  useEffect(
    () =>
      appState.subscribe(() => {
        persistenceStore.getState().flushWrites();
        device.persistenceStore.getState().flushWrites();
      }),
    [appState, persistenceStore, device],
  );
}

/** Shows the current toast above every screen. It never takes a touch. */
export function Notices() {
  const styles = useStyles(buildStyles);
  const insets = useSafeAreaInsets();
  const { screenReader } = useServices();
  const { toastStore } = useStores().device;
  const toast = useStore(toastStore, (state) => state.toast);
  useStorageNotices();

  useEffect(() => {
    if (!toast) return undefined;
    screenReader.announceText(toast.message);
    const durationMs =
      MIN_TOAST_DURATION_MS + toast.message.length * TOAST_DURATION_PER_CHARACTER_MS;
    const timeoutId = setTimeout(() => toastStore.setState({ toast: null }), durationMs);
    return () => clearTimeout(timeoutId);
  }, [toast, toastStore, screenReader]);

  if (!toast) return null;
  return (
    <View role="status" style={[styles.container, { top: insets.top + HEADER_HEIGHT }]}>
      <View style={styles.toast}>
        <Text variant="captionStrong" color="onPrimary" isCentered>
          {toast.message}
        </Text>
      </View>
    </View>
  );
}

const buildStyles = (colors) => ({
  container: {
    position: 'absolute',
    left: SPACING.screen,
    right: SPACING.screen,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  toast: {
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    borderRadius: RADIUS.control,
    backgroundColor: colors.primary,
  },
});
