import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { findWeekdayPreset, isWithinQuietHours, listOccurrences } from '../src/reminders.js';
import { buildDailySignal } from './recordBuilders.js';
import { buildReminder } from './reminderBuilder.js';

process.env.TZ = 'Europe/London';

const MONDAY_MORNING = '2027-03-22T08:00:00.000Z';

function listInstants(reminders, options) {
  return listOccurrences({
    reminders: reminders.map(buildReminder),
    dailySignals: [],
    quietStart: null,
    quietEnd: null,
    now: MONDAY_MORNING,
    ...options,
  }).map(({ notifyAt }) => notifyAt);
}

describe('isWithinQuietHours', () => {
  for (const [time, quietStart, quietEnd, expected] of [
    ['21:59', '22:00', '07:00', false],
    ['22:00', '22:00', '07:00', true],
    ['23:00', '22:00', '07:00', true],
    ['00:00', '22:00', '07:00', true],
    ['06:59', '22:00', '07:00', true],
    ['07:00', '22:00', '07:00', false],
    ['12:59', '13:00', '15:00', false],
    ['13:00', '13:00', '15:00', true],
    ['15:00', '13:00', '15:00', false],
    ['22:00', '22:00', '22:00', false],
    ['23:00', null, null, false],
  ]) {
    it(`returns ${expected} for ${time} with quiet hours ${quietStart} to ${quietEnd}`, () => {
      assert.equal(isWithinQuietHours({ time, quietStart, quietEnd }), expected);
    });
  }
});

describe('findWeekdayPreset', () => {
  it('ignores the order of days', () => {
    assert.equal(findWeekdayPreset([6, 0]), 'weekends');
  });

  it('returns null for days that match no preset', () => {
    assert.equal(findWeekdayPreset([1, 3]), null);
  });
});

describe('listOccurrences', () => {
  it('keeps 09:00 local time when the clocks go forward', () => {
    const instants = listInstants([{ time: '09:00' }], { now: '2027-03-27T00:00:00.000Z' });
    assert.deepEqual(instants.slice(0, 2), [
      '2027-03-27T09:00:00.000Z',
      '2027-03-28T08:00:00.000Z',
    ]);
  });

  it('keeps 09:00 local time when the clocks go back', () => {
    const instants = listInstants([{ time: '09:00' }], { now: '2027-10-30T00:00:00.000Z' });
    assert.deepEqual(instants.slice(0, 2), [
      '2027-10-30T08:00:00.000Z',
      '2027-10-31T09:00:00.000Z',
    ]);
  });

  it('lists a time that the clock change repeats once', () => {
    const instants = listInstants([{ time: '01:30' }], { now: '2027-10-30T12:00:00.000Z' });
    assert.deepEqual(instants.slice(0, 2), [
      '2027-10-31T00:30:00.000Z',
      '2027-11-01T01:30:00.000Z',
    ]);
  });

  it('moves a time that the clock change skips to the next hour', () => {
    const [instant] = listInstants([{ time: '01:30' }], { now: '2027-03-27T12:00:00.000Z' });
    assert.equal(instant, '2027-03-28T01:30:00.000Z');
  });

  it('omits an occurrence at exactly now', () => {
    assert.equal(listInstants([{ time: '08:00' }])[0], '2027-03-23T08:00:00.000Z');
  });

  it('lists only the selected weekdays', () => {
    assert.deepEqual(listInstants([{ days: [3, 5] }]).slice(0, 2), [
      '2027-03-24T09:00:00.000Z',
      '2027-03-26T09:00:00.000Z',
    ]);
  });

  it('orders the occurrences of one date by time', () => {
    assert.equal(
      listInstants([{ time: '20:00' }, { time: '10:00' }])[0],
      '2027-03-22T10:00:00.000Z',
    );
  });

  it('returns at most 48 occurrences', () => {
    assert.equal(listInstants(Array(7).fill({ time: '09:00' })).length, 48);
  });

  it('omits a disabled reminder', () => {
    assert.deepEqual(listInstants([{ enabled: false }]), []);
  });

  it('omits a reminder within quiet hours', () => {
    assert.deepEqual(
      listInstants([{ time: '23:00' }], { quietStart: '22:00', quietEnd: '07:00' }),
      [],
    );
  });

  for (const [kind, isFocusDone, expectedDate] of [
    ['checkin', false, '2027-03-23'],
    ['focus', false, '2027-03-22'],
    ['focus', true, '2027-03-23'],
    ['custom', true, '2027-03-22'],
  ]) {
    it(`starts a ${kind} reminder on ${expectedDate} after a check-in with isFocusDone ${isFocusDone}`, () => {
      const dailySignals = [buildDailySignal({ date: '2027-03-22', isFocusDone })];
      assert.equal(listInstants([{ kind }], { dailySignals })[0].slice(0, 10), expectedDate);
    });
  }
});
