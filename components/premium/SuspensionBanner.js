import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useEntitlement } from '../../stores/premium/useEntitlement';
import { Banner } from '../ui';
import { usePhaseText } from './usePhaseText';

const SUSPENDED_PHASES = ['on_hold', 'paused', 'unconfirmed'];

/** Points to a subscription that can still resume, so that its owner does not buy a second one. */
export function SuspensionBanner() {
  const { t } = useTranslation('premium');
  const navigation = useNavigation();
  const { phase } = useEntitlement();
  const phaseText = usePhaseText();
  if (!SUSPENDED_PHASES.includes(phase)) return null;

  const action = { label: t('paywall.manage'), onPress: () => navigation.popTo('Subscription') };
  return <Banner variant="accent" message={phaseText} action={action} />;
}
