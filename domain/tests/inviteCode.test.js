import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { parseInviteCode } from '../src/inviteCode.js';

describe('parseInviteCode', () => {
  for (const text of [
    'ABCD2345',
    'abcd-2345',
    ' ABCD 2345\n',
    'ABCD–2345',
    '\u200eABCD2345',
    'Your code is abcd-2345.',
    'leeward://join/ABCD2345',
    'It’s free to join: https://leeward.example/invite/ABCD2345?from=chat. See you there!',
  ]) {
    it(`parses ${JSON.stringify(text)} as ABCD2345`, () => {
      assert.equal(parseInviteCode(text), 'ABCD2345');
    });
  }

  for (const text of ['', 'ABCD234', 'ABCD23456', 'ABCD2340', 'ABCL2345', 'leeward://join/ABCD']) {
    it(`returns null for ${JSON.stringify(text)}`, () => {
      assert.equal(parseInviteCode(text), null);
    });
  }

  it('returns null for text above 2,000 characters', () => {
    assert.equal(parseInviteCode('ABCD2345'.padEnd(2001)), null);
  });
});
