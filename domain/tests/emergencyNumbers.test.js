import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { getEmergencyNumber } from '../src/emergencyNumbers.js';

describe('getEmergencyNumber', () => {
  for (const [regionCode, expected] of [
    ['US', '911'],
    ['gb', '999'],
    ['AU', '000'],
    ['NO', '113'],
    ['KR', '119'],
    ['AQ', null],
    [null, null],
  ]) {
    it(`returns ${expected} for ${regionCode}`, () => {
      assert.equal(getEmergencyNumber(regionCode), expected);
    });
  }
});
