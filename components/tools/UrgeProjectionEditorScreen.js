import { classifyMessageRisk, isCrisisRisk } from '@leeward/domain/messageRisk';
import { useTranslation } from 'react-i18next';
import { Button } from '../ui';
import { GuidedStep } from './GuidedStep';
import { GoalSuggestions, UrgeSuggestions } from './ownSuggestions';
import { useGuidedForm } from './useGuidedForm';

const STEP_NAMES = ['urge', 'shortTermOutcome', 'nextDayOutcome', 'resistedOutcome'];

export function UrgeProjectionEditorScreen({ navigation }) {
  const { t } = useTranslation('tools');
  const form = useGuidedForm({ collection: 'urgeProjections', stepNames: STEP_NAMES });
  const { step } = form;
  // The later steps ask the user to imagine acting on the urge, which is unsafe in a crisis.
  const isCrisis = isCrisisRisk(classifyMessageRisk(form.values.urge ?? ''));
  const safetyPlanButton = (
    <Button
      label={t('urgeProjections.safetyPlan')}
      icon="shield"
      onPress={() => navigation.navigate('SafetyPlan')}
    />
  );

  return (
    <GuidedStep
      form={form}
      recapName={step.isLast ? null : STEP_NAMES[step.index - 1]}
      footer={isCrisis && safetyPlanButton}
    >
      {step.name === 'urge' && <UrgeSuggestions step={step} />}
      {step.name === 'resistedOutcome' && <GoalSuggestions step={step} />}
    </GuidedStep>
  );
}
