import { listOnboardingSteps } from '@leeward/domain/onboarding';
import { useNavigation } from '@react-navigation/native';
import { useServices } from '../../contexts/ServicesContext';
import { useProfile, useRecordActions } from '../../stores/recordHooks';
import { useLocalValue } from '../../stores/valueHooks';
import { useGoBack } from '../ui';

/** The current step is stored, and each step stores its own answer, so a restart loses neither. */
export function useOnboarding() {
  const navigation = useNavigation();
  const goBack = useGoBack();
  const { clock } = useServices();
  const { updateProfile } = useRecordActions();
  const [stepId, setStepId] = useLocalValue('onboardingStepId');
  const steps = listOnboardingSteps(useProfile());
  // The stored step no longer exists if a sync has changed the focus or the behaviours.
  const step = steps.find(({ id }) => id === stepId) ?? steps[0];
  const stepIndex = steps.indexOf(step);

  function completeOnboarding() {
    const now = clock.getNow();
    updateProfile({ role: 'member', disclaimerAcceptedAt: now, onboardingCompletedAt: now });
    navigation.reset({ routes: [{ name: 'Tabs' }] });
  }

  function openNextStep() {
    if (stepIndex < steps.length - 1) setStepId(steps[stepIndex + 1].id);
    else completeOnboarding();
  }

  function openPreviousStep() {
    if (stepIndex > 0) setStepId(steps[stepIndex - 1].id);
    else goBack();
  }

  return { step, questionCount: steps.at(-1).questionIndex + 1, openNextStep, openPreviousStep };
}
