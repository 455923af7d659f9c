import { getPlan } from '@leeward/domain/billing';
import { getLocalDate } from '@leeward/domain/localDate';
import { useTranslation } from 'react-i18next';
import { useEntitlement } from '../../stores/premium/useEntitlement';
import { useFormatters } from '../common/useFormatters';

/** Returns the sentence that says what happens next to the subscription, and when. */
export function usePhaseText() {
  const { t } = useTranslation('premium');
  const { formatDate } = useFormatters();
  const { phase, expiresAt, renewalProductId } = useEntitlement();
  const date = expiresAt && formatDate(getLocalDate(expiresAt));
  return t(`phases.${phase}`, { date, context: getPlan(renewalProductId) });
}
