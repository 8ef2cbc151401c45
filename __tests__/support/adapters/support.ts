export function createFakeSupportAdapters() {
  return { selectPhotos: jest.fn(async () => []) };
}
