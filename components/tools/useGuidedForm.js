import { RECORD_SCHEMAS } from '@leeward/domain/records/recordSchemas';
import { useState } from 'react';
import { useBackButton, useGoBack } from '../ui';
import { useEntryForm } from './useEntryForm';

/** An entry form that asks for one text field at a time. `stepNames` lists the fields in order. */
export function useGuidedForm({ collection, stepNames, defaultValues }) {
  const leaveScreen = useGoBack();
  const emptyAnswers = Object.fromEntries(stepNames.map((name) => [name, null]));
  const form = useEntryForm({ collection, defaultValues: { ...emptyAnswers, ...defaultValues } });
  const [stepIndex, setStepIndex] = useState(0);
  const [isErrorVisible, setIsErrorVisible] = useState(false);
  const stepName = stepNames[stepIndex];
  const isLastStep = stepIndex === stepNames.length - 1;

  function showStep(index) {
    setStepIndex(index);
    setIsErrorVisible(false);
  }

  async function submitStep() {
    const errors = await form.validateForm();
    if (errors[stepName]) setIsErrorVisible(true);
    else if (isLastStep) await form.submitForm();
    else showStep(stepIndex + 1);
  }

  function goBack() {
    if (stepIndex === 0) leaveScreen();
    else showStep(stepIndex - 1);
  }
  useBackButton(goBack);

  return {
    collection,
    values: form.values,
    updateValues: form.updateValues,
    step: {
      name: stepName,
      index: stepIndex,
      isLast: isLastStep,
      isOptional: RECORD_SCHEMAS[collection].shape[stepName].safeParse(null).success,
      text: form.values[stepName] ?? '',
      error: isErrorVisible ? form.errors[stepName] : undefined,
      setText: (text) => form.updateValues({ [stepName]: text }),
    },
    stepCount: stepNames.length,
    submitStep,
    goBack,
  };
}
