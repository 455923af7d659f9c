import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { createQuitPlan, createQuitPlanFormSchema } from '../src/quitPlan.js';

process.env.TZ = 'Europe/Berlin';

const formValues = { customName: null, quitDate: '2027-03-22', dailyCost: 4.6, currency: 'EUR' };

function createPlan(overrides) {
  return createQuitPlan({
    behaviour: 'vaping',
    formValues: { ...formValues, ...overrides },
    previousQuitAt: '2027-03-01T09:15:00.000Z',
    now: '2027-03-22T12:30:00.000Z',
  });
}

describe('createQuitPlan', () => {
  for (const [title, quitDate, expected] of [
    ['starts today at now', '2027-03-22', '2027-03-22T12:30:00.000Z'],
    ['starts a past date at local midnight', '2027-03-10', '2027-03-09T23:00:00.000Z'],
    [
      'starts a date after a clock change at local midnight',
      '2027-04-01',
      '2027-03-31T22:00:00.000Z',
    ],
    ['keeps previousQuitAt when the date is unchanged', '2027-03-01', '2027-03-01T09:15:00.000Z'],
  ]) {
    it(title, () => {
      assert.equal(createPlan({ quitDate }).quitAt, expected);
    });
  }

  it('stores no currency without a dailyCost', () => {
    assert.equal(createPlan({ dailyCost: null }).currency, null);
  });
});

describe('createQuitPlanFormSchema', () => {
  const parseForm = (dailyCost) =>
    createQuitPlanFormSchema('.').safeParse({ ...formValues, dailyCost });

  for (const [text, expected] of [
    [' ', null],
    ['0', null],
    ['100,000', 100_000],
  ]) {
    it(`parses the dailyCost "${text}" as ${expected}`, () => {
      assert.equal(parseForm(text).data.dailyCost, expected);
    });
  }

  for (const [text, expected] of [
    ['lots', 'daily_cost'],
    ['100001', 'daily_cost_limit'],
  ]) {
    it(`rejects the dailyCost "${text}" with ${expected}`, () => {
      assert.equal(parseForm(text).error.issues[0].params.code, expected);
    });
  }
});
