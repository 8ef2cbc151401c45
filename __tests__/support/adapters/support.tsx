export function createFakeSupportAdapters() {
  return {};
}
