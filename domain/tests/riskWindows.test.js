import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import {
  countRiskEvents,
  findRiskHours,
  findRiskWindows,
  getRiskReminderTime,
} from '../src/riskWindows.js';
import { buildDailySignal, buildFlowSession } from './recordBuilders.js';

function buildRiskInput(countsByHour, { defaultCount = 0, recordedDateCount = 14 } = {}) {
  const hourlyEventCounts = Array.from(
    { length: 24 },
    (_, hour) => countsByHour[hour] ?? defaultCount,
  );
  return { hourlyEventCounts, recordedDateCount };
}

describe('countRiskEvents', () => {
  it('counts a session at the hour of its stored UTC offset', () => {
    const flowSessions = [
      buildFlowSession({ startedAt: '2027-03-23T04:30:00.000Z', utcOffsetMinutes: -420 }),
    ];

    assert.equal(countRiskEvents({ flowSessions, dailySignals: [] }).hourlyEventCounts[21], 1);
  });

  it('counts an abandoned session', () => {
    const flowSessions = [buildFlowSession({ state: 'abandoned' })];

    assert.equal(countRiskEvents({ flowSessions, dailySignals: [] }).hourlyEventCounts[9], 1);
  });

  for (const [craving, expectedCount] of [
    [6, 0],
    [7, 1],
  ]) {
    it(`counts ${expectedCount} events for a check-in with craving ${craving}`, () => {
      const dailySignals = [buildDailySignal({ craving })];

      const { hourlyEventCounts } = countRiskEvents({ flowSessions: [], dailySignals });

      assert.equal(hourlyEventCounts[8], expectedCount);
    });
  }

  it('counts each date with a session or a check-in once', () => {
    const flowSessions = [buildFlowSession({ localDate: '2027-03-21' })];
    const dailySignals = ['2027-03-21', '2027-03-22'].map((date) => buildDailySignal({ date }));

    assert.equal(countRiskEvents({ flowSessions, dailySignals }).recordedDateCount, 2);
  });
});

describe('findRiskHours', () => {
  it('returns null with 13 recorded dates', () => {
    assert.equal(findRiskHours(buildRiskInput({ 21: 9 }, { recordedDateCount: 13 })), null);
  });

  it('includes an hour at exactly 1.5 times the average share', () => {
    assert.deepEqual(findRiskHours(buildRiskInput({ 4: 1, 21: 3 }, { defaultCount: 2 })), [21]);
  });

  it('excludes an hour just below 1.5 times the average share', () => {
    assert.deepEqual(findRiskHours(buildRiskInput({ 21: 3 }, { defaultCount: 2 })), []);
  });

  it('returns no hours when there are no events', () => {
    assert.deepEqual(findRiskHours(buildRiskInput({})), []);
  });
});

describe('findRiskWindows', () => {
  it('joins adjacent hours across midnight', () => {
    assert.deepEqual(findRiskWindows(buildRiskInput({ 22: 2, 23: 3, 0: 4 })), [
      { startHour: 22, endHour: 1, eventCount: 9 },
    ]);
  });

  it('lists the window with the most events first', () => {
    const windows = findRiskWindows(buildRiskInput({ 8: 4, 20: 3, 21: 3 }));

    assert.deepEqual(
      windows.map(({ startHour }) => startHour),
      [20, 8],
    );
  });
});

describe('getRiskReminderTime', () => {
  for (const [startHour, expectedTime] of [
    [20, '19:45'],
    [0, '23:45'],
  ]) {
    it(`returns ${expectedTime} for a window that starts at hour ${startHour}`, () => {
      assert.equal(getRiskReminderTime({ startHour }), expectedTime);
    });
  }
});
