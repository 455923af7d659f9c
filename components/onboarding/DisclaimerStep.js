import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AcknowledgementForm } from '../common/AcknowledgementForm';
import { DisclaimerCard } from '../common/DisclaimerCard';
import { Button, LandscapeCard, Row, useIsTallWindow } from '../ui';
import { StepScreen } from './StepScreen';

export function DisclaimerStep({ onboarding }) {
  const { t } = useTranslation('onboarding');
  const navigation = useNavigation();
  const isTall = useIsTallWindow();
  const footer = (
    <AcknowledgementForm
      statement={t('disclaimer.acknowledgement')}
      errorMessage={t('acknowledgementError')}
      submitLabel={t('disclaimer.finish')}
      onSubmit={onboarding.openNextStep}
    />
  );

  return (
    <StepScreen onboarding={onboarding} footer={footer}>
      {isTall && <LandscapeCard landscape={{ horizonRatio: 0.6 }} style={styles.landscape} />}
      <DisclaimerCard />
      <Row isWrapping>
        {['terms', 'privacy'].map((name) => (
          <Button
            key={name}
            label={t(`disclaimer.${name}`)}
            variant="secondary"
            isCompact
            onPress={() => navigation.navigate('Legal', { document: name })}
            style={styles.link}
          />
        ))}
      </Row>
    </StepScreen>
  );
}

const styles = StyleSheet.create({
  landscape: { flexGrow: 1, minHeight: 96 },
  link: { flexGrow: 1 },
});
