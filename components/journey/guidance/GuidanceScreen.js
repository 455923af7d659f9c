import { findGuidancePatterns } from '@leeward/domain/guidance';
import { isInWithdrawalPeriod } from '@leeward/domain/quitPlan';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useEntitlement } from '../../../stores/premium/useEntitlement';
import { usePreferences, useRecords } from '../../../stores/recordHooks';
import { StepList } from '../../common/StepList';
import { WithdrawalAdvice } from '../../common/WithdrawalAdvice';
import { Card, Overline, Screen, StackHeader, Text } from '../../ui';
import { MessageCard } from '../MessageCard';
import { useJourneyTrack } from '../useJourneyTrack';
import { LockedGuidance } from './LockedGuidance';
import { ExerciseCard, MissingRiskWindowCard, RiskWindowCard, TriggerCard } from './patternCards';
import { StageList } from './StageList';
import { useGuidanceStage } from './useGuidanceStage';

const FREE_STEP_COUNT = 1;

function useGuidancePatterns() {
  const flowSessions = useRecords('flowSessions');
  const dailySignals = useRecords('dailySignals');
  const preferredTriggers = usePreferences().triggers;
  return useMemo(
    () => findGuidancePatterns({ flowSessions, dailySignals, preferredTriggers }),
    [flowSessions, dailySignals, preferredTriggers],
  );
}

function PersonalGuidance({
  stage,
  patterns: { triggers, riskWindow, recordedDateCount, exercise },
}) {
  return (
    <>
      <TriggerCard triggers={triggers} topic={stage.topic} />
      {riskWindow ? (
        <RiskWindowCard riskWindow={riskWindow} />
      ) : (
        <MissingRiskWindowCard recordedDateCount={recordedDateCount} />
      )}
      {exercise && <ExerciseCard exercise={exercise} />}
      <StageList currentStage={stage} />
    </>
  );
}

export function GuidanceScreen({ route }) {
  const { t } = useTranslation('journey', { keyPrefix: 'guidance' });
  const { isPremium } = useEntitlement();
  const { track } = useJourneyTrack(route.params?.quitPlanId);
  const stage = useGuidanceStage(track);
  const patterns = useGuidancePatterns();

  return (
    <Screen header={<StackHeader title={t('title')} subtitle={track.title} />}>
      <MessageCard overline={stage.name} title={stage.title} message={stage.summary} />
      {isInWithdrawalPeriod(track) && <WithdrawalAdvice behaviour={track.quitPlan.behaviour} />}
      <Card>
        <Overline role="heading">{t('steps')}</Overline>
        <StepList steps={isPremium ? stage.steps : stage.steps.slice(0, FREE_STEP_COUNT)} />
      </Card>
      {isPremium ? (
        <PersonalGuidance stage={stage} patterns={patterns} />
      ) : (
        <LockedGuidance
          lockedStepCount={stage.steps.length - FREE_STEP_COUNT}
          patterns={patterns}
        />
      )}
      <Text variant="caption" color="textSecondary">
        {t('disclaimer')}
      </Text>
    </Screen>
  );
}
