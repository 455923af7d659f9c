import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { addDays } from '../src/localDate.js';
import {
  classifyQuitRuns,
  compareCravingBySleep,
  compareStartIntensity,
  findWeekdayPattern,
} from '../src/stats/recoveryPatterns.js';
import { compareSamples } from '../src/stats/samples.js';
import { buildDailySignal, buildFlowSession } from './recordBuilders.js';

describe('compareSamples', () => {
  const baselineValues = [4, 4, 4, 4, 4];

  for (const [condition, values, expectedDirection] of [
    ['a consistent increase', [6, 7, 6, 7, 6], 'higher'],
    ['a consistent decrease', [2, 1, 2, 1, 2], 'lower'],
    ['a difference below minDifference', [5, 5, 5, 5, 4], 'similar'],
    ['a difference within two standard errors', [10, 0, 10, 0, 10], 'similar'],
    ['a sample of four values', [9, 9, 9, 9], null],
  ]) {
    it(`returns the direction ${expectedDirection} for ${condition}`, () => {
      const { direction } = compareSamples({ baselineValues, values, minDifference: 1 });

      assert.equal(direction, expectedDirection);
    });
  }
});

describe('compareCravingBySleep', () => {
  it('compares sleep ratings 1 and 2 with ratings 4 and 5', () => {
    const dailySignals = [9, 7, 10, 3, 2].map((craving, index) =>
      buildDailySignal({ sleep: index + 1, craving }),
    );

    const { sample, baseline } = compareCravingBySleep(dailySignals);

    assert.deepEqual([sample.mean, baseline.mean], [8, 2.5]);
  });
});

describe('compareStartIntensity', () => {
  it('splits the rated sessions in chronological order', () => {
    const flowSessions = [4, null, 9].map((intensityStart, age) =>
      buildFlowSession({ localDate: addDays('2027-03-22', -age), intensityStart }),
    );

    const { baseline, sample } = compareStartIntensity(flowSessions);

    assert.deepEqual([baseline.mean, sample.mean], [9, 4]);
  });
});

describe('findWeekdayPattern', () => {
  const THREE_WEEKS = Array.from({ length: 21 }, (_, index) => addDays('2027-03-01', index));
  const FRIDAYS = ['2027-03-05', '2027-03-12', '2027-03-19'];

  function findPattern(sessionDates) {
    const flowSessions = sessionDates.map((localDate) => buildFlowSession({ localDate }));
    return findWeekdayPattern({ flowSessions, dailySignals: [] });
  }

  it('returns null with 20 recorded dates', () => {
    assert.equal(findPattern(THREE_WEEKS.slice(1)), null);
  });

  it('names a weekday with far more events in each week', () => {
    assert.equal(findPattern([...THREE_WEEKS, ...FRIDAYS, ...FRIDAYS, ...FRIDAYS]).peakWeekday, 5);
  });

  it('names no weekday for a lead that chance explains', () => {
    assert.equal(findPattern([...THREE_WEEKS, ...FRIDAYS]).peakWeekday, null);
  });

  it('names no weekday for many events on one date', () => {
    assert.equal(findPattern([...THREE_WEEKS, ...Array(12).fill(FRIDAYS[0])]).peakWeekday, null);
  });
});

describe('classifyQuitRuns', () => {
  for (const [dayCounts, expectedName] of [
    [[2, 5, 9], 'increasing'],
    [[5, 9], 'current_longest'],
    [[5, 2, 9], 'current_longest'],
    [[9, 9], 'past_longest'],
    [[19, 1], 'past_longest'],
  ]) {
    it(`returns "${expectedName}" for runs of ${dayCounts.join(', ')} days`, () => {
      assert.equal(classifyQuitRuns(dayCounts.map((dayCount) => ({ dayCount }))), expectedName);
    });
  }
});
