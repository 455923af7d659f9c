import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import fc from 'fast-check';
import { createDailySignal } from '../src/dailySignal.js';
import { addDays, addMinutes, getInstant, getLocalDate } from '../src/localDate.js';
import { calculateLongestStreak, calculateStreak, listActiveDates } from '../src/streak.js';

const PROPERTY_OPTIONS = { seed: 20270328, numRuns: 300 };

// Santiago and Havana change their clocks at midnight, and Lord Howe by 30 minutes.
const timeZoneArbitrary = fc.constantFrom(
  'Europe/London',
  'America/Los_Angeles',
  'America/Santiago',
  'America/Havana',
  'Asia/Kathmandu',
  'Australia/Lord_Howe',
  'Pacific/Kiritimati',
  'Pacific/Pago_Pago',
);
const timeArbitrary = fc.nat(24 * 60 - 1).map((minuteCount) => addMinutes('00:00', minuteCount));
// Each start date is shortly before a clock change in one of the time zones.
const historyArbitrary = fc.record({
  timeZone: timeZoneArbitrary,
  startDate: fc.constantFrom(
    '2027-03-12',
    '2027-03-26',
    '2027-04-02',
    '2027-09-03',
    '2027-10-01',
    '2027-10-29',
    '2027-11-05',
  ),
  times: fc.array(timeArbitrary, { minLength: 1, maxLength: 12 }),
});

// Node applies a change of TZ at once, and runs each test file in a process of its own.
function setTimeZone(timeZone) {
  process.env.TZ = timeZone;
}

/** Checks in on consecutive local dates from `startDate`, once for each of `times`. */
function createSignals({ timeZone, startDate, times }) {
  setTimeZone(timeZone);
  return times.map((time, dayIndex) =>
    createDailySignal({
      answers: { mood: 3, craving: 3, sleep: 3, bodySignals: [], note: null },
      now: getInstant({ date: addDays(startDate, dayIndex), time }),
      dailySignals: [],
      interests: { goals: [], behaviours: [], triggers: [] },
    }),
  );
}

function calculateStreakAt(now, dailySignals) {
  const activeDates = listActiveDates({ flowSessions: [], dailySignals });
  return calculateStreak({ activeDates, localDate: getLocalDate(now) });
}

describe('a streak across clock changes and travel', () => {
  it('counts London check-ins on 27, 28 and 29 March 2027 as 3', () => {
    const signals = createSignals({
      timeZone: 'Europe/London',
      startDate: '2027-03-27',
      times: ['23:30', '23:30', '00:30'],
    });

    assert.equal(calculateStreakAt('2027-03-29T12:00:00.000Z', signals), 3);
  });

  it('keeps an entry from 00:30 on 21 March in London on 21 March in Los Angeles', () => {
    const dailySignals = createSignals({
      timeZone: 'Europe/London',
      startDate: '2027-03-21',
      times: ['00:30'],
    });

    setTimeZone('America/Los_Angeles');

    assert.deepEqual(listActiveDates({ flowSessions: [], dailySignals }), ['2027-03-21']);
  });

  it('counts every consecutive date until the following day ends', () => {
    const property = fc.property(historyArbitrary, timeArbitrary, (history, time) => {
      const signals = createSignals(history);
      const now = getInstant({ date: addDays(signals.at(-1).date, 1), time });
      assert.equal(calculateStreakAt(now, signals), history.times.length);
    });

    fc.assert(property, PROPERTY_OPTIONS);
  });

  it('is 0 at any time after one whole inactive day', () => {
    const property = fc.property(historyArbitrary, timeArbitrary, (history, time) => {
      const signals = createSignals(history);
      const now = getInstant({ date: addDays(signals.at(-1).date, 2), time });
      assert.equal(calculateStreakAt(now, signals), 0);
    });

    fc.assert(property, PROPERTY_OPTIONS);
  });

  it('is unchanged by moving west at the instant of the last check-in', () => {
    const property = fc.property(historyArbitrary, (history) => {
      const signals = createSignals(history);
      setTimeZone('Pacific/Pago_Pago');
      assert.equal(calculateStreakAt(signals.at(-1).createdAt, signals), history.times.length);
    });

    fc.assert(property, PROPERTY_OPTIONS);
  });

  it('never exceeds the longest streak', () => {
    const dayIndexesArbitrary = fc.uniqueArray(fc.nat(20), { maxLength: 20 });
    const property = fc.property(dayIndexesArbitrary, fc.nat(22), (dayIndexes, todayIndex) => {
      const activeDates = dayIndexes.map((dayIndex) => addDays('2027-03-20', dayIndex)).sort();
      const localDate = addDays('2027-03-20', todayIndex);
      return calculateStreak({ activeDates, localDate }) <= calculateLongestStreak(activeDates);
    });

    fc.assert(property, PROPERTY_OPTIONS);
  });
});
