import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import exercises from '../../targets/watch/assets/exercises.json' with { type: 'json' };
import { getBreathPhase } from '../src/breathing.js';
import { BREATHING_PACES } from '../src/options.js';
import { flowSessionSchema } from '../src/records/activitySchemas.js';
import { buildWatchRecords, parseWatchSession } from '../src/watchSession.js';

const SESSION_ID = 'c1d7a9be-52f4-4e0a-8b6d-91f3e2a4c5d8';
const STARTED_AT_MS = Date.parse('2027-03-21T23:30:00Z');

function buildPayload(overrides) {
  return JSON.stringify({
    id: SESSION_ID,
    exercise: 'breathing',
    startedAtMs: STARTED_AT_MS,
    endedAtMs: STARTED_AT_MS + 60_000,
    utcOffsetMinutes: 0,
    isCompleted: true,
    ...overrides,
  });
}

function convertToFlowSession(overrides) {
  const watchSession = parseWatchSession(buildPayload(overrides));
  return buildWatchRecords({ watchSession, deviceId: '7b0f3c52-6f0e-4a57-9d3b-0c1f5a2e8d41' })
    .flowSession;
}

describe('parseWatchSession', () => {
  it('converts an upper-case id to lower case', () => {
    assert.equal(parseWatchSession(buildPayload({ id: SESSION_ID.toUpperCase() })).id, SESSION_ID);
  });

  it('reads a missing rating as null', () => {
    assert.equal(parseWatchSession(buildPayload()).rating, null);
  });

  for (const [description, payload] of [
    ['truncated JSON', '{"id":'],
    ['a rating of 6', buildPayload({ rating: 6 })],
    ['an unknown exercise', buildPayload({ exercise: 'running' })],
    ['a timestamp outside the range of Date', buildPayload({ startedAtMs: 9e15 })],
  ]) {
    it(`returns null for ${description}`, () => {
      assert.equal(parseWatchSession(payload), null);
    });
  }
});

describe('buildWatchRecords', () => {
  for (const [utcOffsetMinutes, expectedDate] of [
    [0, '2027-03-21'],
    [60, '2027-03-22'],
    [-420, '2027-03-21'],
  ]) {
    it(`dates 23:30 UTC as ${expectedDate} when utcOffsetMinutes is ${utcOffsetMinutes}`, () => {
      assert.equal(convertToFlowSession({ utcOffsetMinutes }).localDate, expectedDate);
    });
  }

  it('records grounding as the five_senses exercise', () => {
    assert.equal(convertToFlowSession({ exercise: 'grounding' }).exerciseId, 'five_senses');
  });

  it('records a session that was stopped early as abandoned', () => {
    assert.equal(convertToFlowSession({ isCompleted: false }).state, 'abandoned');
  });

  it('never ends a session before its start', () => {
    const { endedAt } = convertToFlowSession({ endedAtMs: STARTED_AT_MS - 5000 });

    assert.equal(endedAt, '2027-03-21T23:30:00.000Z');
  });
});

describe('the exercises that the watch apps bundle', () => {
  for (const { id, cues } of exercises) {
    it(`${id} lasts 60 seconds`, () => {
      assert.equal(
        cues.reduce((totalSec, cue) => totalSec + cue.durationSec, 0),
        60,
      );
    });

    it(`${id} converts to a valid FlowSession`, () => {
      assert.equal(
        flowSessionSchema.safeParse(convertToFlowSession({ exercise: id })).success,
        true,
      );
    });
  }

  it('breathing has the phases of the Breathe step', () => {
    let elapsedSec = 0;
    for (const cue of exercises.find(({ id }) => id === 'breathing').cues) {
      const phase = getBreathPhase({ pace: BREATHING_PACES.standard, durationSec: 60, elapsedSec });
      assert.deepEqual([cue.kind, cue.durationSec], [phase.name, phase.durationSec]);
      elapsedSec += cue.durationSec;
    }
  });
});
