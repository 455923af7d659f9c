import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { calculateReconnectDelayMs } from '../src/circleProtocol.js';

describe('calculateReconnectDelayMs', () => {
  for (const [failureCount, randomRatio, expectedMs] of [
    [0, 0, 500],
    [0, 1, 1000],
    [3, 0.5, 6000],
    [2000, 1, 30_000],
  ]) {
    it(`returns ${expectedMs} for failureCount ${failureCount}, randomRatio ${randomRatio}`, () => {
      assert.equal(calculateReconnectDelayMs({ failureCount, randomRatio }), expectedMs);
    });
  }
});
