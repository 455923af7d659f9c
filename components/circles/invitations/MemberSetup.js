import { displayNameSchema } from '@leeward/domain/circleSchemas';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useCircleOverview } from '../../../stores/circles/circleHooks';
import { useProfile, useRecordActions } from '../../../stores/recordHooks';
import { ScreenIntroduction } from '../../common/ScreenIntroduction';
import { useForm } from '../../common/useForm';
import { Button, Screen, StackHeader, TextField, useBackButton } from '../../ui';
import { CIRCLE_DRAWINGS } from '../drawings';
import { RulesScreen } from '../RulesScreen';

/**
 * Runs `mutation`, which creates or joins a Circle, once the user has a display name and has
 * accepted the community rules. While `step` is "name" or "rules", the caller renders MemberSetup.
 */
export function useMemberSetup(mutation) {
  const { displayName } = useProfile();
  const hasAcceptedRules = useCircleOverview().data?.hasAcceptedRules;
  const [step, setStep] = useState(null);
  const closeSetup = () => setStep(null);

  function submitRequest() {
    if (!mutation.isPending) mutation.mutate(undefined, { onError: closeSetup });
  }

  function completeNameStep() {
    if (hasAcceptedRules) submitRequest();
    else setStep('rules');
  }

  function startSetup() {
    if (displayName) completeNameStep();
    else setStep('name');
  }

  const { isPending } = mutation;
  return { step, isPending, startSetup, closeSetup, completeNameStep, submitRequest };
}

function NameStep({ setup }) {
  const { t } = useTranslation('circles');
  const { updateProfile } = useRecordActions();
  const form = useForm({
    schema: displayNameSchema,
    initialValues: { displayName: '' },
    onSubmit(changes) {
      updateProfile(changes);
      setup.completeNameStep();
    },
  });

  return (
    <Screen
      header={<StackHeader onBack={setup.closeSetup} />}
      footer={
        <Button
          label={t('common:continue')}
          isLoading={setup.isPending}
          onPress={form.submitForm}
        />
      }
    >
      <ScreenIntroduction
        drawing={CIRCLE_DRAWINGS.people}
        title={t('name.title')}
        message={t('name.message')}
      />
      <TextField
        label={t('name.field')}
        autoFocus
        autoCapitalize="words"
        autoComplete="given-name"
        autoCorrect={false}
        returnKeyType="next"
        onSubmitEditing={form.submitForm}
        {...form.getTextFieldProps('displayName')}
      />
    </Screen>
  );
}

export function MemberSetup({ setup }) {
  const { t } = useTranslation('circles');
  useBackButton(setup.closeSetup);

  if (setup.step === 'name') return <NameStep setup={setup} />;
  const acceptButton = (
    <Button label={t('rules.accept')} isLoading={setup.isPending} onPress={setup.submitRequest} />
  );
  return <RulesScreen footer={acceptButton} onBack={setup.closeSetup} />;
}
