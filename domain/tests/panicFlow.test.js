import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { getBreathPhase } from '../src/breathing.js';
import { rankExercises } from '../src/exerciseRanking.js';
import { BREATHING_PACES } from '../src/options.js';
import { getCurrentStep, needsSupport, reduceFlow, startFlow } from '../src/panicFlow.js';
import { buildFlowSession } from './recordBuilders.js';

const now = '2027-03-22T21:00:00.000Z';
const COMPLETE_BREATHE = { type: 'complete_step', step: 'breathe' };
const COMPLETE_WAVE = { type: 'complete_step', step: 'wave' };
const RATE_ZERO = { type: 'answer', answers: { intensityStart: 0 } };

function runEvents(events) {
  const initialFlow = startFlow({
    id: 'id',
    deviceId: 'device',
    source: 'app',
    breathingDurationSec: 60,
    now,
  });
  return events.reduce((flow, event) => reduceFlow(flow, { now, ...event }), initialFlow);
}

describe('reduceFlow', () => {
  it('starts a 90-second timer on the wave step', () => {
    assert.equal(runEvents([COMPLETE_BREATHE]).timer.durationMs, 90_000);
  });

  it('stays on the wave step without a rating', () => {
    assert.equal(getCurrentStep(runEvents([COMPLETE_BREATHE, COMPLETE_WAVE])), 'wave');
  });

  it('accepts 0 as a rating', () => {
    assert.equal(
      getCurrentStep(runEvents([COMPLETE_BREATHE, RATE_ZERO, COMPLETE_WAVE])),
      'triggers',
    );
  });

  it('advances once when a step is completed twice', () => {
    assert.equal(
      getCurrentStep(runEvents([RATE_ZERO, COMPLETE_BREATHE, COMPLETE_BREATHE])),
      'wave',
    );
  });

  it('extends the timer by 30 seconds', () => {
    assert.equal(runEvents([{ type: 'extend_timer' }]).timer.durationMs, 90_000);
  });

  it('ignores events after the flow has ended', () => {
    assert.equal(getCurrentStep(runEvents([{ type: 'abandon' }, COMPLETE_BREATHE])), 'breathe');
  });
});

describe('needsSupport', () => {
  it('is true after "better" when the note suggests self-harm', () => {
    const session = { outcome: 'better', intensityEnd: 2, note: 'I want to kill myself' };

    assert.equal(needsSupport(session), true);
  });

  for (const [outcome, intensityEnd, expected] of [
    ['worse', 2, true],
    ['better', 8, true],
    ['same', 7, false],
    ['same', null, false],
  ]) {
    it(`returns ${expected} for outcome "${outcome}" and intensityEnd ${intensityEnd}`, () => {
      assert.equal(needsSupport({ outcome, intensityEnd }), expected);
    });
  }
});

describe('getBreathPhase', () => {
  for (const [elapsedSec, expected] of [
    [0, 'inhale'],
    [4, 'hold'],
    [8, 'exhale'],
    [14, 'inhale'],
    [55, 'exhale'],
    [56, 'natural'],
  ]) {
    it(`returns "${expected}" at ${elapsedSec} s of 60 with 4-4-6 pacing`, () => {
      assert.equal(
        getBreathPhase({ pace: BREATHING_PACES.standard, durationSec: 60, elapsedSec }).name,
        expected,
      );
    });
  }

  it('omits the hold when holdSec is 0', () => {
    assert.equal(
      getBreathPhase({ pace: BREATHING_PACES.no_hold, durationSec: 60, elapsedSec: 4 }).name,
      'exhale',
    );
  });
});

describe('rankExercises', () => {
  const buildUses = (outcomes) =>
    outcomes.map((outcome) => buildFlowSession({ exerciseId: 'shake_out', outcome }));

  it('keeps the default order below three uses', () => {
    assert.equal(rankExercises(buildUses(['better', 'better']))[0].exerciseId, 'cool_water');
  });

  it('ranks first an exercise that helped in two of three uses', () => {
    const [first] = rankExercises(buildUses(['better', 'same', 'better']));

    assert.deepEqual(first, {
      exerciseId: 'shake_out',
      useCount: 3,
      helpedCount: 2,
      isRanked: true,
    });
  });

  it('ranks last an exercise that never helped', () => {
    assert.equal(
      rankExercises(buildUses(['same', 'worse', 'same'])).at(-1).exerciseId,
      'shake_out',
    );
  });
});
