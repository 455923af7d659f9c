import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { calculateBatchSize } from '../src/sync/protocol.js';

function buildQuoteChanges(changeCount, text) {
  return Array(changeCount).fill({ collection: 'savedQuotes', id: 'quote', record: { text } });
}

describe('calculateBatchSize', () => {
  for (const [changeCount, expectedSize] of [
    [0, 0],
    [3, 3],
    [201, 200],
  ]) {
    it(`returns ${expectedSize} for ${changeCount} small changes`, () => {
      assert.equal(calculateBatchSize(buildQuoteChanges(changeCount, 'Calm')), expectedSize);
    });
  }

  it('keeps a batch of the longest quotes below 1 MiB', () => {
    const changes = buildQuoteChanges(200, '海'.repeat(4000));

    const batch = changes.slice(0, calculateBatchSize(changes));

    assert.ok(Buffer.byteLength(JSON.stringify({ cursor: 0, changes: batch })) < 1024 * 1024);
  });

  it('returns 1 when the first change alone fills a batch', () => {
    assert.equal(calculateBatchSize(buildQuoteChanges(2, 'a'.repeat(300_000))), 1);
  });
});
