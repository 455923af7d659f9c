import { createAppleVerifier } from './appleVerifier.js';
import { createGoogleVerifier } from './googleVerifier.js';

const DEFAULT_TRANSPORT = {
  fetchImplementation: fetch,
  timeoutMs: 10_000,
  isRevocationCheckEnabled: true,
};

/**
 * Returns a verifier for each configured store. `verifyReceipt(receipt)` and
 * `fetchSubscription({ subscriptionId, isSandbox })` resolve to the store's current view:
 * `{ subscriptionId, isSandbox, productId, status, expiresAt, inTrial, renewalProductId,
 * accountToken?, replacedSubscriptionId?, needsAcknowledgement? }`. They reject with an
 * InvalidReceiptError or a StoreUnavailableError.
 */
export function createReceiptVerifiers(config, transport = DEFAULT_TRANSPORT) {
  return {
    ...(config.APPLE_BUNDLE_ID && { apple: createAppleVerifier(config, transport) }),
    ...(config.GOOGLE_PACKAGE_NAME && { google: createGoogleVerifier(config, transport) }),
  };
}
