import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { getCurrentUsage } from '../src/aiUsage.js';

const latestUsage = { date: '2027-03-22', count: 10, resetsAt: '2027-03-23T00:00:00.000Z' };

describe('getCurrentUsage', () => {
  it('ends the first day at local midnight', () => {
    const usage = getCurrentUsage({
      latestUsage: null,
      now: '2027-03-23T02:00:00.000Z',
      utcOffsetMinutes: -420,
    });

    assert.deepEqual(usage, { date: '2027-03-22', count: 0, resetsAt: '2027-03-23T07:00:00.000Z' });
  });

  it('keeps the count when a new time zone is already on the next date', () => {
    const usage = getCurrentUsage({
      latestUsage,
      now: '2027-03-22T20:00:00.000Z',
      utcOffsetMinutes: 540,
    });

    assert.equal(usage.count, 10);
  });

  it('does not repeat a date after westward travel', () => {
    const usage = getCurrentUsage({
      latestUsage,
      now: '2027-03-23T01:00:00.000Z',
      utcOffsetMinutes: -420,
    });

    assert.deepEqual(usage, { date: '2027-03-23', count: 0, resetsAt: '2027-03-24T07:00:00.000Z' });
  });

  it('keeps a day at 23 hours after eastward travel', () => {
    const usage = getCurrentUsage({
      latestUsage,
      now: '2027-03-23T01:00:00.000Z',
      utcOffsetMinutes: 840,
    });

    assert.equal(usage.resetsAt, '2027-03-23T23:00:00.000Z');
  });
});
