import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { recommendLibraryItems } from '../src/libraryRecommendations.js';
import { addMilliseconds, DAY_MS } from '../src/localDate.js';
import { listQuitTracks } from '../src/quitProgress.js';
import { buildLapse, buildPreferences, buildProfile, buildQuitPlan } from './recordBuilders.js';

const NOW = '2027-03-22T12:00:00.000Z';

function subtractDays(dayCount) {
  return addMilliseconds(NOW, -dayCount * DAY_MS);
}

function buildQuittingUser({ behaviour = 'vaping', daysSinceQuit, daysSinceLapses = [] }) {
  const behaviours = [behaviour];
  const quitPlans = [buildQuitPlan({ behaviour, quitAt: subtractDays(daysSinceQuit) })];
  const lapses = daysSinceLapses.map((dayCount) =>
    buildLapse({ quitPlanId: behaviour, occurredAt: subtractDays(dayCount) }),
  );
  return {
    profile: { behaviours },
    quitTracks: listQuitTracks({ behaviours, quitPlans, lapses, now: NOW }),
  };
}

function listRecommendations(items, { profile, preferences, quitTracks = [] } = {}) {
  return recommendLibraryItems({
    items: items.map((item) => ({ focus: 'cravings', ...item })),
    profile: buildProfile(profile),
    preferences: buildPreferences(preferences),
    quitTracks,
  });
}

function findReason(item, user) {
  return listRecommendations([item], user)[0]?.reason ?? null;
}

function listIds(items, user) {
  return listRecommendations(items, user).map(({ item }) => item.id);
}

describe('the reason of a recommendation', () => {
  const lapseItem = { situation: 'lapse' };
  const withdrawalItem = { situation: 'withdrawal' };
  const firstMonthItem = { quitDays: { min: 0, max: 29 } };
  const cases = [
    [
      'is a chosen behaviour',
      { behaviours: ['gaming'] },
      { profile: { behaviours: ['gaming'] } },
      { type: 'behaviour', value: 'gaming' },
    ],
    [
      'is a chosen trigger',
      { triggers: ['money'] },
      { preferences: { triggers: ['My boss', 'money'] } },
      { type: 'trigger', value: 'money' },
    ],
    [
      'is a chosen goal',
      { goals: ['stay_quit'] },
      { preferences: { goals: ['stay_quit'] } },
      { type: 'goal', value: 'stay_quit' },
    ],
    ['is absent for a behaviour that was not chosen', { behaviours: ['gaming'] }, {}, null],
    [
      'is the supporter role',
      { situation: 'supporter' },
      { profile: { role: 'supporter' } },
      { type: 'supporter' },
    ],
    ['is not the supporter role for a member', { situation: 'supporter' }, {}, null],
    [
      'is week 3 on day 14',
      firstMonthItem,
      buildQuittingUser({ daysSinceQuit: 14 }),
      { type: 'quitWeek', value: 3 },
    ],
    ['is absent past quitDays.max', firstMonthItem, buildQuittingUser({ daysSinceQuit: 30 }), null],
    [
      'is preparation before the quit date',
      firstMonthItem,
      buildQuittingUser({ daysSinceQuit: -2 }),
      { type: 'preparation' },
    ],
    [
      'is a lapse 2 days ago',
      lapseItem,
      buildQuittingUser({ daysSinceQuit: 20, daysSinceLapses: [2] }),
      { type: 'lapse' },
    ],
    [
      'is not a lapse 3 days ago',
      lapseItem,
      buildQuittingUser({ daysSinceQuit: 20, daysSinceLapses: [3] }),
      null,
    ],
    ['is not a lapse on the quit date', lapseItem, buildQuittingUser({ daysSinceQuit: 0 }), null],
    [
      'is withdrawal for alcohol without a quit date',
      withdrawalItem,
      { profile: { behaviours: ['alcohol'] } },
      { type: 'withdrawal' },
    ],
    [
      'is withdrawal after an alcohol lapse',
      withdrawalItem,
      buildQuittingUser({ behaviour: 'alcohol', daysSinceQuit: 40, daysSinceLapses: [1] }),
      { type: 'withdrawal' },
    ],
    [
      'is not withdrawal after 7 days without alcohol',
      withdrawalItem,
      buildQuittingUser({ behaviour: 'alcohol', daysSinceQuit: 7 }),
      null,
    ],
    ['is not withdrawal for vaping', withdrawalItem, buildQuittingUser({ daysSinceQuit: 1 }), null],
  ];
  for (const [title, item, user, expectedReason] of cases) {
    it(title, () => {
      assert.deepEqual(findReason(item, user), expectedReason);
    });
  }
});

describe('recommendLibraryItems', () => {
  it('leaves out items of the other focus', () => {
    const items = ['anxiety', 'cravings', 'both'].map((focus) => ({
      id: focus,
      focus,
      isIntroductory: true,
    }));

    assert.deepEqual(listIds(items, { profile: { focus: 'anxiety' } }), ['anxiety', 'both']);
  });

  it('orders items by the priority of their reasons', () => {
    const items = [
      { id: 'introduction', isIntroductory: true },
      { id: 'behaviour', behaviours: ['alcohol'] },
      { id: 'lapse', situation: 'lapse' },
      { id: 'withdrawal', situation: 'withdrawal' },
    ];
    const user = buildQuittingUser({
      behaviour: 'alcohol',
      daysSinceQuit: 9,
      daysSinceLapses: [0],
    });

    assert.deepEqual(listIds(items, user), ['withdrawal', 'lapse', 'behaviour', 'introduction']);
  });

  it('returns at most 5 items of each focus', () => {
    const cravingItems = [...'abcdef'].map((id) => ({ id, isIntroductory: true }));
    const anxietyItem = { id: 'g', focus: 'anxiety', isIntroductory: true };

    assert.deepEqual(listIds([...cravingItems, anxietyItem]), ['a', 'b', 'c', 'd', 'e', 'g']);
  });
});
