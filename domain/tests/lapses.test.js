import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { buildLapseTiming, moveLapseTiming } from '../src/lapses.js';

describe('moveLapseTiming', () => {
  it('keeps the offset of a lapse that was recorded in another time zone', () => {
    process.env.TZ = 'Europe/London';
    const timing = buildLapseTiming('2027-03-21T00:30:00.000Z');
    process.env.TZ = 'America/Los_Angeles';

    assert.deepEqual(moveLapseTiming({ timing, date: '2027-03-21', time: '00:25' }), {
      occurredAt: '2027-03-21T00:25:00.000Z',
      utcOffsetMinutes: 0,
      localDate: '2027-03-21',
    });
  });

  it('follows a clock change in the time zone of the device', () => {
    process.env.TZ = 'Europe/London';
    const timing = buildLapseTiming('2027-03-29T20:00:00.000Z');

    assert.deepEqual(moveLapseTiming({ timing, date: '2027-03-27', time: '21:00' }), {
      occurredAt: '2027-03-27T21:00:00.000Z',
      utcOffsetMinutes: 0,
      localDate: '2027-03-27',
    });
  });
});
