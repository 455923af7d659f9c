import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import {
  addLiveMessage,
  addNewestPage,
  addOlderPage,
  EMPTY_HISTORY,
  trimHistory,
} from '../src/circleHistory.js';
import { buildCardMessage, buildCircleMessage } from './circleBuilders.js';

function buildPage(sequenceNumbers, overrides) {
  const messages = sequenceNumbers.map((sequenceNumber) => buildCircleMessage({ sequenceNumber }));
  return { messages, hasMore: false, revision: 'first', ...overrides };
}

function listSequenceNumbers({ messages }) {
  return messages.map((message) => message.sequenceNumber);
}

const HISTORY = addNewestPage(EMPTY_HISTORY, buildPage([4, 3]));
const HISTORY_WITH_GAP = addLiveMessage(HISTORY, buildCircleMessage({ sequenceNumber: 7 }));

describe('addLiveMessage', () => {
  it('keeps one copy of a message that arrives twice', () => {
    const history = addLiveMessage(HISTORY, buildCircleMessage({ sequenceNumber: 4 }));

    assert.deepEqual(listSequenceNumbers(history), [4, 3]);
  });

  it('does not move the cursor past messages that may have been missed', () => {
    assert.equal(HISTORY_WITH_GAP.cursor, 4);
  });

  it('removes only the cards of a member who leaves', () => {
    const messages = [
      buildCardMessage({ sequenceNumber: 3, authorId: 'sam' }),
      buildCardMessage({ sequenceNumber: 2, authorId: 'jo' }),
      buildCircleMessage({ sequenceNumber: 1, authorId: 'jo' }),
    ];
    const departure = buildCircleMessage({
      sequenceNumber: 4,
      kind: 'member_left',
      authorId: 'jo',
    });

    const history = addLiveMessage({ ...EMPTY_HISTORY, messages }, departure);

    assert.deepEqual(listSequenceNumbers(history), [4, 3, 1]);
  });
});

describe('addNewestPage', () => {
  for (const [title, page, expected] of [
    ['fills the gap below a live message', buildPage([6, 5]), [7, 6, 5, 4, 3]],
    ['drops messages that the page does not reach', buildPage([6], { hasMore: true }), [7, 6]],
    ['drops messages of an earlier revision', buildPage([6, 3], { revision: 'second' }), [7, 6, 3]],
  ]) {
    it(title, () => {
      assert.deepEqual(listSequenceNumbers(addNewestPage(HISTORY_WITH_GAP, page)), expected);
    });
  }
});

describe('addOlderPage', () => {
  for (const [title, before, expected] of [
    ['appends the page below the oldest message', 3, [4, 3, 1]],
    ['ignores a page that would leave a gap', 2, [4, 3]],
  ]) {
    it(title, () => {
      const history = addOlderPage(HISTORY, { page: buildPage([1]), before });

      assert.deepEqual(listSequenceNumbers(history), expected);
    });
  }
});

describe('trimHistory', () => {
  it('keeps the newest 50 messages and reports older ones', () => {
    const page = buildPage(Array.from({ length: 60 }, (_, index) => 60 - index));

    const history = trimHistory(addNewestPage(EMPTY_HISTORY, page));

    assert.equal(history.messages.at(-1).sequenceNumber, 11);
    assert.equal(history.hasOlderMessages, true);
  });
});
