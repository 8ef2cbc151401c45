import { launchImageLibrary, type Asset } from 'react-native-image-picker';
import type { SelectedPhoto, SupportAdapters } from '../supportAdapters';

// The server keeps no more than this, so a larger upload would only cost mobile data.
const MAX_SIDE_PIXELS = 2048;

function toSelectedPhoto({
  uri = '',
  fileSize = 0,
  fileName = 'photo.jpg',
  type = 'image/jpeg',
}: Asset): SelectedPhoto {
  // React Native's FormData takes this description of a local file in place of a Blob.
  const file = { uri, name: fileName, type } as unknown as Blob;
  return { uri, sizeBytes: fileSize, file };
}

export const phoneSupportAdapters: SupportAdapters = {
  async selectPhotos(maxCount) {
    const {
      assets = [],
      errorCode,
      errorMessage,
    } = await launchImageLibrary({
      mediaType: 'photo',
      selectionLimit: maxCount,
      maxWidth: MAX_SIDE_PIXELS,
      maxHeight: MAX_SIDE_PIXELS,
      quality: 0.9,
      // Converts HEIC, which the server does not read, to JPEG.
      assetRepresentationMode: 'compatible',
    });
    if (errorCode) {
      throw new Error(`launchImageLibrary failed with errorCode=${errorCode}: ${errorMessage}`);
    }
    return assets.map(toSelectedPhoto);
  },
};
