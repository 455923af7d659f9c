import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useToast } from '../../stores/deviceHooks';
import { useAppLock } from '../../stores/settings/appLockHooks';
import {
  Banner,
  BrandMark,
  Button,
  Column,
  IconButton,
  LandscapeBackdrop,
  MIN_TARGET_SIZE,
  Row,
  Screen,
  SPACING,
  Text,
  useIsTallWindow,
  useOpenPanicFlow,
} from '../ui';

/** The system prompt opens only on a tap, so that it never stands between the user and Panic Flow. */
export function LockScreen() {
  const { t } = useTranslation('settings');
  const navigation = useNavigation();
  const openPanicFlow = useOpenPanicFlow();
  const showToast = useToast();
  const isTall = useIsTallWindow();
  const { lastResult, unlockApp } = useAppLock();

  async function handleUnlock() {
    const result = await unlockApp(t('lock.unlockPrompt'));
    if (result === 'not_enrolled') showToast(t('lock.passcodeRemoved'));
  }

  const footer = (
    <>
      {lastResult === 'failed' && (
        <Banner variant="danger" icon="alert-circle" message={t('lock.failed')} />
      )}
      <Button label={t('lock.unlock')} icon="unlock" onPress={handleUnlock} />
      <Button
        label={t('common:startPanicFlow')}
        icon="wind"
        variant="secondary"
        onPress={openPanicFlow}
      />
      <Button
        label={t('common:supportServices')}
        icon="phone"
        variant="plain"
        onPress={() => navigation.navigate('SupportServices', undefined, { pop: true })}
      />
    </>
  );

  return (
    <LandscapeBackdrop horizonRatio={0.58}>
      <Screen footer={footer}>
        <Row style={styles.header}>
          {navigation.canGoBack() && (
            <IconButton icon="chevron-left" label={t('common:back')} onPress={navigation.goBack} />
          )}
        </Row>
        <Column gap="md" style={styles.heading}>
          {isTall && <BrandMark size={64} />}
          <Text variant={isTall ? 'display' : 'title'} role="heading" isCentered>
            {t('lock.title')}
          </Text>
          <Text color="textSecondary" isCentered>
            {t('lock.message')}
          </Text>
        </Column>
      </Screen>
    </LandscapeBackdrop>
  );
}

const styles = StyleSheet.create({
  header: { height: MIN_TARGET_SIZE, marginTop: SPACING.xs },
  heading: { alignItems: 'center' },
});
