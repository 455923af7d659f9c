/** Resolves to what the account export holds under "ai", given `(services, userId)`. */
export async function exportAiData() {
  return {};
}

/** Runs with `(services, userId)` at deletion, and again before the wipe. It must be idempotent. */
export async function releaseAiData() {}
