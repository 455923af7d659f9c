import { useTranslation } from 'react-i18next';
import { AnswerScreen } from '../common/answers/AnswerScreen';
import { Button, StackHeader, StepProgress } from '../ui';

/** The frame of the current step of `onboarding`. `footer` replaces the Continue button. */
export function StepScreen({ onboarding, onContinue = onboarding.openNextStep, ...screenProps }) {
  const { t } = useTranslation();
  const { step, questionCount, openPreviousStep } = onboarding;
  return (
    <AnswerScreen
      question={step.name}
      header={
        <StackHeader onBack={openPreviousStep}>
          <StepProgress stepIndex={step.questionIndex} stepCount={questionCount} />
        </StackHeader>
      }
      footer={<Button label={t('continue')} onPress={onContinue} />}
      {...screenProps}
    />
  );
}
