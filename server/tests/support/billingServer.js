import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { after, beforeEach } from 'node:test';
import Fastify from 'fastify';
import { billingConfigSchema } from '../../src/billing/config.js';
import { createAppStore } from './appStore.js';
import { createGooglePlay } from './googlePlay.js';
import { createLoopbackVerifiers } from './loopbackVerifiers.js';
import { createTestServer } from './testServer.js';

/**
 * Builds the real app with the real verifiers, whose every request goes to the stand-in stores on
 * loopback. `interceptRequests(hook)` sets a Fastify hook on those stores for one test.
 */
export async function createBillingServer({ timeoutMs } = {}) {
  const keyDirectory = mkdtempSync(path.join(tmpdir(), 'leeward-billing-'));
  function writeFile(name, content) {
    const filePath = path.join(keyDirectory, name);
    writeFileSync(filePath, content);
    return filePath;
  }
  const appStore = createAppStore({ writeFile });
  const googlePlay = createGooglePlay({ writeFile });

  let interceptor = null;
  const storeApp = Fastify({ forceCloseConnections: true });
  storeApp.addHook('onRequest', async (request, reply) => interceptor?.(request, reply));
  storeApp.register(appStore.registerRoutes).register(googlePlay.registerRoutes);
  const storeUrl = await storeApp.listen({ host: '127.0.0.1', port: 0 });

  const storeEnvironment = {
    ...appStore.environment,
    ...googlePlay.environment,
    STORE_URL: storeUrl,
  };
  const config = billingConfigSchema.parse(storeEnvironment);
  const receiptVerifiers = createLoopbackVerifiers(config, { storeUrl, timeoutMs });
  const server = await createTestServer({ serviceOverrides: { receiptVerifiers } });
  const { clock, database } = server.services;
  const initialNow = clock.getNow();

  beforeEach(async () => {
    interceptor = null;
    clock.setNow(initialNow);
    await database.query('DELETE FROM entitlements');
  });
  after(async () => {
    await storeApp.close();
    rmSync(keyDirectory, { recursive: true });
  });

  function interceptRequests(hook) {
    interceptor = hook;
  }
  return { ...server, appStore, googlePlay, storeEnvironment, interceptRequests };
}

export function redeemReceipt(user, body) {
  return user.sendRequest('POST', '/v1/entitlement', body);
}

export async function readEntitlement(user) {
  return (await user.sendRequest('GET', '/v1/entitlement')).json().entitlement;
}

export async function readTier(user) {
  return (await readEntitlement(user)).tier;
}
