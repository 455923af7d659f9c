import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { calculateLongestStreak, calculateStreak, listActiveDates } from '../src/streak.js';
import { buildDailySignal, buildFlowSession } from './recordBuilders.js';

const MONDAY_TO_WEDNESDAY = ['2027-03-15', '2027-03-16', '2027-03-17'];

describe('calculateStreak', () => {
  it('keeps the count on the day after the last active date', () => {
    assert.equal(calculateStreak({ activeDates: MONDAY_TO_WEDNESDAY, localDate: '2027-03-18' }), 3);
  });

  it('returns 0 when the last active date is two days before localDate', () => {
    assert.equal(calculateStreak({ activeDates: MONDAY_TO_WEDNESDAY, localDate: '2027-03-19' }), 0);
  });

  it('counts an active date after localDate, as after westward travel', () => {
    assert.equal(calculateStreak({ activeDates: MONDAY_TO_WEDNESDAY, localDate: '2027-03-16' }), 3);
  });
});

describe('calculateLongestStreak', () => {
  it('returns the length of the longest run', () => {
    assert.equal(calculateLongestStreak([...MONDAY_TO_WEDNESDAY, '2027-03-20', '2027-03-21']), 3);
  });
});

describe('listActiveDates', () => {
  it('lists a date with a flow and a check-in once', () => {
    const flowSessions = [buildFlowSession({ localDate: '2027-03-15' })];
    const dailySignals = [buildDailySignal({ date: '2027-03-15' })];

    assert.deepEqual(listActiveDates({ flowSessions, dailySignals }), ['2027-03-15']);
  });

  it('ignores an abandoned flow', () => {
    const flowSessions = [buildFlowSession({ state: 'abandoned' })];

    assert.deepEqual(listActiveDates({ flowSessions, dailySignals: [] }), []);
  });
});
