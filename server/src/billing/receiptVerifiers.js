export function createReceiptVerifiers() {
  return {};
}
