import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import fc from 'fast-check';
import {
  getFocusAction,
  listFocusReasons,
  selectFocusAction,
  selectFocusTag,
} from '../src/focusSelection.js';
import { addDays } from '../src/localDate.js';
import { BEHAVIOURS, PRESET_IDS } from '../src/options.js';
import { buildDailySignal } from './recordBuilders.js';

const NO_INTERESTS = { goals: [], behaviours: [], triggers: [] };

function selectDailyActions({ tag, interests, dayCount }) {
  const dailySignals = [];
  for (let dayIndex = 0; dayIndex < dayCount; dayIndex += 1) {
    const date = addDays('2027-03-01', dayIndex);
    const action = selectFocusAction({
      tag,
      date,
      dailySignals,
      interests: { ...NO_INTERESTS, ...interests },
    });
    dailySignals.push(buildDailySignal({ date, focusActionId: action.id }));
  }
  return dailySignals.map(getFocusAction);
}

describe('selectFocusTag', () => {
  for (const [mood, craving, sleep, expected] of [
    [1, 7, 1, 'urge_plan'],
    [5, 10, 5, 'urge_plan'],
    [2, 6, 1, 'grounding'],
    [3, 6, 2, 'wind_down'],
    [3, 6, 3, 'goal'],
  ]) {
    it(`returns ${expected} for mood ${mood}, craving ${craving} and sleep ${sleep}`, () => {
      assert.equal(selectFocusTag({ mood, craving, sleep }), expected);
    });
  }
});

describe('selectFocusAction', () => {
  for (const [tag, interests, expectedId] of [
    ['urge_plan', { behaviours: ['gambling'] }, 'block_gambling_payments'],
    ['grounding', { triggers: ['argument'] }, 'write_unsent_reply'],
    ['wind_down', { triggers: ['caffeine'] }, 'limit_late_caffeine'],
    ['goal', { goals: ['save_money'] }, 'transfer_savings'],
  ]) {
    it(`prefers ${expectedId} for ${JSON.stringify(interests)}`, () => {
      const [action] = selectDailyActions({ tag, interests, dayCount: 1 });

      assert.equal(action.id, expectedId);
    });
  }

  it('never selects an action for a behaviour that the user does not have', () => {
    const actions = selectDailyActions({ tag: 'urge_plan', dayCount: 60 });

    assert.deepEqual(
      actions.filter((action) => action.behaviours),
      [],
    );
  });

  it('never repeats an action within seven days', () => {
    const options = fc.record({
      tag: fc.constantFrom('urge_plan', 'grounding', 'wind_down', 'goal'),
      interests: fc.oneof(
        fc.constant(NO_INTERESTS),
        fc.record({
          goals: fc.subarray(PRESET_IDS.goals),
          behaviours: fc.subarray(BEHAVIOURS),
          triggers: fc.subarray(PRESET_IDS.triggers),
        }),
      ),
    });

    const property = fc.property(options, ({ tag, interests }) => {
      const actions = selectDailyActions({ tag, interests, dayCount: 40 });
      return actions.every(
        (action, index) => !actions.slice(index + 1, index + 8).includes(action),
      );
    });

    fc.assert(property, { seed: 20270322 });
  });
});

describe('getFocusAction', () => {
  it('returns a general action of the same tag for an unknown id', () => {
    const signal = buildDailySignal({ sleep: 1, focusActionId: 'from_newer_version' });

    assert.equal(getFocusAction(signal).id, 'dim_lights');
  });
});

describe('listFocusReasons', () => {
  it("names a goal in the user's own words for a general goal action", () => {
    const action = getFocusAction(buildDailySignal({ focusActionId: 'take_small_step' }));

    const reasons = listFocusReasons(action, { ...NO_INTERESTS, goals: ['Run 5 km'] });

    assert.deepEqual(reasons, [{ kind: 'goals', value: 'Run 5 km' }]);
  });
});
