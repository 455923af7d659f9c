import { useTranslation } from 'react-i18next';
import { Card, DRAWINGS, LineIllustration, Row, Screen, StackHeader, Text } from '../ui';
import { OwnHelplines } from './OwnHelplines';

export function HelplinesScreen() {
  const { t } = useTranslation('supportServices');
  return (
    <Screen header={<StackHeader title={t('own.title')} />}>
      <Card>
        <Row gap="lg">
          <LineIllustration drawing={DRAWINGS.speech} />
          <Text color="textSecondary">{t('own.introduction')}</Text>
        </Row>
      </Card>
      <OwnHelplines />
    </Screen>
  );
}
