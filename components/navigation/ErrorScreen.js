import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button, DRAWINGS, EmptyState, Screen, StackHeader, useOpenPanicFlow } from '../ui';

export function ErrorScreen({ onRetry }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openPanicFlow = useOpenPanicFlow();

  // The retry covers a fault in Panic Flow itself, where opening it again would change nothing.
  function handlePanicFlowPress() {
    openPanicFlow();
    onRetry();
  }

  return (
    <Screen header={navigation.canGoBack() && <StackHeader />}>
      <EmptyState drawing={DRAWINGS.cloud} title={t('crash.title')} message={t('crash.message')}>
        <Button label={t('crash.panicFlow')} icon="wind" onPress={handlePanicFlowPress} />
        <Button
          label={t('supportServices')}
          icon="phone"
          variant="secondary"
          onPress={() => navigation.navigate('SupportServices')}
        />
        <Button label={t('retry')} variant="plain" onPress={onRetry} />
      </EmptyState>
    </Screen>
  );
}
