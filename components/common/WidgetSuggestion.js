import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useHasCompletedFlow } from '../../stores/recordHooks';
import { useDeviceValue } from '../../stores/valueHooks';
import { Button, Card, Column, LineIllustration, Row, Text } from '../ui';

const PHONE_DRAWING = {
  inkPath:
    'M24 11h16a5 5 0 0 1 5 5v32a5 5 0 0 1-5 5H24a5 5 0 0 1-5-5V16a5 5 0 0 1 5-5zM29 48h6M25 39h2M31 39h2M37 39h2',
  accentPath: 'M28 18h8a3 3 0 0 1 3 3v8a3 3 0 0 1-3 3h-8a3 3 0 0 1-3-3v-8a3 3 0 0 1 3-3z',
};

/** Suggests the widgets after the first completed flow, until the user answers on this phone. */
export function WidgetSuggestion() {
  const { t } = useTranslation('widgets');
  const navigation = useNavigation();
  const hasCompletedFlow = useHasCompletedFlow();
  const [isDismissed, setIsDismissed] = useDeviceValue('isWidgetSuggestionDismissed', false);
  if (isDismissed || !hasCompletedFlow) return null;

  function handleOpen() {
    navigation.navigate('Widgets');
    setIsDismissed(true);
  }

  return (
    <Card>
      <Row gap="lg">
        <Column isFlexible gap="xs">
          <Text variant="heading" role="heading">
            {t('suggestion.title')}
          </Text>
          <Text variant="caption" color="textSecondary">
            {t('suggestion.message')}
          </Text>
        </Column>
        <LineIllustration drawing={PHONE_DRAWING} />
      </Row>
      <Row isWrapping>
        <Button isCompact label={t('suggestion.open')} onPress={handleOpen} style={styles.button} />
        <Button
          isCompact
          variant="secondary"
          label={t('suggestion.dismiss')}
          onPress={() => setIsDismissed(true)}
          style={styles.button}
        />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1 },
});
