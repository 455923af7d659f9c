import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { safetyPlanSchema } from '../src/records/supportSchemas.js';
import { mergeGuestEntries } from '../src/sync/guestMerge.js';
import { mergePreferences } from '../src/sync/preferenceMerge.js';
import { calculateClockOffsetMs, getNextTimestamp } from '../src/sync/timestamps.js';
import {
  buildDailySignal,
  buildPreferences,
  buildProfile,
  buildQuitPlan,
} from './recordBuilders.js';

const EARLIER = '2027-03-22T09:00:00.000Z';
const LATER = '2027-03-22T11:00:00.000Z';
const NOW = '2027-03-22T12:00:00.000Z';
const NEXT_YEAR = '2028-03-22T12:00:00.000Z';

function buildEntry(record, updatedAt) {
  return { id: record.id, record, updatedAt };
}

function buildSafetyPlan(overrides) {
  return {
    id: 'current',
    warningSigns: [],
    copingStrategies: [],
    contacts: [],
    reasons: [],
    ...overrides,
  };
}

describe('mergeGuestEntries', () => {
  function mergeLaterGuestRecord(collection, accountRecord, guestRecord) {
    return mergeGuestEntries({
      collection,
      accountEntries: [buildEntry(accountRecord, EARLIER)],
      guestEntries: [buildEntry(guestRecord, LATER)],
    }).map(({ record }) => record);
  }

  it('keeps the preferences of the account', () => {
    const guestPreferences = buildPreferences({ background: 'night' });

    assert.deepEqual(
      mergeLaterGuestRecord('preferences', buildPreferences(), guestPreferences),
      [],
    );
  });

  it('adds only the behaviours of the guest to an onboarded profile', () => {
    const records = mergeLaterGuestRecord(
      'profiles',
      buildProfile({ behaviours: ['vaping'] }),
      buildProfile({ behaviours: ['alcohol'], displayName: 'S', focus: 'cravings' }),
    );

    assert.deepEqual(records, [buildProfile({ behaviours: ['vaping', 'alcohol'] })]);
  });

  it('makes a supporter a member when the guest has a Journey', () => {
    const [profile] = mergeLaterGuestRecord(
      'profiles',
      buildProfile({ role: 'supporter' }),
      buildProfile(),
    );

    assert.equal(profile.role, 'member');
  });

  it('joins two safety plans without repeating an item', () => {
    const [plan] = mergeLaterGuestRecord(
      'safetyPlans',
      buildSafetyPlan({ reasons: ['Mia', 'My dog'] }),
      buildSafetyPlan({ reasons: ['my dog', 'The sea'] }),
    );

    assert.deepEqual(plan.reasons, ['Mia', 'My dog', 'The sea']);
  });

  it('keeps every item of two full safety plans', () => {
    const buildReasons = (owner) => Array.from({ length: 40 }, (_, index) => `${owner} ${index}`);

    const [plan] = mergeLaterGuestRecord(
      'safetyPlans',
      buildSafetyPlan({ reasons: buildReasons('Account') }),
      buildSafetyPlan({ reasons: buildReasons('Guest') }),
    );

    assert.equal(safetyPlanSchema.parse(plan).reasons.length, 80);
  });

  it('keeps the earlier quit date and takes a missing daily cost', () => {
    const cost = { dailyCost: 6, currency: 'GBP' };

    const records = mergeLaterGuestRecord(
      'quitPlans',
      buildQuitPlan(),
      buildQuitPlan({ quitAt: LATER, ...cost }),
    );

    assert.deepEqual(records, [buildQuitPlan(cost)]);
  });

  it('takes the later check-in of a day', () => {
    const guestSignal = buildDailySignal({ craving: 9 });

    assert.deepEqual(mergeLaterGuestRecord('dailySignals', buildDailySignal(), guestSignal), [
      guestSignal,
    ]);
  });

  it('drops a helpline that the account has under another id', () => {
    const records = mergeLaterGuestRecord(
      'helplines',
      { id: 'first', name: 'Mum', number: '020 7946 0000' },
      { id: 'second', name: 'mum', number: '02079460000' },
    );

    assert.deepEqual(records, []);
  });

  it('ignores a tombstone of the guest', () => {
    const entries = mergeGuestEntries({
      collection: 'quitPlans',
      accountEntries: [buildEntry(buildQuitPlan(), EARLIER)],
      guestEntries: [{ id: 'vaping', record: null, updatedAt: LATER }],
    });

    assert.deepEqual(entries, []);
  });

  it('returns nothing when it repeats', () => {
    const merge = {
      collection: 'safetyPlans',
      guestEntries: [buildEntry(buildSafetyPlan({ reasons: ['The sea'] }), EARLIER)],
    };
    const accountEntries = mergeGuestEntries({
      ...merge,
      accountEntries: [buildEntry(buildSafetyPlan({ reasons: ['Mia'] }), LATER)],
    });

    assert.deepEqual(mergeGuestEntries({ ...merge, accountEntries }), []);
  });
});

describe('mergePreferences', () => {
  function buildSharingEntry([aiDataSharing, aiDataSharingChangedAt], updatedAt) {
    return buildEntry(buildPreferences({ aiDataSharing, aiDataSharingChangedAt }), updatedAt);
  }

  for (const [title, storedFlag, pushedFlag, expected] of [
    ['was switched on later', [false, EARLIER], [true, LATER], true],
    ['was switched on earlier', [false, LATER], [true, EARLIER], false],
    ['was switched on at the same instant', [false, LATER], [true, LATER], false],
    ['was switched on by a clock that is ahead', [false, LATER], [true, NEXT_YEAR], false],
    ['was first set by a clock that is ahead', [false, null], [true, NEXT_YEAR], true],
    ['was never set', [true, EARLIER], [false, null], true],
  ]) {
    it(`gives ${expected} when the pushed flag ${title}`, () => {
      const { record } = mergePreferences({
        storedEntry: buildSharingEntry(storedFlag, LATER),
        pushedEntry: buildSharingEntry(pushedFlag, NOW),
        now: NOW,
      });

      assert.equal(record.aiDataSharing, expected);
    });
  }

  it('switches a flag off from an entry that otherwise loses', () => {
    const entry = mergePreferences({
      storedEntry: buildSharingEntry([true, EARLIER], NOW),
      pushedEntry: buildSharingEntry([false, LATER], LATER),
      now: NOW,
    });

    assert.deepEqual(entry, buildSharingEntry([false, LATER], '2027-03-22T12:00:00.001Z'));
  });
});

describe('getNextTimestamp', () => {
  it('follows a previous timestamp that is later than now', () => {
    assert.equal(
      getNextTimestamp({ previousTimestamp: NEXT_YEAR, now: NOW }),
      '2028-03-22T12:00:00.001Z',
    );
  });
});

describe('calculateClockOffsetMs', () => {
  for (const [title, readings, expectedMs] of [
    ['behind', { sentAt: LATER, receivedAt: LATER, serverTime: NOW }, 3_600_000],
    ['ahead', { sentAt: NOW, receivedAt: NOW, serverTime: LATER }, -3_600_000],
    [
      'right and the app was suspended',
      { sentAt: EARLIER, receivedAt: NOW, serverTime: EARLIER },
      0,
    ],
  ]) {
    it(`returns ${expectedMs} when the clock is ${title}`, () => {
      assert.equal(calculateClockOffsetMs(readings), expectedMs);
    });
  }
});
