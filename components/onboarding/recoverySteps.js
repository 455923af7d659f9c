import { BEHAVIOURS } from '@leeward/domain/options';
import { useTranslation } from 'react-i18next';
import { useProfile, useRecordActions } from '../../stores/recordHooks';
import { useQuitPlans } from '../../stores/settings/useQuitPlans';
import { BehaviourGrid } from '../common/answers/BehaviourGrid';
import { QuitPlanFields } from '../common/answers/QuitPlanFields';
import { useQuitPlanForm } from '../common/answers/useQuitPlanForm';
import { WithdrawalFooter } from '../common/answers/WithdrawalFooter';
import { WithdrawalAdvice } from '../common/WithdrawalAdvice';
import { StepScreen } from './StepScreen';

export function BehavioursStep({ onboarding }) {
  const { behaviours } = useProfile();
  const { updateProfile } = useRecordActions();
  const { removeBehaviour } = useQuitPlans();

  function toggleBehaviour(behaviour) {
    if (behaviours.includes(behaviour)) removeBehaviour(behaviour);
    else updateProfile({ behaviours: [...behaviours, behaviour] });
  }

  return (
    <StepScreen onboarding={onboarding}>
      <BehaviourGrid
        behaviours={BEHAVIOURS}
        selectedBehaviours={behaviours}
        onPress={toggleBehaviour}
      />
    </StepScreen>
  );
}

export function WithdrawalStep({ onboarding }) {
  return (
    <StepScreen
      onboarding={onboarding}
      footer={<WithdrawalFooter onContinue={onboarding.openNextStep} />}
    >
      <WithdrawalAdvice behaviour={onboarding.step.behaviour} />
    </StepScreen>
  );
}

export function QuitPlanStep({ onboarding }) {
  const { t } = useTranslation('options');
  const { behaviour } = onboarding.step;
  const form = useQuitPlanForm({ behaviour, onSaved: onboarding.openNextStep });

  return (
    <StepScreen
      onboarding={onboarding}
      overline={t(`behaviours.${behaviour}`)}
      onContinue={form.submitForm}
    >
      <QuitPlanFields form={form} />
    </StepScreen>
  );
}
