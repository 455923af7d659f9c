import { FLOW_OUTCOMES } from '@leeward/domain/options';
import { canCompleteStep } from '@leeward/domain/panicFlow';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button, Card, FaceIcon, IntensitySlider, Row, SPACING, Text } from '../ui';
import { QuestionScreen } from './QuestionScreen';

const FACE_LEVELS = { better: 5, same: 3, worse: 1 };

function OutcomeOption({ outcome, isSelected, onPress }) {
  const { t } = useTranslation('options');
  const label = t(`outcomes.${outcome}`);
  const contentColor = isSelected ? 'onPrimary' : 'text';
  return (
    <Card
      label={label}
      role="radio"
      aria-checked={isSelected}
      color={isSelected ? 'primary' : 'surface'}
      onPress={onPress}
      style={styles.option}
    >
      <FaceIcon level={FACE_LEVELS[outcome]} size={46} color={contentColor} />
      <Text variant="bodyStrong" color={contentColor} maxFontSizeMultiplier={1.6}>
        {label}
      </Text>
    </Card>
  );
}

export function OutcomeStep({ flow, actions }) {
  const { t } = useTranslation('panicFlow');
  const { session } = flow;
  return (
    <QuestionScreen
      step="outcome"
      footer={
        <Button
          label={t('outcome.finish')}
          isDisabled={!canCompleteStep(flow)}
          onPress={actions.completeStep}
        />
      }
    >
      <Row role="radiogroup" aria-label={t('outcome.title')} style={styles.options}>
        {FLOW_OUTCOMES.map((outcome) => (
          <OutcomeOption
            key={outcome}
            outcome={outcome}
            isSelected={session.outcome === outcome}
            onPress={() => actions.saveAnswers({ outcome })}
          />
        ))}
      </Row>
      <IntensitySlider
        label={t('outcome.question')}
        hint={t('outcome.startedAt', { intensity: session.intensityStart })}
        minLabel={t('intensity.min')}
        maxLabel={t('intensity.max')}
        value={session.intensityEnd}
        onChange={(intensityEnd) => actions.saveAnswers({ intensityEnd })}
      />
    </QuestionScreen>
  );
}

const styles = StyleSheet.create({
  options: { marginBottom: SPACING.xl },
  option: { flex: 1, alignItems: 'center', paddingHorizontal: 0, paddingVertical: SPACING.xl },
});
