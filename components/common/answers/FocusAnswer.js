import { FOCUSES } from '@leeward/domain/options';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useProfile, useRecordActions } from '../../../stores/recordHooks';
import { Column, ConfirmationSheet, OptionCard } from '../../ui';
import { FOCUS_DRAWINGS } from './drawings';
import { OptionIllustration } from './OptionIllustration';

export function FocusAnswer() {
  const { t } = useTranslation('onboarding');
  const profile = useProfile();
  const { updateProfile } = useRecordActions();
  const [isConfirmationOpen, setIsConfirmationOpen] = useState(false);

  function selectFocus(focus) {
    if (focus === 'anxiety' && profile.behaviours.length > 0) setIsConfirmationOpen(true);
    else updateProfile({ focus });
  }

  function confirmAnxietyFocus() {
    updateProfile({ focus: 'anxiety', behaviours: [] });
    setIsConfirmationOpen(false);
  }

  return (
    <Column gap="md" role="radiogroup" aria-label={t('focus.overline')}>
      {FOCUSES.map((focus) => (
        <OptionCard
          key={focus}
          title={t(`options:focuses.${focus}`)}
          description={t(`focus.descriptions.${focus}`)}
          leading={<OptionIllustration drawing={FOCUS_DRAWINGS[focus]} />}
          isSelected={focus === profile.focus}
          onPress={() => selectFocus(focus)}
        />
      ))}
      <ConfirmationSheet
        isOpen={isConfirmationOpen}
        title={t('focus.stopTracking.title')}
        message={t('focus.stopTracking.message')}
        confirmLabel={t('focus.stopTracking.confirm')}
        onConfirm={confirmAnxietyFocus}
        onClose={() => setIsConfirmationOpen(false)}
      />
    </Column>
  );
}
