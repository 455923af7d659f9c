import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  Button,
  Column,
  LandscapeBackdrop,
  Overline,
  Screen,
  StackHeader,
  Text,
  useAnnouncement,
  useGoBack,
  useIsTallWindow,
} from '../ui';
import { usePhaseText } from './usePhaseText';

export function PurchaseSuccess({ feature, isRestored }) {
  const { t } = useTranslation('premium');
  const navigation = useNavigation();
  const goBack = useGoBack();
  const isTall = useIsTallWindow();
  const phaseText = usePhaseText();
  const title = t(isRestored ? 'results.restored' : 'success.title');
  useAnnouncement(title);

  const footer = (
    <>
      <Button label={t(`features.${feature}.return`)} onPress={goBack} />
      <Button
        label={t('success.details')}
        variant="plain"
        onPress={() => navigation.popTo('Subscription')}
      />
    </>
  );
  return (
    <LandscapeBackdrop background="dawn" horizonRatio={0.64}>
      <Screen header={<StackHeader />} footer={footer}>
        <Column gap="md" style={isTall && styles.tallIntroduction}>
          <Overline isCentered>{t('name')}</Overline>
          <Text variant="display" role="heading" isCentered>
            {title}
          </Text>
          <Text color="textSecondary" isCentered>
            {phaseText}
          </Text>
        </Column>
      </Screen>
    </LandscapeBackdrop>
  );
}

const styles = StyleSheet.create({ tallIntroduction: { marginTop: 56 } });
