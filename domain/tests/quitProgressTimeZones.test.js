import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import fc from 'fast-check';
import { buildLapseTiming, getLapseTime } from '../src/lapses.js';
import { addMilliseconds, DAY_MS, getInstant, getLocalTime } from '../src/localDate.js';
import { calculateQuitProgress } from '../src/quitProgress.js';

const PROPERTY_OPTIONS = { seed: 20270301, numRuns: 300 };

const timeZoneArbitrary = fc.constantFrom(...Intl.supportedValuesOf('timeZone'));
const instantArbitrary = fc
  .integer({ min: 0, max: 365 * DAY_MS })
  .map((offsetMs) => addMilliseconds('2027-01-01T00:00Z', offsetMs));
// A run of up to 400 days often spans both clock changes of a year.
const runsArbitrary = fc.array(
  fc.record({ dayCount: fc.nat(400), remainderMs: fc.nat(DAY_MS - 1) }),
  { minLength: 1, maxLength: 6 },
);

/** Returns the input of `calculateQuitProgress` in which a lapse separates each of `runs`. */
function buildProgressInput(quitAt, runs) {
  let now = quitAt;
  const runEnds = runs.map(({ dayCount, remainderMs }) => {
    now = addMilliseconds(now, dayCount * DAY_MS + remainderMs);
    return buildLapseTiming(now);
  });
  return { quitAt, lapses: runEnds.slice(0, -1), now };
}

describe('days since quitting across clock changes and travel', () => {
  for (const [quitDate, date, time, expected] of [
    ['2027-03-27', '2027-03-28', '09:00', 0],
    ['2027-03-27', '2027-03-28', '10:00', 1],
    ['2027-10-30', '2027-10-31', '08:00', 1],
  ]) {
    it(`counts ${expected} in London from 09:00 on ${quitDate} to ${time} on ${date}`, () => {
      process.env.TZ = 'Europe/London';
      const quitAt = getInstant({ date: quitDate, time: '09:00' });

      const progress = calculateQuitProgress({
        quitAt,
        lapses: [],
        now: getInstant({ date, time }),
      });

      assert.equal(progress.currentDayCount, expected);
    });
  }

  it('counts the whole days of each run wherever lapses are recorded and viewed', () => {
    const property = fc.property(
      instantArbitrary,
      runsArbitrary,
      fc.tuple(timeZoneArbitrary, timeZoneArbitrary),
      (quitAt, runs, [recordingTimeZone, viewingTimeZone]) => {
        process.env.TZ = recordingTimeZone;
        const input = buildProgressInput(quitAt, runs);
        const dayCounts = runs.map((run) => run.dayCount);

        process.env.TZ = viewingTimeZone;
        const { currentDayCount, maxDayCount, totalDayCount } = calculateQuitProgress(input);

        assert.deepEqual(
          [currentDayCount, maxDayCount, totalDayCount],
          [dayCounts.at(-1), Math.max(...dayCounts), dayCounts.reduce((sum, count) => sum + count)],
        );
      },
    );

    fc.assert(property, PROPERTY_OPTIONS);
  });

  it('does not depend on the order in which lapses were stored', () => {
    const property = fc.property(instantArbitrary, runsArbitrary, (quitAt, runs) => {
      const input = buildProgressInput(quitAt, runs);
      const reversedInput = { ...input, lapses: [...input.lapses].reverse() };
      assert.deepEqual(calculateQuitProgress(reversedInput), calculateQuitProgress(input));
    });

    fc.assert(property, PROPERTY_OPTIONS);
  });

  it('keeps the best run and the total when a lapse is recorded now', () => {
    const property = fc.property(instantArbitrary, runsArbitrary, (quitAt, runs) => {
      const input = buildProgressInput(quitAt, runs);
      const before = calculateQuitProgress(input);
      const after = calculateQuitProgress({
        ...input,
        lapses: [...input.lapses, { occurredAt: input.now }],
      });
      return (
        after.maxDayCount === before.maxDayCount && after.totalDayCount === before.totalDayCount
      );
    });

    fc.assert(property, PROPERTY_OPTIONS);
  });
});

describe('the time of a lapse after travel', () => {
  it('is the time that the clock showed when the lapse was recorded', () => {
    const property = fc.property(instantArbitrary, timeZoneArbitrary, (occurredAt, timeZone) => {
      process.env.TZ = timeZone;
      const timing = buildLapseTiming(occurredAt);
      const expected = getLocalTime(occurredAt);

      process.env.TZ = 'America/Los_Angeles';

      assert.equal(getLapseTime(timing), expected);
    });

    fc.assert(property, PROPERTY_OPTIONS);
  });
});
