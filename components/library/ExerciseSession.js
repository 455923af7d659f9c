import { useTranslation } from 'react-i18next';
import { BODY_DRAWINGS } from '../common/bodyDrawings';
import { BreathingSession } from '../common/BreathingSession';
import { GuidedExercise } from '../common/GuidedExercise';
import { useWakeLock } from '../common/useWakeLock';
import { DRAWINGS, StackHeader, useBackButton } from '../ui';
import { ITEM_DRAWINGS } from './drawings';

const STEP_DRAWINGS = { ...DRAWINGS, ...BODY_DRAWINGS, ...ITEM_DRAWINGS };

function GuidedSession({ header, exercise: { id, steps }, onComplete }) {
  const { t } = useTranslation('library');
  const exercise = {
    title: t(`items.${id}.title`),
    note: t(`exercises.${id}.note`),
    steps: steps.map(({ name, drawingName, durationSec }) => ({
      title: t(`exercises.${id}.steps.${name}.title`),
      text: t(`exercises.${id}.steps.${name}.text`),
      drawing: STEP_DRAWINGS[drawingName],
      durationSec,
    })),
  };
  return <GuidedExercise header={header} exercise={exercise} onComplete={onComplete} />;
}

export function ExerciseSession({ exercise, onExit, onComplete }) {
  const { t } = useTranslation('library');
  useWakeLock();
  useBackButton(onExit);
  const header = <StackHeader onBack={onExit} />;

  if (!exercise.breathing) {
    return <GuidedSession header={header} exercise={exercise} onComplete={onComplete} />;
  }
  return (
    <BreathingSession
      header={header}
      pace={exercise.breathing.pace}
      durationSec={exercise.breathing.durationSec}
      nextLabel={t('exercise.finish')}
      onComplete={onComplete}
    />
  );
}
