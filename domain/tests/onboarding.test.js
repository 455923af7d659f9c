import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { listOnboardingSteps, listPresetIds } from '../src/onboarding.js';

describe('listOnboardingSteps', () => {
  it('skips the behaviours for the anxiety focus', () => {
    assert.equal(listOnboardingSteps({ focus: 'anxiety', behaviours: [] })[1].id, 'triggers');
  });

  it('puts the withdrawal advice before the quit plans of alcohol and other', () => {
    const steps = listOnboardingSteps({
      focus: 'both',
      behaviours: ['vaping', 'alcohol', 'other'],
    });

    assert.deepEqual(
      steps.filter((step) => step.questionIndex === 1).map((step) => step.id),
      [
        'behaviours',
        'quitPlan:vaping',
        'withdrawal:alcohol',
        'quitPlan:alcohol',
        'withdrawal:other',
        'quitPlan:other',
      ],
    );
  });
});

describe('listPresetIds', () => {
  for (const [focus, expected] of [
    ['anxiety', false],
    ['cravings', true],
    ['both', true],
  ]) {
    it(`${expected ? 'offers' : 'omits'} the goal stay_quit for the focus ${focus}`, () => {
      assert.equal(listPresetIds({ kind: 'goals', focus }).includes('stay_quit'), expected);
    });
  }
});
