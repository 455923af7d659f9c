import { AnswerEditor } from '../common/answers/AnswerEditor';
import { useBackButton } from '../ui';
import { AiConsentStep } from './AiConsentStep';
import { DisclaimerStep } from './DisclaimerStep';
import { NameStep } from './NameStep';
import { BehavioursStep, QuitPlanStep, WithdrawalStep } from './recoverySteps';
import { StepScreen } from './StepScreen';
import { useOnboarding } from './useOnboarding';

const STEP_COMPONENTS = {
  behaviours: BehavioursStep,
  withdrawal: WithdrawalStep,
  quitPlan: QuitPlanStep,
  aiConsent: AiConsentStep,
  name: NameStep,
  disclaimer: DisclaimerStep,
};

function ChoiceStep({ onboarding }) {
  return (
    <StepScreen onboarding={onboarding}>
      <AnswerEditor question={onboarding.step.name} />
    </StepScreen>
  );
}

export function OnboardingScreen() {
  const onboarding = useOnboarding();
  useBackButton(onboarding.openPreviousStep);
  const Step = STEP_COMPONENTS[onboarding.step.name] ?? ChoiceStep;
  return <Step key={onboarding.step.id} onboarding={onboarding} />;
}
