import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { addDays } from '../src/localDate.js';
import { listDayMilestoneStates, listReachedMilestones } from '../src/milestones.js';
import { milestoneSchema } from '../src/records/journeySchemas.js';
import { buildDailySignal, buildFlowSession } from './recordBuilders.js';
import { buildQuitTrack } from './trackBuilders.js';

function listMilestones(kind, input) {
  const milestones = listReachedMilestones({
    quitTracks: [],
    flowSessions: [],
    dailySignals: [],
    ...input,
  });
  return milestones.filter((milestone) => milestone.kind === kind);
}

function listThresholds(kind, input) {
  return listMilestones(kind, input).map((milestone) => milestone.threshold);
}

function buildAlternateDaySignals(signalCount) {
  return Array.from({ length: signalCount }, (_, index) =>
    buildDailySignal({ date: addDays('2026-06-01', index * 2) }),
  );
}

describe('listReachedMilestones', () => {
  it('earns the day milestones up to 90 from a quit date 115 days ago', () => {
    const quitTracks = [buildQuitTrack({ quitAt: '2026-11-27T12:00:00.000Z' })];

    assert.deepEqual(listThresholds('days', { quitTracks }), [1, 3, 7, 14, 30, 90]);
  });

  it('keeps the day milestones of the run before a lapse', () => {
    const quitTracks = [buildQuitTrack({ lapseInstants: ['2027-03-20T21:00:00.000Z'] })];

    assert.deepEqual(listThresholds('days', { quitTracks }), [1, 3, 7, 14]);
  });

  it('does not add runs together to reach a day milestone', () => {
    const quitTracks = [buildQuitTrack({ lapseInstants: ['2027-03-11T21:00:00.000Z'] })];

    assert.deepEqual(listThresholds('days', { quitTracks }), [1, 3, 7]);
  });

  it('dates a day milestone from the first run that reached it', () => {
    const quitTracks = [buildQuitTrack({ lapseInstants: ['2027-03-11T21:00:00.000Z'] })];

    assert.equal(
      listMilestones('days', { quitTracks }).at(-1).reachedAt,
      '2027-03-08T09:00:00.000Z',
    );
  });

  it('counts active days, consecutive or not, when there is nothing to quit', () => {
    assert.deepEqual(
      listThresholds('days', { dailySignals: buildAlternateDaySignals(7) }),
      [1, 3, 7],
    );
  });

  it('counts several activities on one date as one active day', () => {
    const input = {
      flowSessions: [buildFlowSession(), buildFlowSession()],
      dailySignals: [buildDailySignal()],
    };

    assert.deepEqual(listThresholds('days', input), [1]);
  });

  for (const [flowCount, state, expected] of [
    [9, 'completed', []],
    [10, 'completed', [10]],
    [100, 'completed', [10, 50, 100]],
    [10, 'abandoned', []],
  ]) {
    it(`earns [${expected}] from ${flowCount} ${state} flows`, () => {
      const flowSessions = Array.from({ length: flowCount }, () => buildFlowSession({ state }));

      assert.deepEqual(listThresholds('flows', { flowSessions }), expected);
    });
  }

  for (const [signalCount, expected] of [
    [6, []],
    [7, [7]],
    [100, [7, 30, 100]],
  ]) {
    it(`earns [${expected}] from ${signalCount} check-ins`, () => {
      const dailySignals = buildAlternateDaySignals(signalCount);

      assert.deepEqual(listThresholds('checkins', { dailySignals }), expected);
    });
  }

  it('returns records that the Milestone schema accepts', () => {
    const input = {
      quitTracks: [buildQuitTrack()],
      flowSessions: [],
      dailySignals: buildAlternateDaySignals(7),
    };

    const milestones = listReachedMilestones(input);

    assert.equal(
      milestones.filter((record) => milestoneSchema.safeParse(record).success).length,
      5,
    );
  });
});

describe('listDayMilestoneStates', () => {
  const track = buildQuitTrack({ lapseInstants: ['2027-03-20T21:00:00.000Z'] });
  const milestones = listMilestones('days', { quitTracks: [track] });

  it('tells the milestones of the current run from those of an earlier run', () => {
    const statuses = listDayMilestoneStates({ milestones, track }).map(({ status }) => status);

    assert.deepEqual(statuses.slice(0, 5), [
      'reached',
      'retained',
      'retained',
      'retained',
      'upcoming',
    ]);
  });

  it('ignores the milestones of another behaviour', () => {
    const otherMilestones = milestones.map((milestone) => ({ ...milestone, quitPlanId: 'gaming' }));

    assert.equal(
      listDayMilestoneStates({ milestones: otherMilestones, track })[1].status,
      'upcoming',
    );
  });
});
