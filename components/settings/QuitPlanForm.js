import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useQuitPlans } from '../../stores/settings/useQuitPlans';
import { AnswerScreen } from '../common/answers/AnswerScreen';
import { QuitPlanFields } from '../common/answers/QuitPlanFields';
import { useQuitPlanForm } from '../common/answers/useQuitPlanForm';
import { Banner, Button, ConfirmationSheet, Text } from '../ui';

/** `isTracked` says that the plan is already on the Journey, so it can be removed. */
export function QuitPlanForm({ behaviour, isTracked, header, onClose }) {
  const { t } = useTranslation('settings');
  const { removeBehaviour } = useQuitPlans();
  const form = useQuitPlanForm({ behaviour, onSaved: onClose });
  const [isConfirmationOpen, setIsConfirmationOpen] = useState(false);

  function handleRemove() {
    removeBehaviour(behaviour);
    onClose();
  }

  const footer = (
    <>
      {isTracked && form.hasUnsavedChanges && (
        <Text variant="caption" color="textSecondary" isCentered>
          {t('quitPlan.unsaved')}
        </Text>
      )}
      <Button label={t('common:save')} onPress={form.submitForm} />
    </>
  );

  return (
    <AnswerScreen
      question="quitPlan"
      overline={t(`options:behaviours.${behaviour}`)}
      header={header}
      footer={footer}
    >
      <QuitPlanFields form={form} />
      {isTracked && (
        <>
          <Banner icon="info" message={t('quitPlan.lapseHint')} />
          <Button
            label={t('quitPlan.remove')}
            variant="plain"
            onPress={() => setIsConfirmationOpen(true)}
          />
        </>
      )}
      <ConfirmationSheet
        isOpen={isConfirmationOpen}
        title={t('quitPlan.removeTitle')}
        message={t('quitPlan.removeMessage')}
        confirmLabel={t('quitPlan.removeConfirm')}
        isDestructive
        onConfirm={handleRemove}
        onClose={() => setIsConfirmationOpen(false)}
      />
    </AnswerScreen>
  );
}
