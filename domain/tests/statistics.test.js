import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import fc from 'fast-check';
import { addDays } from '../src/localDate.js';
import { STATS_RANGES } from '../src/stats/periods.js';
import { calculateSum } from '../src/stats/samples.js';
import { calculateStatistics } from '../src/stats/statistics.js';
import { buildDailySignal, buildFlowSession } from './recordBuilders.js';

const TODAY = '2027-03-22';
const WATCH_FIELDS = { source: 'watch', outcome: null, intensityStart: null, intensityEnd: null };

function getStatistics({ range = 'week', ...records }) {
  return calculateStatistics({
    records: { flowSessions: [], dailySignals: [], watchFeedback: [], ...records },
    range,
    localDate: TODAY,
  });
}

function buildSessionsByAge(agesInDays) {
  return agesInDays.map((age) => buildFlowSession({ localDate: addDays(TODAY, -age) }));
}

const listValues = (points) => points.map((point) => point.value);

describe('period', () => {
  for (const [range, expectedStartDate] of [
    ['week', '2027-03-16'],
    ['month', '2027-02-21'],
    ['quarter', '2026-12-23'],
    ['all', '2026-03-22'],
  ]) {
    it(`starts the range "${range}" on ${expectedStartDate}`, () => {
      const { period } = getStatistics({ range, flowSessions: buildSessionsByAge([365]) });

      assert.equal(period.startDate, expectedStartDate);
    });
  }

  it('covers seven days for the range "all" without records', () => {
    assert.equal(getStatistics({ range: 'all' }).period.dayCount, 7);
  });

  it('includes a record dated one day after localDate, as after westward travel', () => {
    assert.equal(getStatistics({ flowSessions: buildSessionsByAge([-1]) }).flows.totalCount, 1);
  });
});

describe('flows', () => {
  it('counts each of the last seven days and omits the eighth', () => {
    const { flows } = getStatistics({ flowSessions: buildSessionsByAge([0, 0, 6, 7]) });

    assert.deepEqual(listValues(flows.points), [1, 0, 0, 0, 0, 0, 2]);
  });

  it('omits an abandoned session', () => {
    const flowSessions = [buildFlowSession({ state: 'abandoned' })];

    assert.equal(getStatistics({ flowSessions }).flows.totalCount, 0);
  });

  it('counts weeks back from localDate', () => {
    const flowSessions = buildSessionsByAge([0, 6, 7]);

    const { flows } = getStatistics({ range: 'quarter', flowSessions });

    assert.deepEqual(listValues(flows.points).slice(-2), [1, 2]);
  });

  it('marks a first month that the period truncates', () => {
    const { flows } = getStatistics({ range: 'all', flowSessions: buildSessionsByAge([365]) });

    assert.deepEqual(flows.points.slice(0, 2), [
      { startDate: '2026-03-22', isTruncated: true, value: 1 },
      { startDate: '2026-04-01', isTruncated: false, value: 0 },
    ]);
  });

  it('compares the last seven days with the seven before', () => {
    const flowSessions = buildSessionsByAge([6, 7, 13, 14]);

    assert.deepEqual(getStatistics({ range: 'month', flowSessions }).flows.comparison, {
      unit: 'week',
      dayCount: 7,
      recentCount: 1,
      previousCount: 2,
    });
  });

  it('makes no comparison with a week that began before the first record', () => {
    const flowSessions = buildSessionsByAge([0, 12]);

    assert.equal(getStatistics({ range: 'month', flowSessions }).flows.comparison, null);
  });

  it('makes no comparison with days outside the range', () => {
    const flowSessions = buildSessionsByAge([0, 8, 20]);

    assert.equal(getStatistics({ flowSessions }).flows.comparison, null);
  });

  it('puts each flow of any range in exactly one bucket', () => {
    const ages = fc.array(fc.oneof(fc.integer({ min: -3, max: 95 }), fc.nat(1826)));
    const property = fc.property(fc.constantFrom(...STATS_RANGES), ages, (range, agesInDays) => {
      const { flows } = getStatistics({ range, flowSessions: buildSessionsByAge(agesInDays) });

      assert.equal(calculateSum(listValues(flows.points)), flows.totalCount);
    });

    fc.assert(property, { seed: 1 });
  });
});

describe('outcomes', () => {
  const buildSessions = (outcomes) => outcomes.map((outcome) => buildFlowSession({ outcome }));

  it('counts each outcome', () => {
    const { outcomes } = getStatistics({ flowSessions: buildSessions(['same', 'worse', 'same']) });

    assert.deepEqual(outcomes.counts, { better: 0, same: 2, worse: 1 });
  });

  it('omits a session without an end intensity from the mean start intensity', () => {
    const flowSessions = [
      buildFlowSession({ intensityStart: 8 }),
      buildFlowSession({ intensityStart: 2, intensityEnd: null }),
    ];

    assert.equal(getStatistics({ flowSessions }).outcomes.meanIntensityStart, 8);
  });

  it('treats an intensity of 0 as a rating', () => {
    const flowSessions = [0, 3].map((intensityEnd) => buildFlowSession({ intensityEnd }));

    assert.equal(getStatistics({ flowSessions }).outcomes.meanIntensityEnd, 1.5);
  });

  it('has too little data with two outcomes', () => {
    const { outcomes } = getStatistics({ flowSessions: buildSessions(['better', 'better']) });

    assert.equal(outcomes.hasEnoughData, false);
  });

  it('names no best exercise when none has helped', () => {
    const { exercises } = getStatistics({ flowSessions: buildSessions(['same', 'same', 'worse']) });

    assert.equal(exercises.best, null);
  });
});

describe('watch sessions', () => {
  const flowSessions = [buildFlowSession(WATCH_FIELDS), buildFlowSession(WATCH_FIELDS)];

  it('count as flows', () => {
    assert.equal(getStatistics({ flowSessions }).flows.totalCount, 2);
  });

  it('have no outcome', () => {
    assert.equal(getStatistics({ flowSessions }).outcomes.totalCount, 0);
  });

  it('do not count as uses of an exercise', () => {
    assert.deepEqual(getStatistics({ flowSessions }).exercises.ranking, []);
  });

  it('omit a skipped rating from the mean', () => {
    const watchFeedback = [4, null].map((rating, index) => ({
      sessionId: flowSessions[index].id,
      rating,
    }));

    assert.equal(getStatistics({ flowSessions, watchFeedback }).watch.meanRating, 4);
  });
});

describe('trends', () => {
  function getCravingTrend(range, cravingsByAge) {
    const dailySignals = cravingsByAge.map((craving, age) =>
      buildDailySignal({ date: addDays(TODAY, -age), craving }),
    );
    return getStatistics({ range, dailySignals }).trends.find(({ metric }) => metric === 'craving');
  }

  it('distinguishes a day without a check-in from a rating of 0', () => {
    const { points } = getCravingTrend('week', [0, 5]);

    assert.deepEqual(listValues(points), [null, null, null, null, null, 5, 0]);
  });

  it('orders check-ins by date before it compares them', () => {
    const { comparison } = getCravingTrend('month', [2, 3, 2, 3, 2, 8, 7, 8, 7, 8]);

    assert.equal(comparison.direction, 'lower');
  });
});

describe('patterns', () => {
  const flowSessions = buildSessionsByAge([...Array(40).keys()]);

  for (const [range, expectedCount] of [
    ['week', 40],
    ['month', 30],
  ]) {
    it(`uses ${expectedCount} of 40 recorded dates for the range "${range}"`, () => {
      const { patterns } = getStatistics({ range, flowSessions });

      assert.equal(patterns.risk.recordedDateCount, expectedCount);
    });
  }
});
