import { rankExercises } from '@leeward/domain/exerciseRanking';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useRecords } from '../../stores/recordHooks';

/** Returns the names of the reset exercises that helped this user at least half the time, best first. */
export function useHelpfulExerciseLabels() {
  const { t } = useTranslation('options');
  const flowSessions = useRecords('flowSessions');
  return useMemo(
    () =>
      rankExercises(flowSessions)
        .filter(({ isRanked, helpedCount, useCount }) => isRanked && helpedCount >= useCount / 2)
        .map(({ exerciseId }) => t(`resetExercises.${exerciseId}`)),
    [flowSessions, t],
  );
}
