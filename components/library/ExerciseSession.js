import { SECOND_MS } from '@leeward/domain/localDate';
import { startTimer, toggleTimer } from '@leeward/domain/timer';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../contexts/ServicesContext';
import { BODY_DRAWINGS } from '../common/bodyDrawings';
import { BreathingExercise } from '../common/BreathingExercise';
import { GuidedExercise } from '../common/GuidedExercise';
import { useWakeLock } from '../common/useWakeLock';
import { DRAWINGS, StackHeader, useBackButton } from '../ui';
import { ITEM_DRAWINGS } from './drawings';

const STEP_DRAWINGS = { ...DRAWINGS, ...BODY_DRAWINGS, ...ITEM_DRAWINGS };

function BreathingSession({ header, exercise, onComplete }) {
  const { t } = useTranslation('library');
  const { clock } = useServices();
  const { pace, durationSec } = exercise.breathing;
  const [timer, setTimer] = useState(() =>
    startTimer({ durationMs: durationSec * SECOND_MS, now: clock.getNow() }),
  );
  return (
    <BreathingExercise
      header={header}
      pace={pace}
      timer={timer}
      nextLabel={t('exercise.finish')}
      onToggle={() => setTimer(toggleTimer(timer, clock.getNow()))}
      onComplete={onComplete}
    />
  );
}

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
  useWakeLock();
  useBackButton(onExit);
  const Session = exercise.breathing ? BreathingSession : GuidedSession;
  return (
    <Session header={<StackHeader onBack={onExit} />} exercise={exercise} onComplete={onComplete} />
  );
}
