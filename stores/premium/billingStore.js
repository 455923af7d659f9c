export function createBillingStore() {
  return null;
}
