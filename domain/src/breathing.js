/**
 * Returns the breath phase at `elapsedSec` as `{ name, startSec, durationSec }`. The time after the
 * last whole cycle is the phase "natural", so that an exercise never ends on an in-breath.
 */
export function getBreathPhase({
  pace: { inhaleSec, holdSec, exhaleSec },
  durationSec,
  elapsedSec,
}) {
  const cycleSec = inhaleSec + holdSec + exhaleSec;
  const pacedSec = durationSec - (durationSec % cycleSec);
  if (elapsedSec >= pacedSec) {
    return { name: 'natural', startSec: pacedSec, durationSec: durationSec - pacedSec };
  }

  const inhaleStartSec = elapsedSec - (elapsedSec % cycleSec);
  const holdStartSec = inhaleStartSec + inhaleSec;
  const exhaleStartSec = holdStartSec + holdSec;
  if (elapsedSec < holdStartSec)
    return { name: 'inhale', startSec: inhaleStartSec, durationSec: inhaleSec };
  if (elapsedSec < exhaleStartSec)
    return { name: 'hold', startSec: holdStartSec, durationSec: holdSec };
  return { name: 'exhale', startSec: exhaleStartSec, durationSec: exhaleSec };
}
