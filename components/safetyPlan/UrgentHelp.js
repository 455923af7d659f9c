import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { DialButton } from '../common/dialler';
import { useSupportRegion } from '../common/useSupportRegion';
import { Button, Row, SPACING, Text } from '../ui';

export function UrgentHelp() {
  const { t } = useTranslation('safetyPlan');
  const navigation = useNavigation();
  const { emergencyNumber, crisisLines } = useSupportRegion();
  const [crisisLine] = crisisLines;
  const buttonProps = { isCompact: true, style: styles.button };
  return (
    <>
      <Text variant="caption" color="textSecondary" isCentered>
        {t('urgent')}
      </Text>
      <Row isWrapping>
        {crisisLine ? (
          <DialButton
            number={crisisLine.number}
            label={t('supportServices:crisisCard.call', crisisLine)}
            {...buttonProps}
          />
        ) : (
          <Button
            label={t('common:supportServices')}
            onPress={() => navigation.navigate('SupportServices')}
            {...buttonProps}
          />
        )}
        {emergencyNumber && (
          <DialButton
            number={emergencyNumber}
            label={t('supportServices:crisisCard.emergency', { number: emergencyNumber })}
            variant="danger"
            {...buttonProps}
          />
        )}
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1, maxWidth: '100%', paddingHorizontal: SPACING.sm },
});
