import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { createTestServer, createTestUser } from './support/testServer.js';

const UUID = '7b0f3c52-6f0e-4a57-9d3b-0c1f5a2e8d41';
const PUBLIC_ROUTE_NAMES = [
  'GET /health',
  'GET /ready',
  'GET /v1/pulse',
  'POST /v1/auth/request-code',
  'POST /v1/auth/verify-code',
  'POST /v1/billing/apple-notifications',
];
// The OpenAPI document omits the routes of web pages.
const FORM_ROUTES = ['/delete-account', '/delete-account/confirm'].map((path) =>
  describeRoute('POST', path, {}),
);

function describeRoute(method, path, { requestBody, parameters = [] }) {
  return {
    method,
    name: `${method} ${path}`,
    hasBody: Boolean(requestBody),
    parameters,
    url: path.replaceAll(/{\w+}/g, UUID),
    buildInvalidUrl(parameter) {
      const url =
        parameter.in === 'path'
          ? path.replace(`{${parameter.name}}`, 'invalid')
          : `${path}?${parameter.name}=invalid`;
      return url.replaceAll(/{\w+}/g, UUID);
    },
  };
}

const server = await createTestServer();
const user = await createTestUser(server);
// A new route is tested without a change to this file.
const routes = Object.entries(server.app.swagger().paths).flatMap(([path, operations]) =>
  Object.entries(operations).map(([method, operation]) =>
    describeRoute(method.toUpperCase(), path, operation),
  ),
);

describe('a request without a token', () => {
  const privateRoutes = routes.filter(({ name }) => !PUBLIC_ROUTE_NAMES.includes(name));
  for (const { name, method, url } of privateRoutes) {
    it(`is refused by ${name}`, async () => {
      const response = await server.app.inject({ method, url });

      assert.equal(response.statusCode, 401);
    });
  }

  it('is refused when its URL holds one', async () => {
    const query = { token: user.token };

    const response = await server.app.inject({ url: '/v1/account/export', query });

    assert.equal(response.statusCode, 401);
  });
});

describe('an invalid parameter', () => {
  for (const { name, method, parameters, buildInvalidUrl } of routes) {
    for (const parameter of parameters) {
      it(`is named as ${parameter.name} by ${name}`, async () => {
        const response = await user.sendRequest(method, buildInvalidUrl(parameter));

        assert.match(response.json().message, new RegExp(`^\\w+\\.${parameter.name}: `));
      });
    }
  }
});

describe('a body without its fields', () => {
  for (const { name, method, url } of routes.filter(({ hasBody }) => hasBody)) {
    it(`is refused by ${name}`, async () => {
      const response = await user.sendRequest(method, url, {});

      assert.equal(response.json().code, 'invalid_input');
    });
  }
});

describe('an oversized body', () => {
  const writeRoutes = [...routes, ...FORM_ROUTES].filter(({ method }) => method !== 'GET');
  for (const { name, method, url } of writeRoutes) {
    it(`is refused by ${name}`, async () => {
      const byteCount = url === '/v1/sync' ? 1024 * 1024 : 64 * 1024;

      const response = await user.sendRequest(method, url, { text: 'a'.repeat(byteCount) });

      assert.equal(response.statusCode, 413);
    });
  }
});
