import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { DialButton } from '../common/dialler';
import { useSupportRegion } from '../common/useSupportRegion';
import { Row, SPACING } from '../ui';
import { useIsCompactLayout } from './useIsCompactLayout';

/** Keeps the calls of the crisis card in reach after later messages have scrolled it away. */
export function CrisisShortcuts({ risk }) {
  const { t } = useTranslation('supportServices', { keyPrefix: 'crisisCard' });
  const {
    emergencyNumber,
    crisisLines: [crisisLine],
  } = useSupportRegion();
  const icon = useIsCompactLayout() ? undefined : 'phone';
  const calls = [
    risk === 'self_harm' &&
      crisisLine && { number: crisisLine.number, label: t('call', crisisLine) },
    emergencyNumber && {
      number: emergencyNumber,
      label: t('emergency', { number: emergencyNumber }),
    },
  ].filter(Boolean);

  return (
    <Row isWrapping style={styles.row}>
      {calls.map((call) => (
        <DialButton key={call.number} icon={icon} variant="danger" isCompact {...call} />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({ row: { paddingHorizontal: SPACING.screen } });
