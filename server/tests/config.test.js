import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { DEV_ENVIRONMENT } from '../../dev/environment.js';
import { parseConfig } from '../src/config.js';

const ENVIRONMENT = { ...DEV_ENVIRONMENT, DATABASE_URL: 'postgres://localhost/leeward' };

describe('parseConfig', () => {
  it('uses the default of an empty variable', () => {
    assert.equal(parseConfig({ ...ENVIRONMENT, PORT: '' }).PORT, 3000);
  });

  for (const [name, value] of [
    ['DATABASE_URL', 'mysql://localhost/leeward'],
    ['SMTP_URL', ''],
    ['CODE_HASH_SECRET', 'short'],
    ['PORT', 'eighty'],
  ]) {
    it(`names ${name} when it is "${value}"`, () => {
      assert.throws(() => parseConfig({ ...ENVIRONMENT, [name]: value }), new RegExp(`${name}:`));
    });
  }
});
