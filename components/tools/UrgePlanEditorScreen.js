import { GuidedStep } from './GuidedStep';
import { ActionSuggestions, FallbackSuggestions, TriggerSuggestions } from './ownSuggestions';
import { useGuidedForm } from './useGuidedForm';

const STEP_NAMES = ['situation', 'action', 'fallbackAction'];

export function UrgePlanEditorScreen() {
  const form = useGuidedForm({ collection: 'urgePlans', stepNames: STEP_NAMES });
  const { step } = form;
  return (
    <GuidedStep form={form} recapName={STEP_NAMES[step.index - 1]}>
      {step.name === 'situation' && <TriggerSuggestions step={step} />}
      {step.name === 'action' && <ActionSuggestions step={step} />}
      {step.name === 'fallbackAction' && <FallbackSuggestions step={step} />}
    </GuidedStep>
  );
}
