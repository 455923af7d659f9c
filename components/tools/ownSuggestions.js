import { countTriggers } from '@leeward/domain/labelCounts';
import { PRESET_IDS } from '@leeward/domain/options';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { usePreferences, useProfile, useRecords } from '../../stores/recordHooks';
import { useSafetyPlan } from '../../stores/safetyPlan/useSafetyPlan';
import { useWhyVideo } from '../../stores/whyVideo/useWhyVideo';
import { useHelpfulExerciseLabels } from '../common/useHelpfulExerciseLabels';
import { useOptionLabel } from '../common/useOptionLabel';
import { StepSuggestions } from './GuidedStep';

const MAX_TRIGGER_COUNT = 6;

/** Suggests the triggers that the user logged most often, then those chosen in their preferences. */
export function TriggerSuggestions({ step }) {
  const { t } = useTranslation('tools');
  const { triggers } = usePreferences();
  const flowSessions = useRecords('flowSessions');
  const loggedTriggers = useMemo(
    () => countTriggers(flowSessions).map(({ label }) => label),
    [flowSessions],
  );
  const suggestions = [...new Set([...loggedTriggers, ...triggers])]
    .slice(0, MAX_TRIGGER_COUNT)
    .map((trigger) =>
      PRESET_IDS.triggers.includes(trigger) ? t(`situations.${trigger}`) : trigger,
    );
  return <StepSuggestions step={step} title={t('form.ownTriggers')} suggestions={suggestions} />;
}

export function ActionSuggestions({ step }) {
  const { t } = useTranslation('tools');
  const { behaviours } = useProfile();
  const exerciseLabels = useHelpfulExerciseLabels();
  const suggestions = [
    ...exerciseLabels.slice(0, 1).map((name) => t('urgePlans.exercise', { name })),
    ...behaviours.map((behaviour) => t(`behaviours.${behaviour}.action`)),
  ];
  return <StepSuggestions step={step} title={t('form.forYou')} suggestions={suggestions} />;
}

export function FallbackSuggestions({ step }) {
  const { t } = useTranslation('tools');
  const { contacts } = useSafetyPlan();
  const whyVideo = useWhyVideo();
  const suggestions = contacts.map(({ name }) => t('urgePlans.call', { name }));
  if (whyVideo) suggestions.push(t('urgePlans.playWhy'));
  return <StepSuggestions step={step} title={t('form.forYou')} suggestions={suggestions} />;
}

export function UrgeSuggestions({ step }) {
  const { t } = useTranslation('tools');
  const suggestions = useProfile().behaviours.map((behaviour) => t(`behaviours.${behaviour}.urge`));
  return <StepSuggestions step={step} title={t('form.ownBehaviours')} suggestions={suggestions} />;
}

export function GoalSuggestions({ step }) {
  const { t } = useTranslation('tools');
  const getOptionLabel = useOptionLabel();
  const suggestions = usePreferences().goals.map((goal) =>
    t('urgeProjections.goal', { goal: getOptionLabel('goals', goal) }),
  );
  return <StepSuggestions step={step} title={t('form.ownGoals')} suggestions={suggestions} />;
}
