export function createFakeCityAdapters() {
  return {};
}
