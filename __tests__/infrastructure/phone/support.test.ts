import { launchImageLibrary } from 'react-native-image-picker';
import { phoneSupportAdapters } from '../../../src/infrastructure/adapters/phone/support';

jest.mock('react-native-image-picker', () => ({ launchImageLibrary: jest.fn() }));

test('asks the library for the remaining number of photos, converted from HEIC', async () => {
  jest.mocked(launchImageLibrary).mockResolvedValue({ assets: [] });

  await phoneSupportAdapters.selectPhotos(2);

  expect(launchImageLibrary).toHaveBeenLastCalledWith(
    expect.objectContaining({ mediaType: 'photo', selectionLimit: 2, assetRepresentationMode: 'compatible' }),
  );
});

test('describes a photo as React Native uploads it', async () => {
  const uri = 'file:///cache/tap.png';
  jest.mocked(launchImageLibrary).mockResolvedValue({
    assets: [{ uri, fileName: 'tap.png', type: 'image/png', fileSize: 1234 }],
  });

  expect(await phoneSupportAdapters.selectPhotos(3)).toEqual([
    { uri, sizeBytes: 1234, file: { uri, name: 'tap.png', type: 'image/png' } },
  ]);
});

test('returns no photos when the library is dismissed', async () => {
  jest.mocked(launchImageLibrary).mockResolvedValue({ didCancel: true });

  expect(await phoneSupportAdapters.selectPhotos(3)).toEqual([]);
});

test('rejects when the library reports an error', async () => {
  jest.mocked(launchImageLibrary).mockResolvedValue({ errorCode: 'permission' });

  await expect(phoneSupportAdapters.selectPhotos(3)).rejects.toThrow('errorCode=permission');
});
