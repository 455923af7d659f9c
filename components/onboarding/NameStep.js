import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { NameField, useNameForm } from '../common/answers/nameForm';
import { LandscapeCard, SPACING, Text } from '../ui';
import { StepScreen } from './StepScreen';

export function NameStep({ onboarding }) {
  const { t } = useTranslation('onboarding');
  const form = useNameForm(onboarding.openNextStep);
  const name = form.values.displayName.trim();

  return (
    <StepScreen onboarding={onboarding} onContinue={form.submitForm}>
      <NameField form={form} />
      <LandscapeCard landscape={{ horizonRatio: 0.72 }} style={styles.greeting}>
        <Text variant="heading" numberOfLines={2}>
          {name ? t('name.namedGreeting', { name }) : t('name.greeting')}
        </Text>
      </LandscapeCard>
    </StepScreen>
  );
}

const styles = StyleSheet.create({
  greeting: { flexGrow: 1, minHeight: 170, marginTop: SPACING.md },
});
