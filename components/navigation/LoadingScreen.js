import { useTranslation } from 'react-i18next';
import { Button, ScreenWithoutKeyboard, Skeleton, useOpenPanicFlow } from '../ui';

/** Stands in for a private screen until the history has loaded. Panic Flow does not wait for it. */
export function LoadingScreen() {
  const { t } = useTranslation();
  const openPanicFlow = useOpenPanicFlow();
  const footer = (
    <Button label={t('openPanicFlow')} icon="wind" variant="secondary" onPress={openPanicFlow} />
  );
  return (
    <ScreenWithoutKeyboard footer={footer}>
      <Skeleton heights={[52, 230, 120, 140]} />
    </ScreenWithoutKeyboard>
  );
}
