import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { parsePhoneNumber } from '../src/phoneNumber.js';

describe('parsePhoneNumber', () => {
  for (const [text, expected] of [
    [' 116 123 ', '116123'],
    ['+1 (800) 662-4357', '+18006624357'],
    ['+44 (0)20 7946 0000', '+442079460000'],
    ['\u202a0300\u00a0123\u20111110\u202c', '03001231110'],
    ['call Jo', null],
    ['12+34', null],
    ['', null],
  ]) {
    it(`returns ${expected} for ${JSON.stringify(text)}`, () => {
      assert.equal(parsePhoneNumber(text), expected);
    });
  }
});
