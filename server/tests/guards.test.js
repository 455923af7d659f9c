import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { createTestServer, createTestUser } from './support/testServer.js';

const server = await createTestServer();

describe('a request without a token', () => {
  for (const route of [
    'POST /v1/auth/refresh',
    'POST /v1/auth/sign-out',
    'GET /v1/auth/sessions',
    'DELETE /v1/auth/sessions/7b0f3c52-6f0e-4a57-9d3b-0c1f5a2e8d41',
    'POST /v1/sync',
    'GET /v1/account/export',
    'DELETE /v1/account',
  ]) {
    it(`is refused by ${route}`, async () => {
      const [method, url] = route.split(' ');

      const response = await server.app.inject({ method, url });

      assert.equal(response.statusCode, 401);
    });
  }

  it('is refused when its URL holds one', async () => {
    const { token } = await createTestUser(server);

    const response = await server.app.inject({ url: '/v1/account/export', query: { token } });

    assert.equal(response.statusCode, 401);
  });
});

describe('an oversized body', () => {
  for (const [url, byteCount] of [
    ['/v1/auth/request-code', 64 * 1024],
    ['/v1/auth/verify-code', 64 * 1024],
    ['/v1/auth/refresh', 64 * 1024],
    ['/v1/auth/sign-out', 64 * 1024],
    ['/delete-account', 64 * 1024],
    ['/delete-account/confirm', 64 * 1024],
    ['/v1/sync', 8 * 1024 * 1024],
  ]) {
    it(`is refused by POST ${url}`, async () => {
      const user = await createTestUser(server);

      const response = await user.sendRequest('POST', url, { email: 'a'.repeat(byteCount) });

      assert.equal(response.statusCode, 413);
    });
  }
});
