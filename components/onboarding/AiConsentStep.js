import { useRecordActions } from '../../stores/recordHooks';
import { AiConsentForm } from '../common/AiConsentForm';
import { StepScreen } from './StepScreen';

export function AiConsentStep({ onboarding }) {
  const { updatePreferences } = useRecordActions();

  function saveAnswer(changes) {
    updatePreferences(changes);
    onboarding.openNextStep();
  }

  return (
    <StepScreen onboarding={onboarding} footer={null}>
      <AiConsentForm
        onAccept={() => saveAnswer({ aiConsent: true })}
        onDecline={() => saveAnswer({ aiConsent: false, aiDataSharing: false })}
      />
    </StepScreen>
  );
}
