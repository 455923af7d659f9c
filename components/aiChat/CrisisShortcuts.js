import { useTranslation } from 'react-i18next';
import { SuggestionRow } from '../common/chat/SuggestionChips';
import { DialButton } from '../common/dialler';
import { useSupportRegion } from '../common/useSupportRegion';

/** Keeps the calls of the crisis card in reach after later messages have scrolled it away. */
export function CrisisShortcuts({ risk }) {
  const { t } = useTranslation('supportServices', { keyPrefix: 'crisisCard' });
  const {
    emergencyNumber,
    crisisLines: [crisisLine],
  } = useSupportRegion();
  const calls = [
    risk === 'self_harm' &&
      crisisLine && { number: crisisLine.number, label: t('call', crisisLine) },
    emergencyNumber && {
      number: emergencyNumber,
      label: t('emergency', { number: emergencyNumber }),
    },
  ].filter(Boolean);

  return (
    <SuggestionRow>
      {calls.map((call) => (
        <DialButton key={call.number} icon="phone" variant="danger" isCompact {...call} />
      ))}
    </SuggestionRow>
  );
}
