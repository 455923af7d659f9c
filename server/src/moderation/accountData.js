/** Resolves to what the account export holds under "moderation", given `(services, userId)`. */
export async function exportModerationData() {
  return {};
}
