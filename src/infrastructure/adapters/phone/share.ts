import Clipboard from '@react-native-clipboard/clipboard';
import BlobUtil from 'react-native-blob-util';
import Share from 'react-native-share';
import { RequestError } from '../../../data/requestError';
import type { ErrorResponse } from '../../../domain/api';
import type { ShareAdapter, SharedFile } from '../appAdapters';

/** Streams to disk, since a clip can be too large for memory. Only the latest shared file is kept. */
async function downloadToCache({ url, fileName }: SharedFile): Promise<string> {
  const directory = `${BlobUtil.fs.dirs.CacheDir}/shared`;
  if (await BlobUtil.fs.exists(directory)) {
    await BlobUtil.fs.unlink(directory);
  }
  const response = await BlobUtil.config({ path: `${directory}/${fileName}` })
    .fetch('GET', url)
    .catch((error: unknown) => {
      throw new RequestError('network_error', String(error));
    });
  const { status } = response.info();
  if (status !== 200) {
    // A proxy's error page is not JSON.
    const body: Partial<ErrorResponse> = await response.json().catch(() => ({}));
    throw new RequestError(
      body.code ?? 'network_error',
      body.message ?? `download failed with status=${status}`,
      body.details,
    );
  }
  return response.path();
}

export const phoneShare: ShareAdapter = {
  async shareFile(file) {
    await Share.open({ url: `file://${await downloadToCache(file)}`, type: file.mimeType, failOnCancel: false });
  },
  async shareText(message) {
    await Share.open({ message, failOnCancel: false });
  },
  copyText: text => Clipboard.setString(text),
};
