import { useTranslation } from 'react-i18next';
import { AcknowledgementForm } from '../AcknowledgementForm';

/** The checkbox keeps a double tap on the previous screen from skipping the withdrawal advice. */
export function WithdrawalFooter({ onContinue }) {
  const { t } = useTranslation('onboarding');
  return (
    <AcknowledgementForm
      statement={t('withdrawal.acknowledgement')}
      errorMessage={t('acknowledgementError')}
      submitLabel={t('common:continue')}
      onSubmit={onContinue}
    />
  );
}
