import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { createTestServer } from './support/testServer.js';

const server = await createTestServer();

describe('operational routes', () => {
  for (const url of ['/health', '/ready', '/openapi.json']) {
    it(`serves ${url} without a token`, async () => {
      const response = await server.app.inject({ url });

      assert.equal(response.statusCode, 200);
    });
  }

  it('returns not_found for an unknown route', async () => {
    const response = await server.app.inject({ url: '/unknown' });

    assert.equal(response.json().code, 'not_found');
  });
});
