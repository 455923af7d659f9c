import { GuidedStep } from './GuidedStep';
import { GoalSuggestions, UrgeSuggestions } from './ownSuggestions';
import { useGuidedForm } from './useGuidedForm';

const STEP_NAMES = ['urge', 'shortTermOutcome', 'nextDayOutcome', 'resistedOutcome'];

export function UrgeProjectionEditorScreen() {
  const form = useGuidedForm({ collection: 'urgeProjections', stepNames: STEP_NAMES });
  const { step } = form;
  return (
    <GuidedStep
      form={form}
      recapName={step.isLast ? null : STEP_NAMES[step.index - 1]}
      subjectName="urge"
    >
      {step.name === 'urge' && <UrgeSuggestions step={step} />}
      {step.name === 'resistedOutcome' && <GoalSuggestions step={step} />}
    </GuidedStep>
  );
}
