export function createFakePaymentAdapters() {
  return {};
}
