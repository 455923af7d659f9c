import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { calculateRecordingDurationSec } from '../src/whyVideo.js';

const startedAt = '2027-03-22T12:00:00.000Z';

describe('calculateRecordingDurationSec', () => {
  it('rounds to whole seconds', () => {
    assert.equal(
      calculateRecordingDurationSec({ startedAt, endedAt: '2027-03-22T12:00:20.400Z' }),
      20,
    );
  });

  it('returns 60 when the file is finalised after the limit', () => {
    assert.equal(
      calculateRecordingDurationSec({ startedAt, endedAt: '2027-03-22T12:01:02.000Z' }),
      60,
    );
  });
});
