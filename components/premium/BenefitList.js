import { useTranslation } from 'react-i18next';
import { Column, Icon, Row, Text } from '../ui';

const BENEFITS = ['ai', 'stats', 'guidance', 'tools'];

/** What Premium adds. The benefit that covers the optional `feature` is highlighted. */
export function BenefitList({ feature }) {
  const { t } = useTranslation('premium');
  const highlightedBenefit = feature === 'risk_windows' ? 'stats' : feature;
  return (
    <Column gap="sm">
      {BENEFITS.map((benefit) => (
        <Row key={benefit} gap="md">
          <Icon name="check" color="success" />
          <Text variant={benefit === highlightedBenefit ? 'bodyStrong' : 'body'}>
            {t(`benefits.${benefit}`)}
          </Text>
        </Row>
      ))}
    </Column>
  );
}
