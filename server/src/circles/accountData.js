/** Resolves to what the account export holds under "circles", given `(services, userId)`. */
export async function exportCircleData() {
  return {};
}

/** Runs with `(services, userId)` at deletion, and again before the wipe. It must be idempotent. */
export async function releaseCircleData() {}
