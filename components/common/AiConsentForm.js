import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button, Column } from '../ui';
import { AcknowledgementForm } from './AcknowledgementForm';
import { FactCard } from './FactCard';

const FACT_ICONS = { recipient: 'send', activity: 'eye-off', limits: 'cpu' };

/** Says who receives what and asks for the age confirmation. The caller stores the answer. */
export function AiConsentForm({ onAccept, onDecline }) {
  const { t } = useTranslation('onboarding', { keyPrefix: 'aiConsent' });
  const navigation = useNavigation();

  return (
    <Column gap="sm" style={styles.form}>
      <FactCard keyPrefix="aiConsent.facts" icons={FACT_ICONS}>
        <Button
          label={t('privacyPolicy')}
          variant="plain"
          trailingIcon="arrow-right"
          isCompact
          onPress={() => navigation.navigate('Legal', { document: 'privacy' })}
        />
      </FactCard>
      <Column gap="sm">
        <AcknowledgementForm
          statement={t('age')}
          errorMessage={t('ageError')}
          submitLabel={t('accept')}
          onSubmit={onAccept}
        />
        {onDecline && <Button label={t('decline')} variant="plain" onPress={onDecline} />}
      </Column>
    </Column>
  );
}

const styles = StyleSheet.create({
  form: { flexGrow: 1, justifyContent: 'space-between' },
});
