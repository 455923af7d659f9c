import { useState } from 'react';
import { findLibraryItem } from '../../content/library/catalog';
import { ExerciseEnding } from './ExerciseEnding';
import { ExerciseIntroduction } from './ExerciseIntroduction';
import { ExerciseSession } from './ExerciseSession';
import { MissingItem } from './MissingItem';

export function ExerciseScreen({ route }) {
  const [phase, setPhase] = useState('introduction');
  const exercise = findLibraryItem(route.params.exerciseId);
  const startSession = () => setPhase('session');

  if (exercise?.kind !== 'exercise') return <MissingItem />;
  if (phase === 'introduction')
    return <ExerciseIntroduction exercise={exercise} onStart={startSession} />;
  if (phase === 'ending') return <ExerciseEnding exercise={exercise} onRepeat={startSession} />;
  return (
    <ExerciseSession
      exercise={exercise}
      onExit={() => setPhase('introduction')}
      onComplete={() => setPhase('ending')}
    />
  );
}
