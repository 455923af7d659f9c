import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet } from 'react-native';
import {
  Banner,
  Card,
  OverlayAppearance,
  RADIUS,
  Screen,
  SegmentedControl,
  SPACING,
  StackHeader,
  Text,
  useAppearance,
} from '../ui';
import { HomeScreenPreview, LockScreenPreview, QuickSettingsPreview } from './phonePreviews';
import { SetupSteps } from './SetupSteps';
import { WatchPreview } from './WatchPreview';

const PLATFORM = Platform.select({ android: 'android', default: 'ios' });

const SURFACES = {
  ios: ['home_screen', 'lock_screen', 'watch'],
  android: ['home_screen', 'quick_settings', 'watch'],
};

export function WidgetsScreen() {
  const { t } = useTranslation('widgets');
  const { isDark } = useAppearance();
  const [surface, setSurface] = useState('home_screen');
  const options = SURFACES[PLATFORM].map((value) => ({
    value,
    label: t(`surfaces.${value}.label`),
  }));

  return (
    <Screen header={<StackHeader title={t('title')} />}>
      <SegmentedControl
        label={t('surfacePicker')}
        options={options}
        value={surface}
        onChange={setSurface}
      />
      <Card
        aria-hidden
        color={isDark ? 'surfaceSecondary' : 'accentSurface'}
        style={styles.previewCard}
      >
        <OverlayAppearance>
          {surface === 'home_screen' && <HomeScreenPreview />}
          {surface === 'lock_screen' && <LockScreenPreview />}
          {surface === 'quick_settings' && <QuickSettingsPreview />}
          {surface === 'watch' && <WatchPreview isRound={PLATFORM === 'android'} />}
        </OverlayAppearance>
      </Card>
      <Text variant="heading" role="heading" style={styles.title}>
        {t(`surfaces.${surface}.title`)}
      </Text>
      <SetupSteps steps={t(`surfaces.${surface}.steps.${PLATFORM}`, { returnObjects: true })} />
      <Banner
        icon={surface === 'watch' ? 'refresh-cw' : 'eye-off'}
        message={t(`surfaces.${surface}.note`)}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  previewCard: {
    height: 250,
    alignItems: 'center',
    padding: 0,
    borderRadius: RADIUS.illustratedCard,
    overflow: 'hidden',
  },
  title: { marginTop: SPACING.sm },
});
