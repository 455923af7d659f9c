import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import fc from 'fast-check';
import { parseMoneyAmount } from '../src/moneyAmount.js';

describe('parseMoneyAmount', () => {
  for (const [text, decimalSeparator, expected] of [
    ['4,60', ',', 4.6],
    ['4.60', ',', 4.6],
    ['4,60', '.', 4.6],
    [' £ 5 ', '.', 5],
    ['4,60\u00a0€', ',', 4.6],
    ['.5', '.', 0.5],
    ['5.', '.', 5],
    ['1,200', '.', 1200],
    ['1,200', null, 1200],
    ['1,200', ',', 1.2],
    ['1.200', ',', 1200],
    ['0,750', '.', 0.75],
    ['1.234,50', '.', 1234.5],
    ['1,00,000', '.', 100_000],
    ['٤٫٦٠', '٫', 4.6],
    ['５００', '.', 500],
    ['a fiver', '.', null],
    ['50p', '.', null],
    ['-5', '.', null],
    ['5-10', '.', null],
    ['4 60', '.', null],
    ['1.2.3', '.', null],
    ['1e3', '.', null],
    ['£', '.', null],
    ['1'.repeat(31), '.', null],
  ]) {
    it(`returns ${expected} for "${text}" when decimalSeparator is ${decimalSeparator}`, () => {
      assert.equal(parseMoneyAmount({ text, decimalSeparator }), expected);
    });
  }

  for (const languageTag of ['en-GB', 'de-DE', 'de-CH', 'fr-FR', 'en-IN', 'ar-EG']) {
    it(`reads back any amount that is formatted for ${languageTag}`, () => {
      const decimalSeparator = (1.5).toLocaleString(languageTag)[1];
      const roundTrip = fc.property(fc.integer({ min: 1, max: 10_000_000 }), (minorUnitCount) => {
        const text = (minorUnitCount / 100).toLocaleString(languageTag);
        assert.equal(parseMoneyAmount({ text, decimalSeparator }), minorUnitCount / 100);
      });
      fc.assert(roundTrip, { seed: 1 });
    });
  }
});
