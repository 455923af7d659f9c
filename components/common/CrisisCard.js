import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button, Card, Column, Row, SPACING, Text, useAnnouncement } from '../ui';
import { DialButton } from './dialler';
import { useSupportRegion } from './useSupportRegion';

/** Tappable crisis and emergency numbers. `risk` is "self_harm" or "medical_emergency". */
export function CrisisCard({ risk }) {
  const { t } = useTranslation('supportServices');
  const navigation = useNavigation();
  const {
    emergencyNumber,
    crisisLines: [crisisLine],
  } = useSupportRegion();
  const isSelfHarm = risk === 'self_harm';
  const isCrisisLineShown = isSelfHarm && Boolean(crisisLine);
  const messageKey = isSelfHarm && !crisisLine ? 'noCrisisLine' : `${risk}.message`;
  const title = t(`crisisCard.${risk}.title`);
  useAnnouncement(title);

  return (
    <Card color="dangerSurface" role="alert">
      <Column gap="xs">
        <Text variant="heading" role="heading">
          {title}
        </Text>
        <Text variant="caption">{t(`crisisCard.${messageKey}`)}</Text>
      </Column>
      <Column gap="sm">
        {isCrisisLineShown && (
          <Row isWrapping>
            <DialButton
              number={crisisLine.number}
              label={t('crisisCard.call', crisisLine)}
              icon="phone"
              isCompact
              style={styles.button}
            />
            {crisisLine.acceptsText && (
              <DialButton
                number={crisisLine.number}
                scheme="sms"
                label={t('crisisCard.text', crisisLine)}
                isCompact
                style={styles.button}
              />
            )}
          </Row>
        )}
        <Row isWrapping>
          {emergencyNumber && (
            <DialButton
              number={emergencyNumber}
              label={t('crisisCard.emergency', { number: emergencyNumber })}
              variant={isCrisisLineShown ? 'secondary' : 'primary'}
              isCompact
              style={styles.button}
            />
          )}
          <Button
            label={t('crisisCard.more')}
            variant="secondary"
            isCompact
            onPress={() => navigation.navigate('SupportServices')}
            style={styles.button}
          />
        </Row>
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1, maxWidth: '100%', paddingHorizontal: SPACING.sm },
});
