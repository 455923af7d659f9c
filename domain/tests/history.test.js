import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { buildHistoryEntry, getEntryTime, groupHistoryByDate } from '../src/stats/history.js';
import { buildDailySignal, buildFlowSession } from './recordBuilders.js';

describe('groupHistoryByDate', () => {
  it('orders dates and their entries newest first', () => {
    const records = {
      flowSessions: [buildFlowSession({ localDate: '2027-03-21' })],
      dailySignals: ['2027-03-21', '2027-03-22'].map((date) => buildDailySignal({ date })),
    };

    const groups = groupHistoryByDate(records, 'all');

    assert.deepEqual(
      groups.map(({ entries }) => entries.map((entry) => entry.instant)),
      [['2027-03-22T08:00:00.000Z'], ['2027-03-21T09:00:00.000Z', '2027-03-21T08:00:00.000Z']],
    );
  });

  it('omits an active session', () => {
    const records = { flowSessions: [buildFlowSession({ state: 'active' })], dailySignals: [] };

    assert.deepEqual(groupHistoryByDate(records, 'all'), []);
  });
});

describe('getEntryTime', () => {
  it('uses the UTC offset that the record stored', () => {
    const signal = buildDailySignal({ utcOffsetMinutes: 330 });

    assert.equal(getEntryTime(buildHistoryEntry('dailySignals', signal)), '13:30');
  });
});
