import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { summarizeActivity } from '../src/aiContext.js';
import { buildFlowSession } from './recordBuilders.js';

function summarizeSessions(flowSessions, now = '2027-03-22T09:30:00.000Z') {
  return summarizeActivity({
    behaviours: [],
    flowSessions,
    dailySignals: [],
    quitPlans: [],
    lapses: [],
    now,
  });
}

describe('summarizeActivity', () => {
  it('has no recent flow more than an hour after the last one ended', () => {
    const summary = summarizeSessions([buildFlowSession()], '2027-03-22T10:05:00.000Z');

    assert.equal(summary.recentFlow, null);
  });

  it('lists the three most common triggers', () => {
    const summary = summarizeSessions([
      buildFlowSession({ triggers: ['boredom', 'crowds', 'money', 'caffeine'] }),
      buildFlowSession({ triggers: ['caffeine'] }),
    ]);

    assert.deepEqual(summary.topTriggers, ['caffeine', 'boredom', 'crowds']);
  });

  for (const [hours, expected] of [
    [['18', '20', '23', '09'], 'evening'],
    [['18', '20'], null],
    [['18', '20', '23', '07', '08', '09'], null],
  ]) {
    it(`gives ${expected} as the hardest period for sessions at hours ${hours}`, () => {
      const sessions = hours.map((hour) =>
        buildFlowSession({ startedAt: `2027-03-21T${hour}:00:00.000Z` }),
      );

      assert.equal(summarizeSessions(sessions).hardestPeriod, expected);
    });
  }
});
