import { SECOND_MS } from '@leeward/domain/localDate';
import { startTimer, toggleTimer } from '@leeward/domain/timer';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../contexts/ServicesContext';
import { useToast } from '../../stores/deviceHooks';
import { usePreferences } from '../../stores/recordHooks';
import { BreathingExercise } from '../common/BreathingExercise';
import { useWakeLock } from '../common/useWakeLock';
import { StackHeader } from '../ui';

export function BreathingPracticeScreen({ navigation, route }) {
  const { t } = useTranslation('tools');
  const { clock } = useServices();
  const showToast = useToast();
  const { breathingDurationSec } = usePreferences();
  const [timer, setTimer] = useState(() =>
    startTimer({ durationMs: breathingDurationSec * SECOND_MS, now: clock.getNow() }),
  );
  useWakeLock();

  function handleComplete() {
    showToast(t('breathingPatterns.finished'));
    if (navigation.isFocused()) navigation.goBack();
  }

  return (
    <BreathingExercise
      header={<StackHeader />}
      pace={route.params.pace}
      timer={timer}
      nextLabel={t('common:done')}
      onToggle={() => setTimer(toggleTimer(timer, clock.getNow()))}
      onComplete={handleComplete}
    />
  );
}
