export interface SelectedPhoto {
  /** A local address that `Image` can show. */
  uri: string;
  sizeBytes: number;
  /** The value with which `FormData.append` sends the file. */
  file: Blob;
}

export interface SupportAdapters {
  /** Opens the photo library. Dismissing it gives an empty list. */
  selectPhotos(maxCount: number): Promise<SelectedPhoto[]>;
}
