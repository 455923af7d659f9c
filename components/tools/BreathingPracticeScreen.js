import { useTranslation } from 'react-i18next';
import { useToast } from '../../stores/deviceHooks';
import { usePreferences } from '../../stores/recordHooks';
import { BreathingSession } from '../common/BreathingSession';
import { useWakeLock } from '../common/useWakeLock';
import { StackHeader } from '../ui';

export function BreathingPracticeScreen({ navigation, route }) {
  const { t } = useTranslation('tools');
  const showToast = useToast();
  const { breathingDurationSec } = usePreferences();
  useWakeLock();

  function handleComplete() {
    showToast(t('breathingPatterns.finished'));
    if (navigation.isFocused()) navigation.goBack();
  }

  return (
    <BreathingSession
      header={<StackHeader />}
      pace={route.params.pace}
      durationSec={breathingDurationSec}
      nextLabel={t('common:done')}
      onComplete={handleComplete}
    />
  );
}
