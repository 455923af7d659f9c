import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { countTriggers, findLeadingLabels } from '../src/labelCounts.js';
import { buildFlowSession } from './recordBuilders.js';

function countSessionTriggers(triggers) {
  return countTriggers(triggers.map((trigger) => buildFlowSession({ triggers: [trigger] })));
}

describe('countTriggers', () => {
  it('lists the most frequent trigger first', () => {
    assert.deepEqual(countSessionTriggers(['money', 'crowds', 'crowds']), [
      { label: 'crowds', count: 2 },
      { label: 'money', count: 1 },
    ]);
  });

  it('merges labels that differ only in case', () => {
    assert.deepEqual(countSessionTriggers(['Exams', 'exams']), [{ label: 'Exams', count: 2 }]);
  });
});

describe('findLeadingLabels', () => {
  it('returns every label in a tie', () => {
    const labelCounts = countSessionTriggers(['money', 'money', 'crowds', 'crowds', 'boredom']);

    assert.deepEqual(findLeadingLabels(labelCounts), ['money', 'crowds']);
  });

  it('returns no label when each occurs once', () => {
    assert.deepEqual(findLeadingLabels(countSessionTriggers(['money', 'crowds'])), []);
  });
});
