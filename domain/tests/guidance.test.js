import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { classifyRiskHour, findGuidancePatterns, selectGuidanceStage } from '../src/guidance.js';
import { buildActivityTrack } from '../src/quitProgress.js';
import { buildFlowSession } from './recordBuilders.js';
import { buildQuitTrack } from './trackBuilders.js';

describe('selectGuidanceStage', () => {
  const tracks = {
    'a future quit date': buildQuitTrack({ quitAt: '2027-03-26T09:00:00.000Z' }),
    '21 days since quitting': buildQuitTrack(),
    'a lapse 2 days ago': buildQuitTrack({ lapseInstants: ['2027-03-20T09:00:00.000Z'] }),
    'a lapse 3 days ago': buildQuitTrack({ lapseInstants: ['2027-03-19T09:00:00.000Z'] }),
    'no active days': buildActivityTrack(0),
    '30 active days': buildActivityTrack(30),
    '1,826 active days': buildActivityTrack(1826),
  };

  for (const [focus, description, topic, stageId] of [
    ['cravings', 'a future quit date', 'cravings', 'preparation'],
    ['cravings', '21 days since quitting', 'cravings', 'first_month'],
    ['cravings', '30 active days', 'cravings', 'preparation'],
    ['both', 'a lapse 2 days ago', 'both', 'after_lapse'],
    ['both', 'a lapse 3 days ago', 'both', 'first_week'],
    ['both', '30 active days', 'anxiety', 'first_quarter'],
    ['anxiety', 'no active days', 'anxiety', 'first_days'],
    ['anxiety', '1,826 active days', 'anxiety', 'after_first_year'],
    ['anxiety', 'a lapse 2 days ago', 'both', 'after_lapse'],
  ]) {
    it(`selects ${topic} ${stageId} for focus ${focus} and ${description}`, () => {
      assert.deepEqual(selectGuidanceStage({ focus, track: tracks[description] }), {
        topic,
        stageId,
      });
    });
  }
});

describe('classifyRiskHour', () => {
  for (const [hour, expected] of [
    [4, 'night'],
    [5, 'morning'],
    [12, 'afternoon'],
    [17, 'evening'],
    [22, 'night'],
  ]) {
    it(`returns ${expected} for hour ${hour}`, () => {
      assert.equal(classifyRiskHour(hour), expected);
    });
  }
});

describe('findGuidancePatterns', () => {
  function findPatterns(flowSessions, preferredTriggers = []) {
    return findGuidancePatterns({ flowSessions, dailySignals: [], preferredTriggers });
  }

  it('lists up to three triggers, with logged ones before those from Preferences', () => {
    const flowSessions = [buildFlowSession({ triggers: ['money'] })];

    const { triggers } = findPatterns(flowSessions, ['crowds', 'money', 'boredom', 'caffeine']);

    assert.deepEqual(triggers, [
      { label: 'money', count: 1 },
      { label: 'crowds', count: 0 },
      { label: 'boredom', count: 0 },
    ]);
  });

  for (const [outcomes, expected] of [
    [['better', 'better'], undefined],
    [['better', 'same', 'worse'], undefined],
    [['better', 'better', 'same'], 'cool_water'],
  ]) {
    it(`recommends ${expected ?? 'no exercise'} after the outcomes ${outcomes}`, () => {
      const flowSessions = outcomes.map((outcome) => buildFlowSession({ outcome }));

      assert.equal(findPatterns(flowSessions).exercise?.exerciseId, expected);
    });
  }
});
