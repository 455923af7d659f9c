import { SECOND_MS } from '@leeward/domain/localDate';
import { startTimer, toggleTimer } from '@leeward/domain/timer';
import { useState } from 'react';
import { useServices } from '../../contexts/ServicesContext';
import { BreathingExercise } from './BreathingExercise';

/** A BreathingExercise, which takes the other props, with a timer of `durationSec` from its mount. */
export function BreathingSession({ durationSec, ...exerciseProps }) {
  const { clock } = useServices();
  const [timer, setTimer] = useState(() =>
    startTimer({ durationMs: durationSec * SECOND_MS, now: clock.getNow() }),
  );
  return (
    <BreathingExercise
      timer={timer}
      onToggle={() => setTimer(toggleTimer(timer, clock.getNow()))}
      {...exerciseProps}
    />
  );
}
