import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { buildCelebration } from '../src/celebration.js';
import { hasRecentDistress } from '../src/distress.js';
import { buildDailySignal, buildFlowSession } from './recordBuilders.js';
import { buildQuitTrack } from './trackBuilders.js';

const DAY_7 = { kind: 'days', quitPlanId: 'vaping', threshold: 7 };
const DAY_14 = { kind: 'days', quitPlanId: 'vaping', threshold: 14 };
const FLOWS_50 = { kind: 'flows', quitPlanId: null, threshold: 50 };
const FIRST_FLOW = { code: 'first_flow' };

describe('buildCelebration', () => {
  const input = { milestones: [], achievements: [], quitTracks: [buildQuitTrack()] };

  it('leads with the highest day milestone and counts the other awards', () => {
    const celebration = buildCelebration({
      ...input,
      milestones: [FLOWS_50, DAY_7, DAY_14],
      achievements: [FIRST_FLOW],
    });

    assert.deepEqual(celebration, { milestone: DAY_14, achievement: null, otherCount: 3 });
  });

  it('leads with an achievement when there is no milestone', () => {
    const celebration = buildCelebration({ ...input, achievements: [FIRST_FLOW] });

    assert.deepEqual(celebration, { milestone: null, achievement: FIRST_FLOW, otherCount: 0 });
  });

  it('omits a day milestone of a run that a lapse has ended', () => {
    const quitTracks = [buildQuitTrack({ lapseInstants: ['2027-03-20T21:00:00.000Z'] })];

    assert.equal(buildCelebration({ ...input, milestones: [DAY_14], quitTracks }), null);
  });

  it('omits an active-day milestone once the user has a quit plan', () => {
    const milestones = [{ kind: 'days', quitPlanId: null, threshold: 1 }];

    assert.equal(buildCelebration({ ...input, milestones }), null);
  });
});

describe('hasRecentDistress', () => {
  const emptyInput = { flowSessions: [], dailySignals: [], lapseInstants: [] };
  // A built session ends at 09:04, and a built check-in is created at 08:00.
  const inputs = {
    'a better flow': { flowSessions: [buildFlowSession()] },
    'a worse flow': { flowSessions: [buildFlowSession({ outcome: 'worse' })] },
    'an end intensity of 8': { flowSessions: [buildFlowSession({ intensityEnd: 8 })] },
    'an ordinary check-in': { dailySignals: [buildDailySignal()] },
    'a low mood': { dailySignals: [buildDailySignal({ mood: 1 })] },
    'a lapse': { lapseInstants: ['2027-03-22T09:00:00.000Z'] },
  };

  for (const [description, time, expected] of [
    ['a better flow', '09:33', true],
    ['a better flow', '09:34', false],
    ['a worse flow', '21:03', true],
    ['a worse flow', '21:04', false],
    ['an end intensity of 8', '15:00', true],
    ['an ordinary check-in', '08:01', false],
    ['a low mood', '15:00', true],
    ['a lapse', '20:59', true],
    ['a lapse', '21:00', false],
  ]) {
    it(`is ${expected} at ${time} after ${description} that morning`, () => {
      const now = `2027-03-22T${time}:00.000Z`;

      assert.equal(hasRecentDistress({ ...emptyInput, ...inputs[description], now }), expected);
    });
  }
});
