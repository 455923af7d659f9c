import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useStores } from '../../contexts/StoresContext';
import { useLocalValue } from '../../stores/valueHooks';
import {
  BrandMark,
  Button,
  Column,
  LandscapeBackdrop,
  Row,
  ScreenWithoutKeyboard,
  SPACING,
  Text,
  useIsTallWindow,
  useIsTextEnlarged,
  useOpenPanicFlow,
} from '../ui';

export function WelcomeScreen({ navigation }) {
  const { t } = useTranslation('onboarding');
  const openPanicFlow = useOpenPanicFlow();
  const isTall = useIsTallWindow();
  const isTextEnlarged = useIsTextEnlarged();
  const hasSpareHeight = isTall && !isTextEnlarged;
  const { accountId } = useStores();
  const [onboardingStepId] = useLocalValue('onboardingStepId');

  const footer = (
    <>
      <Button label={t('welcome.startPanicFlow')} icon="wind" onPress={openPanicFlow} />
      <Button
        label={t(onboardingStepId ? 'welcome.resume' : 'welcome.setUp')}
        variant="secondary"
        onPress={() => navigation.navigate('Onboarding')}
      />
      <Button
        label={t(accountId ? 'welcome.account' : 'welcome.signIn')}
        variant="plain"
        onPress={() => navigation.navigate(accountId ? 'Account' : 'SignIn')}
      />
    </>
  );
  return (
    <LandscapeBackdrop horizonRatio={0.58}>
      <ScreenWithoutKeyboard footer={footer}>
        <Row justify="space-between" isWrapping style={styles.header}>
          <Row>
            <BrandMark size={28} />
            <Text variant="heading">{t('common:appName')}</Text>
          </Row>
          <Button
            label={t('welcome.joinCircle')}
            variant="secondary"
            isCompact
            onPress={() => navigation.navigate('JoinCircle')}
          />
        </Row>
        <Column gap="lg" style={hasSpareHeight && styles.tallIntroduction}>
          <Text variant="display" role="heading" style={hasSpareHeight && styles.tallTitle}>
            {t('welcome.title')}
          </Text>
          <Text color="textSecondary" style={styles.subtitle}>
            {t('welcome.subtitle')}
          </Text>
        </Column>
      </ScreenWithoutKeyboard>
    </LandscapeBackdrop>
  );
}

const styles = StyleSheet.create({
  header: { marginTop: SPACING.sm },
  tallIntroduction: { marginTop: 44 },
  tallTitle: { fontSize: 46, lineHeight: 50 },
  subtitle: { fontSize: 18, lineHeight: 26 },
});
