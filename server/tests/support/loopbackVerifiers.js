import { createReceiptVerifiers } from '../../src/billing/receiptVerifiers.js';

/** Creates the real verifiers, whose every request goes to the stand-in stores at `storeUrl`. */
export function createLoopbackVerifiers(config, { storeUrl, timeoutMs = 30_000 }) {
  function fetchImplementation(url, options) {
    const { host, pathname } = new URL(url);
    return fetch(`${storeUrl}/${host}${pathname}`, options);
  }
  return createReceiptVerifiers(config, {
    fetchImplementation,
    timeoutMs,
    isRevocationCheckEnabled: false,
  });
}
