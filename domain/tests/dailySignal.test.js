import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import {
  findReportedWarningSigns,
  listBodySignalOptions,
  updateDailySignal,
} from '../src/dailySignal.js';
import { buildDailySignal } from './recordBuilders.js';

describe('updateDailySignal', () => {
  const signal = buildDailySignal({ craving: 8, focusActionId: 'observe_urge', isFocusDone: true });

  function updateCraving(craving) {
    const { focusActionId, isFocusDone } = updateDailySignal(signal, {
      answers: { mood: 4, craving, sleep: 3, bodySignals: [], note: null },
      dailySignals: [signal],
      interests: { goals: [], behaviours: [], triggers: [] },
    });
    return { focusActionId, isFocusDone };
  }

  it('keeps a completed Focus when the tag stays the same', () => {
    assert.deepEqual(updateCraving(9), { focusActionId: 'observe_urge', isFocusDone: true });
  });

  it('selects a new, incomplete Focus when the tag changes', () => {
    assert.deepEqual(updateCraving(2), { focusActionId: 'take_small_step', isFocusDone: false });
  });
});

describe('findReportedWarningSigns', () => {
  const warningSigns = ['tense_jaw', 'poor_sleep', 'low_mood', 'Skipping lunch'];

  for (const [answers, expected] of [
    [{ bodySignals: ['tense_jaw', 'headache'] }, ['tense_jaw']],
    [{ bodySignals: ['Skipping lunch'] }, ['Skipping lunch']],
    [{ sleep: 2 }, ['poor_sleep']],
    [{ mood: 2 }, ['low_mood']],
    [{ mood: 3, sleep: 3 }, []],
  ]) {
    it(`returns [${expected}] for ${JSON.stringify(answers)}`, () => {
      const signal = buildDailySignal(answers);

      assert.deepEqual(findReportedWarningSigns({ signal, warningSigns }), expected);
    });
  }
});

describe('listBodySignalOptions', () => {
  it('starts with the warning signs that no rating reports', () => {
    const options = listBodySignalOptions(['low_mood', 'Skipping lunch', 'tense_jaw']);

    assert.deepEqual(options.slice(0, 3), ['Skipping lunch', 'tense_jaw', 'tight_chest']);
  });
});
