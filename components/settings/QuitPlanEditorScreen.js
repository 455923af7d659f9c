import { BEHAVIOURS } from '@leeward/domain/options';
import { hasWithdrawalRisk } from '@leeward/domain/quitPlan';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useProfile } from '../../stores/recordHooks';
import { useQuitPlans } from '../../stores/settings/useQuitPlans';
import { AnswerScreen } from '../common/answers/AnswerScreen';
import { BehaviourGrid } from '../common/answers/BehaviourGrid';
import { WithdrawalFooter } from '../common/answers/WithdrawalFooter';
import { WithdrawalAdvice } from '../common/WithdrawalAdvice';
import { Button, DRAWINGS, EmptyState, Screen, StackHeader, useBackButton, useGoBack } from '../ui';
import { QuitPlanForm } from './QuitPlanForm';

function BehaviourChoice({ header, behaviours, onSelect, onBack }) {
  const { t } = useTranslation('onboarding');
  if (behaviours.length === 0) {
    return (
      <Screen header={header}>
        <EmptyState
          drawing={DRAWINGS.path}
          title={t('behaviour.emptyTitle')}
          message={t('behaviour.emptyMessage')}
        >
          <Button label={t('common:done')} onPress={onBack} />
        </EmptyState>
      </Screen>
    );
  }
  return (
    <AnswerScreen question="behaviour" header={header}>
      <BehaviourGrid behaviours={behaviours} onPress={onSelect} />
    </AnswerScreen>
  );
}

/** Edits the plan of the `behaviour` param. Without the param, it first asks for a behaviour. */
export function QuitPlanEditorScreen({ route }) {
  const goBack = useGoBack();
  const { behaviours } = useProfile();
  const { findQuitPlan } = useQuitPlans();
  // Read once, so that a save or a removal does not change the screen while it closes.
  const [trackedBehaviours] = useState(() => behaviours.filter(findQuitPlan));
  const [selectedBehaviour, setSelectedBehaviour] = useState(null);
  const [acknowledgedBehaviour, setAcknowledgedBehaviour] = useState(null);
  const behaviour = route.params?.behaviour ?? selectedBehaviour;
  const isTracked = trackedBehaviours.includes(behaviour);

  const handleBack = selectedBehaviour ? () => setSelectedBehaviour(null) : goBack;
  const header = <StackHeader onBack={handleBack} />;
  useBackButton(handleBack);

  if (!behaviour) {
    return (
      <BehaviourChoice
        header={header}
        behaviours={BEHAVIOURS.filter((option) => !trackedBehaviours.includes(option))}
        onSelect={setSelectedBehaviour}
        onBack={goBack}
      />
    );
  }
  if (hasWithdrawalRisk(behaviour) && !isTracked && behaviour !== acknowledgedBehaviour) {
    const footer = <WithdrawalFooter onContinue={() => setAcknowledgedBehaviour(behaviour)} />;
    return (
      <AnswerScreen question="withdrawal" header={header} footer={footer}>
        <WithdrawalAdvice behaviour={behaviour} />
      </AnswerScreen>
    );
  }
  return (
    <QuitPlanForm
      key={behaviour}
      behaviour={behaviour}
      isTracked={isTracked}
      header={header}
      onClose={goBack}
    />
  );
}
