import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { createTestServer } from './support/testServer.js';

const server = await createTestServer();

describe('legal pages', () => {
  for (const [url, expectedHeading] of [
    ['/privacy', /<h1>Privacy policy<\/h1>/],
    ['/terms', /<h1>Terms of use<\/h1>/],
  ]) {
    it(`serves ${url} without a token`, async () => {
      const response = await server.app.inject({ url });

      assert.match(response.body, expectedHeading);
    });
  }

  it('gives an email address at the #contact fragment that the app opens', async () => {
    const response = await server.app.inject({ url: '/privacy' });

    assert.match(response.body, /id="contact".*\s*<p>Write to <a href="mailto:\w+@/);
  });
});
