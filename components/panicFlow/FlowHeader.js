import { FLOW_STEPS } from '@leeward/domain/options';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Column, IconButton, Row, SPACING, StepProgress, useGoBack } from '../ui';

/** With `onBack`, the leading button goes back within the step and does not close the flow. */
export function FlowHeader({ step, onBack }) {
  const { t } = useTranslation('panicFlow');
  const navigation = useNavigation();
  const goBack = useGoBack();
  return (
    <Row gap="md" style={styles.header}>
      {onBack ? (
        <IconButton icon="chevron-left" label={t('reset.chooseAnother')} onPress={onBack} />
      ) : (
        <IconButton icon="x" label={t('close')} onPress={goBack} />
      )}
      <Column isFlexible>
        <StepProgress stepIndex={FLOW_STEPS.indexOf(step)} stepCount={FLOW_STEPS.length} />
      </Column>
      <IconButton
        icon="phone"
        label={t('common:supportServices')}
        onPress={() => navigation.navigate('SupportServices')}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm },
});
