import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { calculateAchievementMetrics } from '../src/achievementMetrics.js';
import { listAchievementProgress, selectFeaturedAchievements } from '../src/achievements.js';
import { COLLECTIONS } from '../src/records/collections.js';
import { buildDailySignal, buildFlowSession } from './recordBuilders.js';
import { buildQuitTrack } from './trackBuilders.js';

const EMPTY_RECORDS = Object.fromEntries(COLLECTIONS.map((collection) => [collection, []]));
const SAFETY_PLAN = {
  warningSigns: ['Pacing'],
  copingStrategies: [],
  contacts: [{ name: 'Jo', number: '123' }],
  reasons: [],
};

function listProgress({ quitTracks = [], hasWhyVideo = false, ...recordOverrides }) {
  const records = { ...EMPTY_RECORDS, ...recordOverrides };
  const metrics = calculateAchievementMetrics({ records, quitTracks, hasWhyVideo });
  return listAchievementProgress({ metrics, achievements: records.achievements });
}

function findProgress(code, input) {
  return listProgress(input).find((progress) => progress.code === code);
}

function buildFlowInput(...overridesList) {
  return { flowSessions: overridesList.map(buildFlowSession) };
}

function buildSignalInput(...overridesList) {
  return { dailySignals: overridesList.map(buildDailySignal) };
}

function buildDateInput(...dates) {
  return buildSignalInput(...dates.map((date) => ({ date })));
}

describe('listAchievementProgress', () => {
  it('lists 24 achievements at 0 without records', () => {
    assert.deepEqual(
      listProgress({}).map(({ count }) => count),
      Array(24).fill(0),
    );
  });

  for (const [code, description, input, expected] of [
    ['first_flow', 'a completed flow', buildFlowInput({}), 1],
    ['first_flow', 'an abandoned flow', buildFlowInput({ state: 'abandoned' }), 0],
    ['intense_flow', 'a start of 7', buildFlowInput({ intensityStart: 7 }), 0],
    ['intense_flow', 'a start of 8', buildFlowInput({ intensityStart: 8 }), 1],
    ['better_flows', 'a better and a same flow', buildFlowInput({}, { outcome: 'same' }), 1],
    ['all_exercises', 'a repeat and a skip', buildFlowInput({}, {}, { exerciseId: null }), 1],
    ['night_flow', '01:00 local time', buildFlowInput({ utcOffsetMinutes: -480 }), 1],
    ['night_flow', '05:00 local time', buildFlowInput({ utcOffsetMinutes: -240 }), 0],
    ['shortcut_flow', 'a widget flow', buildFlowInput({ source: 'widget' }), 1],
    ['named_triggers', 'two spellings', buildFlowInput({ triggers: ['Rain', 'rain'] }), 1],
    ['first_checkin', 'two check-ins', buildDateInput('2027-03-01', '2027-03-09'), 1],
    ['checkins_14', 'two check-ins', buildDateInput('2027-03-01', '2027-03-09'), 2],
    ['difficult_checkin', 'mood 2', buildSignalInput({ mood: 2 }), 1],
    ['difficult_checkin', 'poor sleep alone', buildSignalInput({ sleep: 1 }), 0],
    ['body_signals', 'one report', buildSignalInput({}, { bodySignals: ['tired', 'restless'] }), 1],
    ['checkin_notes', 'one note', buildSignalInput({}, { note: 'Long day' }), 1],
    ['focuses_10', 'one done Focus', buildSignalInput({}, { isFocusDone: true }), 1],
    ['active_weeks', 'Monday and Sunday', buildDateInput('2027-03-15', '2027-03-21'), 1],
    ['active_weeks', 'Sunday and Monday', buildDateInput('2027-03-21', '2027-03-22'), 2],
    ['active_months', 'March of two years', buildDateInput('2026-03-01', '2027-03-01'), 2],
    ['return', 'six inactive days', buildDateInput('2027-03-01', '2027-03-08'), 0],
    ['return', 'seven inactive days', buildDateInput('2027-03-01', '2027-03-09'), 1],
    ['why_video', 'a saved Why', { hasWhyVideo: true }, 1],
    ['safety_plan', 'two filled sections', { safetyPlans: [SAFETY_PLAN] }, 2],
    ['support_contact', 'a safety plan contact', { safetyPlans: [SAFETY_PLAN] }, 1],
    ['reminder', 'one reminder', { reminders: [{}] }, 1],
    ['saved_quotes', 'two quotes', { savedQuotes: [{}, {}] }, 2],
    ['bookmarks', 'two bookmarks', { bookmarks: [{}, {}] }, 2],
  ]) {
    it(`counts ${expected} towards ${code} for ${description}`, () => {
      assert.equal(findProgress(code, input).count, expected);
    });
  }

  it('unlocks "return" a whole day after a lapse', () => {
    const quitTracks = [buildQuitTrack({ lapseInstants: ['2027-03-20T21:00:00.000Z'] })];

    assert.equal(findProgress('return', { quitTracks }).isUnlocked, true);
  });

  it('keeps a stored achievement unlocked after its records are deleted', () => {
    const achievements = [{ code: 'better_flows', unlockedAt: '2027-03-01T09:00:00.000Z' }];

    assert.equal(findProgress('better_flows', { achievements }).isUnlocked, true);
  });
});

describe('selectFeaturedAchievements', () => {
  it('lists the latest unlocked achievements, then the nearest locked one', () => {
    const progress = listProgress({
      achievements: [
        { code: 'first_flow', unlockedAt: '2027-03-01T09:00:00.000Z' },
        { code: 'first_checkin', unlockedAt: '2027-03-02T09:00:00.000Z' },
        { code: 'reminder', unlockedAt: '2027-03-03T09:00:00.000Z' },
      ],
      savedQuotes: [{}],
      bookmarks: [{}],
    });

    const codes = selectFeaturedAchievements({ progress, itemCount: 3 }).map(({ code }) => code);

    assert.deepEqual(codes, ['reminder', 'first_checkin', 'bookmarks']);
  });
});
