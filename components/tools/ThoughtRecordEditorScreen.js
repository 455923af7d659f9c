import { useTranslation } from 'react-i18next';
import { Card, IntensitySlider } from '../ui';
import { GuidedStep } from './GuidedStep';
import { TriggerSuggestions } from './ownSuggestions';
import { useGuidedForm } from './useGuidedForm';

const STEP_NAMES = ['situation', 'thought', 'evidenceFor', 'evidenceAgainst', 'balancedThought'];

function BeliefRating({ form, name }) {
  const { t } = useTranslation('tools');
  return (
    <Card>
      <IntensitySlider
        label={t(`thoughtRecords.${name}`)}
        minLabel={t('thoughtRecords.beliefMin')}
        maxLabel={t('thoughtRecords.beliefMax')}
        value={form.values[name]}
        onChange={(value) => form.updateValues({ [name]: value })}
      />
    </Card>
  );
}

export function ThoughtRecordEditorScreen() {
  const form = useGuidedForm({
    collection: 'thoughtRecords',
    stepNames: STEP_NAMES,
    defaultValues: { beliefBefore: null, beliefAfter: null },
  });
  const { step } = form;
  const isAfterThought = step.index > STEP_NAMES.indexOf('thought');
  return (
    <GuidedStep form={form} recapName={isAfterThought ? 'thought' : null} subjectName="thought">
      {step.name === 'situation' && <TriggerSuggestions step={step} />}
      {step.name === 'thought' && <BeliefRating form={form} name="beliefBefore" />}
      {step.name === 'balancedThought' && <BeliefRating form={form} name="beliefAfter" />}
    </GuidedStep>
  );
}
