import type { SupportAdapters } from '../../../src/infrastructure/adapters/supportAdapters';

function openFileDialog(isMultiple: boolean): Promise<File[]> {
  return new Promise(resolve => {
    const input = document.createElement('input');
    input.type = 'file';
    input.accept = 'image/jpeg,image/png,image/webp';
    input.multiple = isMultiple;
    input.onchange = input.oncancel = () => resolve(Array.from(input.files ?? []));
    input.click();
  });
}

export const previewSupportAdapters: SupportAdapters = {
  async selectPhotos(maxCount) {
    const files = await openFileDialog(maxCount > 1);
    return files.slice(0, maxCount).map(file => ({ uri: URL.createObjectURL(file), sizeBytes: file.size, file }));
  },
};
