import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button, Card, Icon, Row, Text } from '../ui';

/** `behaviour` is "alcohol" or "other", the two whose withdrawal can be dangerous. */
export function WithdrawalAdvice({ behaviour }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Card color="dangerSurface">
      <Row gap="md">
        <Icon name="alert-triangle" color="danger" />
        <Text variant="heading" role="heading">
          {t('withdrawal.title')}
        </Text>
      </Row>
      <Text>{t(`withdrawal.${behaviour}`)}</Text>
      <Text variant="bodyStrong">{t('withdrawal.emergency')}</Text>
      <Button
        label={t('supportServices')}
        icon="phone"
        variant="secondary"
        isCompact
        onPress={() => navigation.navigate('SupportServices')}
      />
    </Card>
  );
}
