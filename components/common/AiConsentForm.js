import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button, Card, Column, ListRow, ListSection, SPACING } from '../ui';
import { AcknowledgementCheckbox, useAcknowledgement } from './acknowledgement';

const FACT_ICONS = { recipient: 'send', activity: 'eye-off', limits: 'cpu' };

/** Says who receives what and asks for the age confirmation. The caller stores the answer. */
export function AiConsentForm({ onAccept, onDecline }) {
  const { t } = useTranslation('onboarding', { keyPrefix: 'aiConsent' });
  const navigation = useNavigation();
  const { checkboxProps, handleSubmit } = useAcknowledgement(onAccept);

  return (
    <Column gap="sm" style={styles.form}>
      <Card style={styles.facts}>
        <ListSection>
          {Object.entries(FACT_ICONS).map(([name, icon]) => (
            <ListRow
              key={name}
              icon={icon}
              title={t(`facts.${name}.title`)}
              subtitle={t(`facts.${name}.description`)}
            />
          ))}
          <Button
            label={t('privacyPolicy')}
            variant="plain"
            trailingIcon="arrow-right"
            isCompact
            onPress={() => navigation.navigate('Legal', { document: 'privacy' })}
          />
        </ListSection>
      </Card>
      <Column gap="sm">
        <AcknowledgementCheckbox label={t('age')} errorMessage={t('ageError')} {...checkboxProps} />
        <Button label={t('accept')} onPress={handleSubmit} />
        {onDecline && <Button label={t('decline')} variant="plain" onPress={onDecline} />}
      </Column>
    </Column>
  );
}

const styles = StyleSheet.create({
  form: { flexGrow: 1, justifyContent: 'space-between' },
  facts: { paddingVertical: SPACING.xs },
});
