export function BillingTask() {
  return null;
}
