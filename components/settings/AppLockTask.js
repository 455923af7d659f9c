import { Portal } from '@gorhom/portal';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { useServices } from '../../contexts/ServicesContext';
import { useIsAppActive, useIsAppLocked } from '../../stores/deviceHooks';
import { useAppLock, useAppLockTimeout } from '../../stores/settings/appLockHooks';
import { BrandMark, Column, Text, useStyles } from '../ui';

function PrivacyOverlay() {
  const { t } = useTranslation('settings');
  const styles = useStyles(buildStyles);
  return (
    <Column gap="md" style={styles.overlay}>
      <BrandMark size={88} />
      <Text color="textSecondary">{t('lock.hidden')}</Text>
    </Column>
  );
}

function EnabledAppLock() {
  const { appLock } = useServices();
  const isAppActive = useIsAppActive();
  const isLocked = useIsAppLocked();
  useAppLockTimeout();

  useEffect(() => {
    appLock.setWindowSecure(true);
    return () => {
      appLock.setWindowSecure(false);
    };
  }, [appLock]);

  // A hidden text field keeps its focus, and its keyboard would cover the lock screen's buttons.
  useEffect(() => {
    if (isLocked) Keyboard.dismiss();
  }, [isLocked]);

  if (isAppActive || isLocked) return null;
  // The portal puts the overlay above any open sheet.
  return (
    <Portal>
      <PrivacyOverlay />
    </Portal>
  );
}

/** With the app lock on, hides the app in the app switcher and locks it after a timeout. */
export function AppLockTask() {
  return useAppLock().isEnabled ? <EnabledAppLock /> : null;
}

const buildStyles = (colors) => ({
  overlay: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.background,
  },
});
