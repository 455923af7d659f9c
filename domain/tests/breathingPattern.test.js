import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { findPaceWarning } from '../src/breathingPattern.js';

describe('findPaceWarning', () => {
  for (const [inhaleSec, holdSec, exhaleSec, expected] of [
    [3, 0, 3, 'fast'],
    [3, 0, 4, null],
    [6, 0, 4, 'short_exhale'],
    [4, 8, 8, null],
    [4, 8, 9, 'slow'],
  ]) {
    it(`returns ${expected} for ${inhaleSec}-${holdSec}-${exhaleSec}`, () => {
      assert.equal(findPaceWarning({ inhaleSec, holdSec, exhaleSec }), expected);
    });
  }
});
