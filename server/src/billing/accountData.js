/** Resolves to what the account export holds under "billing", given `(services, userId)`. */
export async function exportBillingData() {
  return {};
}

/** Runs with `(services, userId)` at deletion, and again before the wipe. It must be idempotent. */
export async function releaseBillingData() {}
