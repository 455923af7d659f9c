import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button, Column, Icon, Row, Text } from '../ui';

/** The foot of a locked feature's preview. `feature` tells the paywall what led to it. */
export function PremiumPrompt({ feature, message }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Column gap="md">
      <Row gap="md">
        <Icon name="lock" size={16} color="accentText" />
        <Text variant="caption" color="textSecondary">
          {message}
        </Text>
      </Row>
      <Button
        label={t('seePremium')}
        variant="secondary"
        isCompact
        onPress={() => navigation.navigate('Paywall', { feature })}
      />
    </Column>
  );
}
