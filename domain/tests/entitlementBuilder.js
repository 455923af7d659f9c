import { PRODUCT_IDS } from '../src/billing.js';

export function buildEntitlement(overrides) {
  return {
    tier: 'premium',
    productId: PRODUCT_IDS.yearly,
    expiresAt: '2099-01-01T12:00:00.000Z',
    inTrial: false,
    store: 'apple',
    status: 'active',
    renewalProductId: PRODUCT_IDS.yearly,
    ...overrides,
  };
}
