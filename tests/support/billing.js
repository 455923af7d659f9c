import { FREE_ENTITLEMENT } from '@leeward/domain/billing';
import { buildEntitlement } from '../../domain/tests/entitlementBuilder';
import { renderSignedInApp } from './account';
import { advanceTime, renderApp } from './renderApp';
import { buildApiError } from './testServices';

/**
 * A stub of the entitlement routes that accepts the fake store's receipts. A test can change its
 * fields: `isDown` fails every request, and `refusalCode` a receipt without allowTransfer.
 */
function createEntitlementServer(overrides) {
  const server = {
    entitlement: FREE_ENTITLEMENT,
    configuredStores: ['apple'],
    isDown: false,
    refusalCode: null,
    ...overrides,
  };

  function assertServerIsUp() {
    if (server.isDown) throw buildApiError({ status: 0, code: 'network_error' });
  }

  server.handlers = {
    'GET /v1/entitlement'() {
      assertServerIsUp();
      return { entitlement: server.entitlement, configuredStores: server.configuredStores };
    },
    'POST /v1/entitlement'({ body: { store, receipt, allowTransfer } }) {
      assertServerIsUp();
      if (server.refusalCode && !allowTransfer)
        throw buildApiError({ status: 409, code: server.refusalCode });
      const subscription = JSON.parse(receipt);
      server.entitlement = {
        ...subscription,
        store,
        tier: subscription.status === 'active' ? 'premium' : 'free',
      };
      return { entitlement: server.entitlement };
    },
  };
  return server;
}

/** Opens `routeName` on a phone that holds `records` and a Premium entitlement. */
export function renderWithPremium(routeName, records) {
  return renderApp({ route: [routeName], records, values: { entitlement: buildEntitlement() } });
}

/** Renders a signed-in app at `route`. `server` overrides fields of the entitlement stub. */
export async function renderBillingApp({ server: overrides, handlers, ...options } = {}) {
  const server = createEntitlementServer(overrides);
  const app = await renderSignedInApp({
    handlers: { ...server.handlers, ...handlers },
    ...options,
  });
  await advanceTime(1);
  return { ...app, server, billing: app.services.billing };
}
