import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { billingConfigSchema } from '../src/billing/config.js';
import { createReceiptVerifiers } from '../src/billing/receiptVerifiers.js';
import { createBillingServer, redeemReceipt } from './support/billingServer.js';
import { createTestUser } from './support/testServer.js';

const server = await createBillingServer({ timeoutMs: 50 });

describe('a store that does not answer', () => {
  for (const [store, receipt] of [
    ['apple', server.appStore.setSubscription().receipt],
    ['google', server.googlePlay.setSubscription()],
  ]) {
    it(`times out as store_unavailable for ${store}`, async () => {
      server.interceptRequests(() => new Promise(() => {}));

      const response = await redeemReceipt(await createTestUser(server), { store, receipt });

      assert.equal(response.json().code, 'store_unavailable');
    });
  }
});

describe('store configuration', () => {
  it('creates no verifier without variables', () => {
    assert.deepEqual(createReceiptVerifiers(billingConfigSchema.parse({})), {});
  });

  it('names the variable that a partly configured store lacks', () => {
    const { error } = billingConfigSchema.safeParse({ GOOGLE_PACKAGE_NAME: 'app.leeward' });

    assert.deepEqual(error.issues[0].path, ['GOOGLE_SERVICE_ACCOUNT_FILE']);
  });
});
