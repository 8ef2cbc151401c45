import { RequestError } from '../../../src/data/requestError';
import type { ErrorResponse } from '../../../src/domain/api';
import type { ShareAdapter } from '../../../src/infrastructure/adapters/appAdapters';

/** Downloads files and copies text, in place of a share sheet. */
export const previewShare: ShareAdapter = {
  async shareFile({ url, fileName }) {
    const response = await fetch(url);
    if (!response.ok) {
      const body: ErrorResponse = await response.json();
      throw new RequestError(body.code, body.message, body.details);
    }
    const link = document.createElement('a');
    link.href = URL.createObjectURL(await response.blob());
    link.download = fileName;
    link.click();
  },
  shareText: text => navigator.clipboard.writeText(text),
  copyText(text) {
    navigator.clipboard.writeText(text).catch(console.warn);
  },
};
