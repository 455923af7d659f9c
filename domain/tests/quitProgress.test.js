import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import {
  calculateMilestoneProgress,
  calculateQuitProgress,
  listQuitTracks,
} from '../src/quitProgress.js';
import { buildLapse, buildQuitPlan } from './recordBuilders.js';

const QUIT_AT = '2027-03-01T09:00Z';
const NOW = '2027-03-22T02:00Z';

function calculateDayCounts({ quitAt = QUIT_AT, lapseInstants = [], now = NOW }) {
  const lapses = lapseInstants.map((occurredAt) => ({ occurredAt }));
  const progress = calculateQuitProgress({ quitAt, lapses, now });
  return {
    current: progress.currentDayCount,
    max: progress.maxDayCount,
    total: progress.totalDayCount,
  };
}

describe('calculateQuitProgress', () => {
  it('restarts the current count after a lapse and keeps the best run and the total', () => {
    const dayCounts = calculateDayCounts({ lapseInstants: ['2027-03-20T21:00Z'] });

    assert.deepEqual(dayCounts, { current: 1, max: 19, total: 20 });
  });

  it('counts 0 at 00:00 after a lapse at 23:59', () => {
    const dayCounts = calculateDayCounts({
      lapseInstants: ['2027-03-20T23:59Z'],
      now: '2027-03-21T00:00Z',
    });

    assert.equal(dayCounts.current, 0);
  });

  for (const [now, expected] of [
    ['2027-03-02T08:59:59.999Z', 0],
    ['2027-03-02T09:00:00.000Z', 1],
  ]) {
    it(`counts ${expected} whole 24-hour periods at ${now}`, () => {
      assert.equal(calculateDayCounts({ now }).current, expected);
    });
  }

  it('counts 0 before a future quit date', () => {
    const dayCounts = calculateDayCounts({ quitAt: '2027-03-26T09:00Z' });

    assert.deepEqual(dayCounts, { current: 0, max: 0, total: 0 });
  });

  it('ignores a lapse before the quit date', () => {
    const dayCounts = calculateDayCounts({ lapseInstants: ['2027-02-20T09:00Z'] });

    assert.deepEqual(dayCounts, { current: 20, max: 20, total: 20 });
  });

  it('ends the run now when a lapse is later than now', () => {
    const dayCounts = calculateDayCounts({ lapseInstants: ['2027-03-25T09:00Z'] });

    assert.deepEqual(dayCounts, { current: 0, max: 20, total: 20 });
  });
});

describe('calculateMilestoneProgress', () => {
  for (const [kind, count, expected] of [
    ['days', 0, { nextThreshold: 1, progressRatio: 0 }],
    ['days', 7, { nextThreshold: 14, progressRatio: 0.5 }],
    ['days', 365, { nextThreshold: null, progressRatio: 1 }],
    ['flows', 10, { nextThreshold: 50, progressRatio: 0.2 }],
    ['checkins', 30, { nextThreshold: 100, progressRatio: 0.3 }],
  ]) {
    it(`gives nextThreshold ${expected.nextThreshold} after ${count} ${kind}`, () => {
      assert.deepEqual(calculateMilestoneProgress({ kind, count }), expected);
    });
  }
});

describe('listQuitTracks', () => {
  const quitPlans = [
    buildQuitPlan({ behaviour: 'vaping', dailyCost: 4.6, currency: 'GBP' }),
    buildQuitPlan({ behaviour: 'alcohol' }),
  ];
  const input = { behaviours: ['vaping', 'alcohol'], quitPlans, lapses: [buildLapse()], now: NOW };

  it('applies a lapse to its own behaviour only', () => {
    const dayCounts = listQuitTracks(input).map((track) => track.currentDayCount);

    assert.deepEqual(dayCounts, [1, 20]);
  });

  it('omits a plan whose behaviour is no longer chosen', () => {
    const tracks = listQuitTracks({ ...input, behaviours: ['alcohol', 'gaming'] });

    assert.deepEqual(
      tracks.map((track) => track.quitPlan.id),
      ['alcohol'],
    );
  });

  it('keeps the money saved before a lapse', () => {
    assert.equal(listQuitTracks(input)[0].savedAmount, 92);
  });

  it('rounds the money saved to two decimal places', () => {
    const [track] = listQuitTracks({ ...input, lapses: [], now: '2027-03-04T09:00Z' });

    assert.equal(track.savedAmount, 13.8);
  });

  it('has no money saved without a daily cost', () => {
    assert.equal(listQuitTracks(input)[1].savedAmount, null);
  });
});
