import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { DialButton } from '../common/dialler';
import { useSupportRegion } from '../common/useSupportRegion';
import { Button, Card, Column, DRAWINGS, Icon, LineIllustration, Overline, Row, Text } from '../ui';
import { GLOBE_DRAWING } from './drawings';

function CardHeading({ overline, title, drawing }) {
  return (
    <Row gap="md">
      <Column gap="xs" isFlexible>
        <Overline color="danger">{overline}</Overline>
        <Text variant="heading" role="heading">
          {title}
        </Text>
      </Column>
      <LineIllustration drawing={drawing} />
    </Row>
  );
}

export function EmergencyCard() {
  const { t } = useTranslation('supportServices');
  const navigation = useNavigation();
  const { regionCode, emergencyNumber } = useSupportRegion();
  const openCountryList = () => navigation.navigate('Country');

  if (!emergencyNumber) {
    return (
      <Card>
        <CardHeading
          overline={t('emergency.unknownOverline')}
          title={t('emergency.unknownTitle')}
          drawing={GLOBE_DRAWING}
        />
        <Text color="textSecondary">{t('emergency.unknownMessage')}</Text>
        <Button label={t('emergency.chooseCountry')} icon="globe" onPress={openCountryList} />
      </Card>
    );
  }
  return (
    <Card style={styles.emergencyCard}>
      <CardHeading
        overline={t('emergency.overline', { country: t(`countries.${regionCode}`) })}
        title={t('emergency.title')}
        drawing={DRAWINGS.lighthouse}
      />
      <Column gap="xs">
        <DialButton
          number={emergencyNumber}
          label={t('emergency.call', { number: emergencyNumber })}
          icon="phone"
        />
        <Button
          label={t('emergency.changeCountry')}
          icon="globe"
          variant="plain"
          isCompact
          onPress={openCountryList}
        />
      </Column>
    </Card>
  );
}

export function EmergencySignsCard() {
  const { t } = useTranslation('supportServices');
  return (
    <Card color="dangerSurface">
      <Text variant="heading" role="heading">
        {t('whenToCall.title')}
      </Text>
      {t('whenToCall.items', { returnObjects: true }).map((sign) => (
        <Row key={sign} gap="md" style={styles.sign}>
          <Icon name="alert-circle" color="danger" />
          <Text style={styles.signText}>{sign}</Text>
        </Row>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  emergencyCard: { paddingBottom: 6 },
  sign: { alignItems: 'flex-start' },
  signText: { fontSize: 15, lineHeight: 21 },
});
