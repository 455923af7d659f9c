import { isSafetyPlanEmpty } from '@leeward/domain/safetyPlan';
import { useTranslation } from 'react-i18next';
import { usePreferences } from '../../stores/recordHooks';
import { useSafetyPlan } from '../../stores/safetyPlan/useSafetyPlan';
import { useWhyVideo } from '../../stores/whyVideo/useWhyVideo';
import { useHelpfulExerciseLabels } from '../common/useHelpfulExerciseLabels';
import { useOptionLabel } from '../common/useOptionLabel';
import { Button, Column, DRAWINGS, LineIllustration, Row, Screen, StackHeader, Text } from '../ui';
import { ContactSection } from './ContactSection';
import { TextSection } from './TextSection';
import { UrgentHelp } from './UrgentHelp';

function Introduction() {
  const { t } = useTranslation('safetyPlan');
  const textKey = isSafetyPlanEmpty(useSafetyPlan())
    ? 'introduction.empty'
    : 'introduction.started';
  return (
    <Row gap="lg">
      <LineIllustration drawing={DRAWINGS.lighthouse} size={76} />
      <Column gap="xs" isFlexible>
        <Text variant="heading">{t(`${textKey}.title`)}</Text>
        <Text variant="caption" color="textSecondary">
          {t(`${textKey}.message`)}
        </Text>
      </Column>
    </Row>
  );
}

export function SafetyPlanScreen({ navigation }) {
  const { t } = useTranslation('safetyPlan');
  const getOptionLabel = useOptionLabel();
  const whyVideo = useWhyVideo();
  const exerciseLabels = useHelpfulExerciseLabels();
  const warningSignLabels = usePreferences().warningSigns.map((sign) =>
    getOptionLabel('warningSigns', sign),
  );

  return (
    <Screen header={<StackHeader title={t('title')} />} footer={<UrgentHelp />}>
      <Introduction />
      <TextSection number={1} listName="warningSigns" ownSuggestions={warningSignLabels} />
      <TextSection number={2} listName="copingStrategies" ownSuggestions={exerciseLabels} />
      <ContactSection number={3} />
      <TextSection number={4} listName="reasons" />
      {whyVideo && (
        <Button
          label={t('playWhy')}
          icon="play"
          variant="secondary"
          onPress={() => navigation.navigate('WhyPlayer')}
        />
      )}
    </Screen>
  );
}
